import { RequestError } from '@waslet/core/api/RequestError.js';

export function requireCardService({ cardService }) {
  if (!cardService) throw new RequestError(503, 'card_service_not_configured', 'No card service is configured.');
  return cardService;
}

/** Resolves to the result of `sendRequest(cardService)`. A failure is logged and becomes a refusal. */
export async function callCardService(services, sendRequest) {
  const cardService = requireCardService(services);
  try {
    return await sendRequest(cardService);
  } catch (error) {
    services.logger.warn('A request to the card service failed.', { cause: error.message });
    throw createCardServiceUnavailableError();
  }
}

export function createCardServiceUnavailableError() {
  return new RequestError(503, 'card_service_unavailable', 'The card service is unreachable.');
}
