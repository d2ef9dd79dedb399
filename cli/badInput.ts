import type { Reading } from '../src/core/model/reading';

/** A fault in what the user gave, as against a fault in the program. */
export class BadInput extends Error {}

/** `place` is the option or the file that the text came from. */
export function valueOf<Value>(reading: Reading<Value>, place: string): Value {
  if (reading.ok) return reading.value;
  throw new BadInput(`${place}: ${reading.error}`);
}
