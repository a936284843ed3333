// Android cannot read a value above 2 MB and caps its database at 6 MB; browsers allow 5 MiB.
export const MAX_VALUE_BYTES = 1_900_000;
const MAX_TOTAL_BYTES = 4_500_000;

export function countUtf8Bytes(text) {
  return new TextEncoder().encode(text).length;
}

function sumByteCounts(byteCounts) {
  return [...byteCounts.values()].reduce((total, byteCount) => total + byteCount, 0);
}

/** Both parameters map storage keys to sizes. A change that frees space may exceed the total. */
export function exceedsCapacity(byteCounts, changedByteCounts) {
  if ([...changedByteCounts.values()].some((byteCount) => byteCount > MAX_VALUE_BYTES)) return true;
  const nextTotal = sumByteCounts(new Map([...byteCounts, ...changedByteCounts]));
  return nextTotal > MAX_TOTAL_BYTES && nextTotal > sumByteCounts(byteCounts);
}
