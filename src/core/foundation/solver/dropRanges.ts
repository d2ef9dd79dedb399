import type { Mm } from '../../model/units';
import { isAllClear, lastPlace } from './keepClear';
import type { Shelf } from './shelves';
import type { StepKind, StepRules } from './stepRules';

/** Where the best layout can have one kind of drop off one shelf. It has none if `earliest` is past `latest`. */
export interface DropRange {
  earliest: Mm;
  /** The earliest at which what follows it, or a limit, stops it from being one unit higher. */
  earliestAtFullHeight: Mm;
  latest: Mm;
}

export interface RangedShelf {
  shelf: Shelf;
  /** In the order of `StepRules.drops`. */
  dropRanges: readonly DropRange[];
}

export function dropRangesOff(
  shelf: Shelf,
  below: readonly RangedShelf[],
  rules: StepRules,
  highestEnd: number,
): DropRange[] {
  const { drops, climbs, runEnd, length, unit } = rules;
  const never = length + 1;
  return drops.map((drop, d) => {
    const range = { earliest: never, earliestAtFullHeight: never, latest: -1 };
    const landingIndex = below.length + drop.rise;
    if (landingIndex < 0) return range;
    const landing = below[landingIndex];
    const above = d === 0 ? shelf : below[landingIndex + unit].shelf;
    const higher: StepKind | undefined = drops[d + 1];
    const tread = drop.treadBefore;
    const follow = (next: StepKind, at: Mm) => {
      const position = Math.max(shelf.from, lastPlace(drop.places, Math.min(shelf.to, at - tread[next.index])));
      if (position < range.earliest) range.earliest = position;
      if (position < range.earliestAtFullHeight && (!higher || higher.treadBefore[next.index] > tread[next.index]))
        range.earliestAtFullHeight = position;
    };
    let latest = -1;
    if (landing.shelf.to === length) {
      latest = length - tread[runEnd.index];
      if (
        above.to < length
          ? landing.shelf.course <= highestEnd
          : landing.shelf.course <= highestEnd && above.course > highestEnd
      )
        follow(runEnd, length);
    }
    if (above.nextFrom <= landing.shelf.to) follow(climbs[climbs.length - 1], above.nextFrom);
    for (let n = 0; n < drops.length; n++) {
      const next = drops[n];
      const nextRange = landing.dropRanges[n];
      latest = Math.max(latest, nextRange.latest - tread[next.index]);
      const canGrow = n + 1 < drops.length && tread[drops[n + 1].index] === tread[next.index];
      const at = canGrow
        ? Math.min(nextRange.earliestAtFullHeight, Math.max(nextRange.earliest, above.to + 1))
        : nextRange.earliest;
      if (at <= nextRange.latest) follow(next, at);
    }
    range.latest = lastPlace(drop.places, Math.min(shelf.to, latest));
    if (higher && higher.overlap > drop.overlap && !isAllClear(higher.places, range.earliest, range.latest))
      range.earliestAtFullHeight = range.earliest;
    return range;
  });
}
