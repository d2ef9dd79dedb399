import { difference } from 'd3-array';
import type { Job } from '../model/job';
import type { LayoutKind } from '../model/records';
import { checkAboveFfl, checkAboveGround, checkGauge } from './checks/concreteTop';
import { checkCover, checkDeepTrench, checkFrost } from './checks/depths';
import type { Built, Verdict } from './checks/judge';
import { checkDeeper, checkKeepClear, warnOfMarksOutside } from './checks/markedLengths';
import { checkClosed, checkHeight, checkSpacing } from './checks/stepping';
import { shapeConcrete } from './concrete';
import { applyEdits, staleRemovals } from './edits';
import { measure } from './quantities';
import { takeSoundings } from './soundings';
import type { Edits, Layout, Result, Warning } from './types';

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

/** Everything that follows from a solved layout and the user's edits. It never solves again. */
export function evaluate(job: Job, layoutKind: LayoutKind, layout: Layout, edits: Edits): Result {
  const edited = applyEdits(layout, edits);
  const soundings = takeSoundings(job.points, edited);
  const stale = staleRemovals(layout, edits);
  const applied = { nudgeOffset: edits.nudgeOffset, removedStepIds: [...difference(edits.removedStepIds, stale)] };
  const shaped = { job, layoutKind, edits: applied, ...shapeConcrete(edited, job) };
  const verdicts = runChecks({ ...shaped, soundings });
  return {
    ...shaped,
    ...measure(job, shaped.steps, soundings),
    checks: verdicts.map(verdict => verdict.check),
    warnings: ([] as Warning[]).concat(
      ...verdicts.map(verdict => verdict.warnings),
      warnOfMarksOutside(job),
      stale.map(warnOfStaleRemoval),
    ),
  };
}
