// Handlers for `interceptCharge` and `interceptReversal` (moneyFixture.js), and a simulated crash.
export function dropRequest() {
  throw new Error('The request was lost.');
}

export async function dropResponse(proceed) {
  await proceed();
  throw new Error('The response was lost.');
}

/** `wait()` resolves once `open()` is called. `arrival` resolves once a caller is waiting. */
export function createGate() {
  const gate = {};
  const opening = new Promise((resolve) => (gate.open = resolve));
  gate.arrival = new Promise((resolve) => {
    gate.wait = () => {
      resolve();
      return opening;
    };
  });
  return gate;
}

/**
 * Runs `operation` as if the instance died after `stepCount` steps: every later write fails without effect. A step is
 * a Firestore transaction, a charge or a reversal. Resolves to the number of steps that ran.
 */
export async function runWithCrash(t, { database, payer, stepCount }, operation) {
  let completedCount = 0;
  function throwIfCrashed() {
    if (completedCount === stepCount) throw new Error('The instance has crashed.');
  }
  async function runStep(proceed) {
    throwIfCrashed();
    const result = await proceed();
    completedCount++;
    return result;
  }

  const runTransaction = database.runTransaction.bind(database);
  const createBatch = database.batch.bind(database);
  const mocks = [
    payer.interceptCharge(runStep),
    payer.interceptReversal(runStep),
    t.mock.method(database, 'runTransaction', (...args) => runStep(() => runTransaction(...args))).mock,
    t.mock.method(database, 'batch', () => {
      throwIfCrashed();
      return createBatch();
    }).mock,
  ];
  await operation();
  for (const mock of mocks) mock.restore();
  return completedCount;
}
