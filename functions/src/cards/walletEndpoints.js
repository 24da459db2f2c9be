import { randomUUID } from 'node:crypto';
import { addPaymentMethod, removeSource } from '@waslet/core/cards/wallet.js';
import * as z from 'zod/mini';
import { resolveToken } from '../payments/paymentService.js';
import { buildWalletRecord } from './walletRecords.js';
import {
  readWallet,
  releaseTravelCard,
  requireCapacity,
  requireUnexpired,
  requireUsableSource,
  updateWallet,
} from './walletStore.js';

const TOKEN_BODY_SCHEMA = z.strictObject({ token: z.string().check(z.minLength(1), z.maxLength(4096)) });
const DEFAULT_BODY_SCHEMA = z.strictObject({ sourceId: z.uuid() });

export function createWalletEndpoints(services) {
  const { database, clock } = services;

  async function getWallet({ userId }) {
    return { wallet: await buildWalletRecord(services, await readWallet(services, userId)) };
  }

  async function addMethod({ userId, body: { token } }) {
    const resolvedMethod = await resolveToken(services, token);
    const nowMs = clock.getTimeMs();
    requireUnexpired(resolvedMethod, nowMs);

    const findAddedMethod = ({ paymentMethods }) =>
      paymentMethods.find(({ processorMethodId }) => processorMethodId === resolvedMethod.processorMethodId);
    const wallet = await updateWallet(services, userId, (currentWallet) => {
      if (findAddedMethod(currentWallet)) return currentWallet;
      requireCapacity(currentWallet.paymentMethods);
      const method = { ...resolvedMethod, id: randomUUID(), addedAt: new Date(nowMs).toISOString() };
      return addPaymentMethod(currentWallet, method, nowMs);
    });
    return { wallet: await buildWalletRecord(services, wallet), paymentMethodId: findAddedMethod(wallet).id };
  }

  async function setDefault({ userId, body: { sourceId } }) {
    const wallet = await updateWallet(services, userId, (currentWallet) => {
      requireUsableSource(currentWallet, sourceId, clock.getTimeMs());
      return { ...currentWallet, defaultId: sourceId };
    });
    return { wallet: await buildWalletRecord(services, wallet) };
  }

  async function deleteSource({ userId, params: { sourceId } }) {
    const wallet = await updateWallet(services, userId, (currentWallet, transaction) => {
      const travelCard = currentWallet.travelCards.find(({ id }) => id === sourceId);
      if (travelCard) releaseTravelCard(transaction, database, travelCard);
      return removeSource(currentWallet, sourceId, clock.getTimeMs());
    });
    return { wallet: await buildWalletRecord(services, wallet) };
  }

  return [
    { method: 'GET', path: '/v1/wallet', handle: getWallet },
    { method: 'POST', path: '/v1/payment-methods', bodySchema: TOKEN_BODY_SCHEMA, handle: addMethod },
    { method: 'PUT', path: '/v1/wallet/default', bodySchema: DEFAULT_BODY_SCHEMA, handle: setDefault },
    { method: 'DELETE', path: '/v1/wallet/sources/:sourceId', handle: deleteSource },
  ];
}
