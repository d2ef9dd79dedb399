import type { Task } from '../../model/task';
import type { Mm } from '../../model/units';
import { afterStep, keepBest, type Curve, type Trail } from './curve';
import { dropRangesOff, type RangedShelf } from './dropRanges';
import type { Shelf } from './shelves';
import type { StepKind, StepRules } from './stepRules';

/** The courses on which the run may start and end. */
export interface EndCourses {
  lowest: number;
  highest: number;
}

export const ANY_ENDS: EndCourses = { lowest: -Infinity, highest: Infinity };

/** A whole layout. Its score is the area under the trench bottom, less the price of its steps: more is less dig. */
export interface Solution {
  score: number;
  endCourse: number;
  trail: Trail;
}

interface OpenShelf extends RangedShelf {
  /** The best ways on to the shelf, by the index of the step that arrives. */
  arrivals: (Curve | null)[];
}

export const beats = (solution: Solution, rival: Solution | null): boolean =>
  rival === null ||
  solution.score > rival.score ||
  (solution.score === rival.score && solution.trail.stepCount < rival.trail.stepCount);

/** The best score on a shelf with a tread long enough for `exit` to stand at each position. */
function readyFor(exit: StepKind, { arrivals }: OpenShelf, from: Mm, to: Mm, { kinds }: StepRules): Curve {
  const ready: Curve = [];
  for (let entry = 0; entry < arrivals.length; entry++) {
    const curve = arrivals[entry];
    if (curve !== null) keepBest(ready, curve, kinds[entry].treadBefore[exit.index], from, to);
  }
  return ready;
}

function step(kind: StepKind, source: OpenShelf, target: OpenShelf, from: Mm, to: Mm, rules: StepRules): void {
  const curve = afterStep(readyFor(kind, source, from, to, rules), kind, rules.price, to);
  if (curve.length === 0) return;
  const held = target.arrivals[kind.index];
  if (held === null) target.arrivals[kind.index] = curve;
  else keepBest(held, curve, 0, 0, rules.length);
}

export function* bestLayout(shelves: readonly Shelf[], rules: StepRules, ends: EndCourses): Task<Solution | null> {
  const { climbs, drops, kinds, runEnd, length } = rules;
  const mayEndOn = ({ course }: Shelf) => course >= ends.lowest && course <= ends.highest;
  const stack: OpenShelf[] = [];
  let best: Solution | null = null;
  let opened = 0;
  let closed = 0;

  while (closed < shelves.length) {
    const top = stack[stack.length - 1];
    if (opened < shelves.length && (stack.length === 0 || shelves[opened].course > top.shelf.course)) {
      const shelf = shelves[opened++];
      const open: OpenShelf = {
        shelf,
        dropRanges: dropRangesOff(shelf, stack, rules, ends.highest),
        arrivals: kinds.map(() => null),
      };
      if (shelf.from === 0 && mayEndOn(shelf)) {
        const trail = { kind: runEnd, latest: 0, stepCount: 0, previous: null };
        open.arrivals[runEnd.index] = [{ from: 0, base: 0, slope: 0, trail }];
      }
      for (const climb of climbs) {
        if (climb.rise <= stack.length)
          step(climb, stack[stack.length - climb.rise], open, shelf.from, shelf.to, rules);
      }
      stack.push(open);
    } else {
      stack.pop();
      closed++;
      for (let d = 0; d < drops.length; d++) {
        const { earliest, latest } = top.dropRanges[d];
        if (earliest <= latest) step(drops[d], top, stack[stack.length + drops[d].rise], earliest, latest, rules);
      }
      if (top.shelf.to === length && mayEndOn(top.shelf)) {
        for (const { base, slope, trail } of readyFor(runEnd, top, length, length, rules)) {
          const solution = { score: base + (slope + top.shelf.course) * length, endCourse: top.shelf.course, trail };
          if (beats(solution, best)) best = solution;
        }
      }
    }
    yield (opened + closed) / (2 * shelves.length);
  }
  return best;
}
