/** The core works in millimetres. The tag stops metres being passed for them, and costs no casts in arithmetic. */
export type Mm = number & { readonly unit?: 'mm' };
export type Metres = number & { readonly unit?: 'm' };
export type CubicMetres = number & { readonly unit?: 'm³' };

export const toMetres = (length: Mm): Metres => length / 1000;

/** The nearest whole number. An exact half goes up. */
export const roundHalfUp = (value: number): number => Math.floor(value + 0.5);

/** Metres to three decimals, without the unit: 9600 is "9.600". */
export const formatMetres = (length: Mm): string => (roundHalfUp(length) / 1000).toFixed(3);

/** Two decimals, without the unit. Passing through whole mm³ keeps 0.945 an exact half, which shows as 0.95. */
export const formatVolume = (volume: CubicMetres): string =>
  (roundHalfUp(Math.round(volume * 1e9) / 1e7) / 100).toFixed(2);
