/** How many items at the start of two lists are the same objects. */
function sharedStart(a: readonly unknown[], b: readonly unknown[]): number {
  if (a === b) return a.length;
  const shorter = Math.min(a.length, b.length);
  let count = 0;
  while (count < shorter && a[count] === b[count]) count++;
  return count;
}

export const sameItems = (a: readonly unknown[], b: readonly unknown[]): boolean =>
  a.length === b.length && sharedStart(a, b) === a.length;

/** What is left of each list without the start and the end that they share. */
export function differingParts<Item>(a: readonly Item[], b: readonly Item[]): [Item[], Item[]] {
  const start = sharedStart(a, b);
  let [endOfA, endOfB] = [a.length, b.length];
  while (endOfA > start && endOfB > start && a[endOfA - 1] === b[endOfB - 1]) {
    endOfA--;
    endOfB--;
  }
  return [a.slice(start, endOfA), b.slice(start, endOfB)];
}
