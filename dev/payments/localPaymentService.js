// The device half of the local PaymentService. PaymentSheet.js draws the sheet that `addMethod` presents.
import { createObservable } from '../../src/components/map/observable';

/** Null, or `{ close(token) }` while the sheet is presented. A null token means that the rider dismissed it. */
export const sheetRequest = createObservable(null);

/** @type {import('../../src/services/paymentService').PaymentService} */
export const localPaymentService = {
  addMethod() {
    sheetRequest.get()?.close(null);
    return new Promise((resolve) => {
      sheetRequest.set({
        close(token) {
          sheetRequest.set(null);
          resolve(token);
        },
      });
    });
  },
};
