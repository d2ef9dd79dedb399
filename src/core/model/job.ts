import type { DatumMode } from './records';
import type { Mm } from './units';

export interface Point {
  chainage: Mm;
  level: Mm;
}

/** A length of the run, both ends included. */
export interface Span {
  from: Mm;
  to: Mm;
}

export interface KeepClear extends Span {
  label?: string;
  /** The mark that it came from. A corner's has none. */
  markId?: string;
}

export interface GoDeeper extends KeepClear {
  level: Mm;
}

export interface Corner {
  chainage: Mm;
  name: string;
}

/** A valid run, in whole millimetres: all that the calculation needs. */
export interface Job {
  points: readonly Point[];
  datum: Mm;
  datumMode: DatumMode;
  minDepth: Mm;
  thickness: Mm;
  width: Mm;
  wastagePct: number;
  maxStep: Mm;
  closed: boolean;
  /** As marked: a length may reach, or lie, outside the run. */
  deeper: readonly GoDeeper[];
  /** As marked, and the clearance round each corner. */
  keepClear: readonly KeepClear[];
  corners: readonly Corner[];
}
