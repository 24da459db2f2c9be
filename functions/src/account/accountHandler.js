import {
  buildErrorResponse,
  createInvalidRequestError,
  INTERNAL_ERROR,
  RequestError,
} from '@waslet/core/api/RequestError.js';
import express from 'express';
import { createBookingEndpoints } from '../bookings/bookingEndpoints.js';
import { createQuoteEndpoints } from '../bookings/quoteEndpoints.js';
import { createTravelCardEndpoints } from '../cards/travelCardEndpoints.js';
import { createWalletEndpoints } from '../cards/walletEndpoints.js';
import { createPushTokenEndpoints } from '../pushes/pushTokens.js';
import { sendJson } from '../transit/responses.js';
import { authenticateRequest } from './authenticate.js';
import { createDeletionEndpoints } from './deletion.js';

const NOT_FOUND = { status: 404, code: 'not_found', message: 'There is no such endpoint.' };

/**
 * Each factory takes the services and returns endpoints: `{ method, path, bodySchema, isPublic, handle }`.
 * `handle({ userId, signedInAtMs, params, query, body })` resolves to the response body or throws a RequestError.
 */
const ENDPOINT_FACTORIES = [
  createPushTokenEndpoints,
  createDeletionEndpoints,
  createWalletEndpoints,
  createTravelCardEndpoints,
  createQuoteEndpoints,
  createBookingEndpoints,
];

/** The refusal names fields but never repeats their values, which may be card details. */
function parseBody(bodySchema, body) {
  const { data, error } = bodySchema.safeParse(body);
  if (!error) return data;
  const fieldNames = error.issues.map(({ path }) => path.join('.') || 'body');
  throw createInvalidRequestError(`Invalid value of ${fieldNames.join(', ')}.`);
}

/** Returns the HTTP handler of the signed-in API. */
export function createAccountHandler(services) {
  const { clock, logger } = services;
  const router = express.Router();

  function sendError(request, response, error) {
    sendJson(request, response, buildErrorResponse(error, clock.getTimeMs()));
  }

  for (const { method, path, bodySchema, isPublic, handle } of ENDPOINT_FACTORIES.flatMap((create) =>
    create(services),
  )) {
    router[method.toLowerCase()](path, async (request, response) => {
      const caller = isPublic ? {} : await authenticateRequest(services, request);
      const body = bodySchema && parseBody(bodySchema, request.body);
      const result = await handle({ ...caller, params: request.params, query: request.query, body });
      sendJson(request, response, { status: 200, body: { now: new Date(clock.getTimeMs()).toISOString(), ...result } });
    });
  }

  return function handleRequest(request, response) {
    router(request, response, (error) => {
      // A URIError comes from a path parameter with invalid percent-encoding.
      if (!error || error instanceof URIError) return sendError(request, response, NOT_FOUND);
      if (error instanceof RequestError) return sendError(request, response, error);
      logger.error('A request failed.', { route: request.route?.path, cause: error.stack });
      return sendError(request, response, INTERNAL_ERROR);
    });
  };
}
