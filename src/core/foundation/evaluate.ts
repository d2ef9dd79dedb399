import { difference } from 'd3-array';
import type { Job } from '../model/job';
import type { LayoutKind } from '../model/records';
import { checkAboveFfl, checkAboveGround, checkGauge } from './checks/concreteTop';
import { checkCover, checkDeepTrench, checkFrost } from './checks/depths';
import type { Verdict } from './checks/judge';
import { checkDeeper, checkKeepClear, warnOfMarksOutside } from './checks/markedLengths';
import { checkClosed, checkHeight, checkSpacing } from './checks/stepping';
import { shapeConcrete } from './concrete';
import { applyEdits, staleRemovals } from './edits';
import { measure } from './quantities';
import { reliefAlong } from './relief';
import type { Built, Edits, Result, Segment, Warning } from './types';

/** In order of gravity, which is the order of the warnings. */
const runChecks = (built: Built): Verdict[] =>
  [
    checkCover(built),
    checkHeight(built),
    checkSpacing(built),
    checkDeeper(built),
    checkKeepClear(built),
    built.job.closed ? checkClosed(built) : null,
    checkFrost(built),
    checkDeepTrench(built),
    checkAboveGround(built),
    built.job.datumMode === 'ffl' ? checkAboveFfl(built) : null,
    checkGauge(built),
  ].filter(verdict => verdict !== null);

const warnOfStaleRemoval = (id: string): Warning => ({
  cause: 'staleRemoval',
  severity: 'caution',
  text: `The removed step at Ch ${id} matches no step of this layout, so its removal has no effect`,
  chainage: null,
});

/**
 * Everything that follows from a solved layout and the user's edits. It never solves again.
 * The relief of another result of the same job saves walking the ground again.
 */
export function evaluate(
  job: Job,
  layoutKind: LayoutKind,
  solved: readonly Segment[],
  edits: Edits,
  known?: Built['relief'],
): Result {
  const stale = staleRemovals(solved, edits);
  const segments = applyEdits(solved, edits);
  const { steps, tops } = shapeConcrete(segments, job);
  const built: Built = {
    job,
    layoutKind,
    edits: { nudgeOffset: edits.nudgeOffset, removedStepIds: [...difference(edits.removedStepIds, stale)] },
    segments,
    steps,
    tops,
    relief: {
      ofSegments: reliefAlong(job.points, segments, segment => segment.endCh, known?.ofSegments),
      ofTops: reliefAlong(job.points, tops, top => top.to, known?.ofTops),
    },
  };
  const verdicts = runChecks(built);
  return {
    ...built,
    ...measure(built),
    checks: verdicts.map(verdict => verdict.check),
    warnings: ([] as Warning[]).concat(
      ...verdicts.map(verdict => verdict.warnings),
      warnOfMarksOutside(job),
      stale.map(warnOfStaleRemoval),
    ),
  };
}
