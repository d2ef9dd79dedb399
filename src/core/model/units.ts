/** The core works in millimetres. The tag stops metres being passed for them, and costs no casts in arithmetic. */
export type Mm = number & { readonly unit?: 'mm' };
export type Metres = number & { readonly unit?: 'm' };
export type CubicMetres = number & { readonly unit?: 'm³' };

export const toMetres = (length: Mm): Metres => length / 1000;

/** The nearest whole number. An exact half goes up. */
export const roundHalfUp = (value: number): number => Math.floor(value + 0.5);

/** A long run names tens of thousands of steps with each edit, and `toFixed` is several times slower than this. */
const DECIMALS = Array.from({ length: 1000 }, (_, millimetres) => `.${String(millimetres).padStart(3, '0')}`);

/** Metres to three decimals, without the unit: 9600 is "9.600". */
export function formatMetres(length: Mm): string {
  const whole = roundHalfUp(length);
  const size = Math.abs(whole);
  return `${whole < 0 ? '-' : ''}${Math.floor(size / 1000)}${DECIMALS[size % 1000]}`;
}

/** Two decimals, without the unit. Passing through whole mm³ keeps 0.945 an exact half, which shows as 0.95. */
export const formatVolume = (volume: CubicMetres): string =>
  (roundHalfUp(Math.round(volume * 1e9) / 1e7) / 100).toFixed(2);
