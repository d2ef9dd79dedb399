import { levelBetween } from '../ground/line';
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

/** One pass along the run. The treads must run on from each other, from its start. */
export function takeSoundings(points: readonly Point[], treads: Layout): Sounding[] {
  let ahead = 1;
  let ground = points[0].level;
  return treads.map(({ startCh, endCh, bottomLevel }) => {
    let near = ground - bottomLevel;
    const sounding = {
      shallowest: near,
      shallowestAt: startCh,
      deepest: near,
      deepestAt: startCh,
      depthArea: 0,
      digArea: 0,
    };
    for (let from = startCh; from < endCh;) {
      if (points[ahead].chainage === from) ahead++;
      const to = Math.min(endCh, points[ahead].chainage);
      ground = levelBetween(points[ahead - 1], points[ahead], to);
      const far = ground - bottomLevel;
      sounding.depthArea += ((to - from) * (near + far)) / 2;
      sounding.digArea += dugArea(to - from, near, far);
      if (far < sounding.shallowest) {
        sounding.shallowest = far;
        sounding.shallowestAt = to;
      } else if (far > sounding.deepest) {
        sounding.deepest = far;
        sounding.deepestAt = to;
      }
      from = to;
      near = far;
    }
    return sounding;
  });
}
