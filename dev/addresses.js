// Where the parts of the dev stack listen. The emulator ports match firebase.dev.json.
export const PROJECT_ID = 'demo-waslet';
export const LOOPBACK_HOST = '127.0.0.1';
export const PORTS = { app: 8081, functions: 5001, firestore: 8080, auth: 9099, operator: 5055 };

export const APP_URL = `http://localhost:${PORTS.app}`;
export const FUNCTIONS_URL = `http://${LOOPBACK_HOST}:${PORTS.functions}/${PROJECT_ID}/europe-west1`;
export const TRANSIT_URL = `${FUNCTIONS_URL}/transit`;
export const OPERATOR_URL = `http://${LOOPBACK_HOST}:${PORTS.operator}`;

export const CARD_SERVICE_PATH = '/card-service';
export const CARD_SERVICE_KEY = 'local-operator';

/** Responds with status 200 once every part of the stack is ready, and with 503 until then. */
export const READY_URL = `${OPERATOR_URL}/control/ready`;
