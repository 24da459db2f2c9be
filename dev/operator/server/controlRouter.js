import { json, Router } from 'express';
import { z } from 'zod';
import { createCommands } from './commands.js';

export function createControlRouter(operator) {
  const router = Router();
  router.get('/control/ready', (request, response) => response.sendStatus(operator.isStackReady() ? 200 : 503));
  for (const [name, { schema, apply }] of Object.entries(createCommands(operator))) {
    router.post(`/control/${name}`, json(), (request, response) => {
      const { data, error } = schema.safeParse(request.body ?? {});
      if (error) {
        response.status(400).type('text').send(z.prettifyError(error));
        return;
      }
      apply(data);
      operator.onStateChange();
      response.sendStatus(204);
    });
  }
  return router;
}
