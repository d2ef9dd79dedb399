import { range } from 'd3-array';
import { LIMITS } from '../../config/limits';
import type { Point } from '../model/job';
import { sameItems, spliceBetween, spliced } from '../model/lists';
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

export const readRow = (row: GroundRow): RowReading => ({
  chainage: readChainage(row.chainage),
  entry: readEntry(row.inputValue, row.inputMode),
  blank: row.chainage.trim() === '' && /^\s*-?\s*$/.test(row.inputValue),
});

// An edit changes one row of up to 20,000, so each reading and each walk takes over what it can from the last.
let lastRead = { rows: [] as readonly GroundRow[], readings: [] as readonly RowReading[] };
let lastLegs: Leg[] = [];

export function readRows(rows: readonly GroundRow[]): readonly RowReading[] {
  const { start, removed, added } = spliceBetween(lastRead.rows, rows);
  lastRead = { rows, readings: spliced(lastRead.readings, start, removed.length, added.map(readRow)) };
  return lastRead.readings;
}

const isPoint = (outcome: Point | RowRefusals): outcome is Point => 'level' in outcome;

/** Some rows that follow each other, as they were walked. */
interface Leg {
  readings: readonly RowReading[];
  before: Traverse;
  after: Traverse;
  resolved: (Point | null)[];
  refusals: [offset: number, RowRefusals][];
}

const ROWS_IN_A_LEG = 200;

function walk(readings: readonly RowReading[], traverse: Traverse, known: Leg | undefined): Leg {
  if (known?.refusals.length === 0 && sameItems(known.readings, readings) && traverse.skip(known.before, known.after)) {
    return known;
  }
  const before = traverse.copy();
  const refusals: Leg['refusals'] = [];
  const resolved = readings.map((reading, offset) => {
    const outcome = reading.blank ? null : traverse.advance(reading);
    if (outcome === null || isPoint(outcome)) return outcome;
    refusals.push([offset, outcome]);
    return null;
  });
  return { readings, before, after: traverse.copy(), resolved, refusals };
}

/** Turns typed rows into the ground profile. A wholly blank row is passed over. */
export function resolveGround(rows: readonly GroundRow[]): Ground {
  if (rows.length > LIMITS.points) {
    return { resolved: [], refusals: new Map([[LIMITS.points, { chainage: refuse(TOO_MANY_POINTS) }]]), points: null };
  }
  const readings = readRows(rows);
  const traverse = new Traverse();
  const refusals = new Map<number, RowRefusals>();
  lastLegs = range(0, rows.length, ROWS_IN_A_LEG).map((first, number) => {
    const leg = walk(readings.slice(first, first + ROWS_IN_A_LEG), traverse, lastLegs[number]);
    for (const [offset, refusal] of leg.refusals) refusals.set(first + offset, refusal);
    return leg;
  });
  const resolved = ([] as Leg['resolved']).concat(...lastLegs.map(leg => leg.resolved));

  const points = resolved.includes(null) ? resolved.filter(point => point !== null) : (resolved as Point[]);
  if (refusals.size === 0 && points.length < 2) {
    const firstBlank = resolved.indexOf(null);
    refusals.set(firstBlank < 0 ? 0 : firstBlank, { chainage: TOO_FEW_POINTS });
  }
  return { resolved, refusals, points: refusals.size === 0 ? points : null };
}
