import fc from 'fast-check';

/** An arbitrary copy of `bytes` with a few bytes changed, and sometimes with its end cut off. */
export function generateDamagedBytes(bytes) {
  const edit = fc.record({ index: fc.nat(bytes.length - 1), mask: fc.integer({ min: 1, max: 255 }) });
  const length = fc.oneof({ arbitrary: fc.constant(bytes.length), weight: 4 }, fc.nat(bytes.length - 1));
  const edits = fc.uniqueArray(edit, { minLength: 1, maxLength: 4, selector: ({ index }) => index });
  return fc.noBias(fc.tuple(edits, length)).map(([byteEdits, keptLength]) => {
    const damaged = Uint8Array.from(bytes);
    for (const { index, mask } of byteEdits) damaged[index] ^= mask;
    return damaged.slice(0, keptLength);
  });
}
