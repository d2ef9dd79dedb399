import { fsum, sum } from 'd3-array';
import { THICKEST_STRIP } from '../../config/rules';
import { extentOf } from '../ground/line';
import type { Job } from '../model/job';
import type { CubicMetres } from '../model/units';
import type { Sounding } from './soundings';
import type { Quantities, Step } from './types';

export function measure(job: Job, steps: readonly Step[], soundings: readonly Sounding[]): Quantities {
  const { width, thickness, wastagePct } = job;
  const { from, to } = extentOf(job.points);
  const length = to - from;
  const volumeOf = (area: number): CubicMetres => (width * area) / 1e9;

  const volumeAsDrawn = volumeOf(length * thickness + sum(steps, step => step.overlap * step.height));
  // A step that an edit has made higher than the thickness counts its height, so that the order is never short.
  const stripVolume = volumeOf(
    length * thickness + sum(steps, step => step.overlap * Math.max(thickness, step.height)),
  );
  // For trench fill, the strip formula could give more concrete than there is trench.
  const volumeNet = thickness > THICKEST_STRIP ? volumeAsDrawn : stripVolume;

  return {
    length,
    volumeNet,
    volumeGross: (volumeNet * (100 + wastagePct)) / 100,
    volumeAsDrawn,
    volumeDig: volumeOf(fsum(soundings, sounding => sounding.digArea)),
    // Trimming float dust lets an exact half round up when it is shown.
    avgDepth: Math.round((fsum(soundings, sounding => sounding.depthArea) / length) * 1e9) / 1e9,
  };
}
