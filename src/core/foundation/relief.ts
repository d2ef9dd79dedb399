// The lowest and highest ground over each length of a layout. No level of the trench comes into it, so it outlasts edits.
import { levelBetween } from '../ground/line';
import type { Point } from '../model/job';
import type { Mm } from '../model/units';
import type { Relief } from './types';

/** Of equal levels it gives the first. */
function reliefOver(points: readonly Point[], from: Mm, to: Mm, firstStraight: number): Relief {
  const start = levelBetween(points[firstStraight - 1], points[firstStraight], from);
  const relief = { from, to, low: start, lowAt: from, high: start, highAt: from };
  for (let ahead = firstStraight, reached = from; reached < to; ahead++) {
    reached = Math.min(to, points[ahead].chainage);
    const ground = levelBetween(points[ahead - 1], points[ahead], reached);
    if (ground < relief.low) {
      relief.low = ground;
      relief.lowAt = reached;
    } else if (ground > relief.high) {
      relief.high = ground;
      relief.highAt = reached;
    }
  }
  return relief;
}

/** The lengths run on from each other, from the start of the run. Any that is among the `known` is taken from there. */
export function reliefAlong<Length>(
  points: readonly Point[],
  lengths: readonly Length[],
  endOf: (length: Length) => Mm,
  known: readonly Relief[] = [],
): Relief[] {
  const reliefs = new Array<Relief>(lengths.length);
  let from = points[0].chainage;
  let straight = 1;
  let near = 0;
  for (let index = 0; index < lengths.length; index++) {
    const to = endOf(lengths[index]);
    while (near < known.length && known[near].from < from) near++;
    if (near < known.length && known[near].from === from && known[near].to === to) {
      reliefs[index] = known[near];
    } else {
      while (straight < points.length - 1 && points[straight].chainage <= from) straight++;
      reliefs[index] = reliefOver(points, from, to, straight);
    }
    from = to;
  }
  return reliefs;
}
