import { LIMITS } from '../../config/limits';
import type { Point } from '../model/job';
import { readChainage, readEntry } from '../model/numbers';
import { refuse } from '../model/reading';
import type { GroundPoint } from '../model/records';
import { formatCount } from '../model/words';
import { Traverse, type RowReading, type RowRefusals } from './traverse';

export type GroundRow = Pick<GroundPoint, 'chainage' | 'inputMode' | 'inputValue'>;
export type RowField = keyof RowRefusals;

export interface Ground {
  /** One for each row. Null where the row is blank or wrong, or is measured from one that is wrong. */
  resolved: readonly (Point | null)[];
  /** By row index, in row order. */
  refusals: ReadonlyMap<number, RowRefusals>;
  /** The whole profile, or null while any row is refused. */
  points: readonly Point[] | null;
}

export const TOO_FEW_POINTS = refuse('A run needs at least two points.', true);
export const TOO_MANY_POINTS = `A run can have ${formatCount(LIMITS.points)} points at most.`;

// Rows are immutable, so a keystroke in a long survey reads only the row that it changed.
const readings = new WeakMap<GroundRow, RowReading>();

export function readRow(row: GroundRow): RowReading {
  let reading = readings.get(row);
  if (!reading) {
    reading = {
      chainage: readChainage(row.chainage),
      entry: readEntry(row.inputValue, row.inputMode),
      blank: row.chainage.trim() === '' && /^\s*-?\s*$/.test(row.inputValue),
    };
    readings.set(row, reading);
  }
  return reading;
}

const isPoint = (outcome: Point | RowRefusals): outcome is Point => 'level' in outcome;

/** A keystroke changes one row of up to 20,000, so each call takes over what it can from the last. */
let last = { rows: [] as readonly GroundRow[], readings: [] as RowReading[], resolved: [] as (Point | null)[] };

const isSame = (a: Point, b: Point | null | undefined): b is Point => a.level === b?.level && a.chainage === b.chainage;

/** Turns typed rows into the ground profile. A wholly blank row is passed over. */
export function resolveGround(rows: readonly GroundRow[]): Ground {
  if (rows.length > LIMITS.points) {
    return { resolved: [], refusals: new Map([[LIMITS.points, { chainage: refuse(TOO_MANY_POINTS) }]]), points: null };
  }
  const traverse = new Traverse();
  const refusals = new Map<number, RowRefusals>();
  const readings = new Array<RowReading>(rows.length);
  const resolved = new Array<Point | null>(rows.length).fill(null);
  for (let index = 0; index < rows.length; index++) {
    readings[index] = rows[index] === last.rows[index] ? last.readings[index] : readRow(rows[index]);
    const outcome = readings[index].blank ? null : traverse.advance(readings[index]);
    if (outcome === null) continue;
    if (!isPoint(outcome)) refusals.set(index, outcome);
    else resolved[index] = isSame(outcome, last.resolved[index]) ? last.resolved[index] : outcome;
  }
  last = { rows, readings, resolved };

  const points = resolved.includes(null) ? resolved.filter(point => point !== null) : (resolved as Point[]);
  if (refusals.size === 0 && points.length < 2) {
    const firstBlank = resolved.indexOf(null);
    refusals.set(firstBlank < 0 ? 0 : firstBlank, { chainage: TOO_FEW_POINTS });
  }
  return { resolved, refusals, points: refusals.size === 0 ? points : null };
}
