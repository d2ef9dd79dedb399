import { groundOver, highestOf, lowestOf } from '../ground/line';
import type { Point } from '../model/job';
import type { Mm } from '../model/units';
import type { Layout } from './types';

/** How one length of trench bottom lies under the ground. Areas are in mm². */
export interface Sounding {
  shallowest: Mm;
  shallowestAt: Mm;
  deepest: Mm;
  deepestAt: Mm;
  /** Ground minus bottom, which is negative where a nudge has lifted the bottom out of the ground. */
  depthArea: number;
  /** Only where the bottom is below the ground. */
  digArea: number;
}

/** The part of a trapezium that is below the ground, given the depths at its ends. */
function dugArea(length: Mm, near: Mm, far: Mm): number {
  if (near >= 0 && far >= 0) return (length * (near + far)) / 2;
  const deeper = Math.max(near, far);
  return deeper <= 0 ? 0 : (length * deeper * deeper) / (2 * Math.abs(near - far));
}

export function takeSoundings(points: readonly Point[], layout: Layout): Sounding[] {
  return layout.map(({ startCh, endCh, bottomLevel }) => {
    const line = groundOver(points, { from: startCh, to: endCh });
    let depthArea = 0;
    let digArea = 0;
    for (let index = 1; index < line.length; index++) {
      const length = line[index].chainage - line[index - 1].chainage;
      const near = line[index - 1].level - bottomLevel;
      const far = line[index].level - bottomLevel;
      depthArea += (length * (near + far)) / 2;
      digArea += dugArea(length, near, far);
    }
    const lowest = lowestOf(line);
    const highest = highestOf(line);
    return {
      shallowest: lowest.level - bottomLevel,
      shallowestAt: lowest.chainage,
      deepest: highest.level - bottomLevel,
      deepestAt: highest.chainage,
      depthArea,
      digArea,
    };
  });
}
