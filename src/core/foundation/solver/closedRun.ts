import type { Task } from '../../model/task';
import type { Trail } from './curve';
import { asPart } from './pace';
import { ANY_ENDS, beats, bestLayout, type Solution } from './search';
import type { Shelf } from './shelves';
import type { StepRules } from './stepRules';

/** The number of searches is not known ahead, so each takes this share of the progress that is left. */
const SHARE_PER_SEARCH = 0.4;

function startCourseOf({ endCourse, trail }: Solution): number {
  let course = endCourse;
  for (let step: Trail | null = trail; step !== null; step = step.previous) course -= step.kind.rise;
  return course;
}

/**
 * The Closed rule. The best layout with both ends anywhere in a range of courses is at least as good as any closed
 * one in that range. If its ends differ, the range is cut between them, and each half is tried in the same way.
 */
export function* bestClosedLayout(shelves: readonly Shelf[], rules: StepRules): Task<Solution | null> {
  const untried = [ANY_ENDS];
  let best: Solution | null = null;
  let progress = 0;

  for (let ends = untried.pop(); ends; ends = untried.pop()) {
    const from = progress;
    progress += (1 - progress) * SHARE_PER_SEARCH;
    const solution = yield* asPart(bestLayout(shelves, rules, ends), from, progress);
    if (solution === null || !beats(solution, best)) continue;

    const startCourse = startCourseOf(solution);
    if (startCourse === solution.endCourse) {
      best = solution;
    } else {
      const lowerEnd = Math.min(startCourse, solution.endCourse);
      untried.push({ lowest: lowerEnd + 1, highest: ends.highest }, { lowest: ends.lowest, highest: lowerEnd });
    }
  }
  return best;
}
