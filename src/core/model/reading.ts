export interface Refusal {
  ok: false;
  /** Names the cause, and says how to mend it. */
  error: string;
  /** The text is empty or only begun, so it is too early to complain while the user is in the field. */
  unfinished: boolean;
}

/** What came of reading a user's text. */
export type Reading<Value> = { ok: true; value: Value } | Refusal;

export const accept = <Value>(value: Value): Reading<Value> => ({ ok: true, value });
export const refuse = (error: string, unfinished = false): Refusal => ({ ok: false, error, unfinished });

export type Refusals<Fields> = { [Name in keyof Fields]?: Refusal };
export type FormReading<Fields> = { values: Fields | null; refusals: Refusals<Fields> };

/** The values of all the fields, or else the refusal of each that is wrong. */
export function readForm<Fields>(readings: { [Name in keyof Fields]: Reading<Fields[Name]> }): FormReading<Fields> {
  const values = {} as Fields;
  const refusals: Refusals<Fields> = {};
  for (const name in readings) {
    const reading: Reading<Fields[typeof name]> = readings[name];
    if (reading.ok) values[name] = reading.value;
    else refusals[name] = reading;
  }
  return { values: Object.keys(refusals).length === 0 ? values : null, refusals };
}
