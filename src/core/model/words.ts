import { formatMetres, type Mm } from './units';
import type { Span } from './job';

export const formatCount = (count: number): string => String(count).replace(/\B(?=(\d{3})+$)/g, ',');

/** "1 step", "2 steps". */
export const countOf = (count: number, noun: string): string =>
  `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`;

export const inMetres = (length: Mm): string => `${formatMetres(length)} m`;
export const atChainage = (chainage: Mm): string => `Ch ${formatMetres(chainage)}`;
export const spanInWords = ({ from, to }: Span): string =>
  from === to ? atChainage(from) : `${atChainage(from)} to ${formatMetres(to)}`;

/** A change, always with its sign. */
export const signed = (figure: string): string => (figure.startsWith('-') ? figure : `+${figure}`);
