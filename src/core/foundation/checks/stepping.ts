import { range } from 'd3-array';
import { COURSE, LAYOUTS, SOURCES } from '../../../config/rules';
import type { Mm } from '../../model/units';
import { atChainage, inMetres, spanInWords } from '../../model/words';
import { stepIndexAt } from '../lookup';
import { judge, type Built } from './judge';

export const checkHeight = ({ job, edits, segments, steps }: Built) =>
  judge({
    id: 'height',
    name: 'Step height',
    source: SOURCES.steps,
    severity: 'danger',
    items: steps,
    excess: step => step.height - job.maxStep,
    at: step => step.chainage,
    finding: step => `Highest ${inMetres(step.height)}, maximum ${inMetres(job.maxStep)}`,
    warning: ({ chainage, height }) =>
      `Step at ${atChainage(chainage)} is ${inMetres(height)} high, over the maximum of ${inMetres(job.maxStep)}` +
      (height > job.thickness ? `. Higher than the thickness, it needs an engineer’s design (${SOURCES.steps})` : ''),
    // Only a removal makes a step too high, and the merged length is on its lower side.
    remedy: ({ chainage, direction }) => {
      const merged = segments[stepIndexAt(steps, chainage) + (direction === 'down' ? 1 : 0)];
      const level = merged.bottomLevel - edits.nudgeOffset * COURSE;
      return { from: merged.startCh, to: merged.endCh, level, label: 'Re-stepped' };
    },
  });

export function checkSpacing({ layoutKind, segments, steps }: Built) {
  const lengthOf = (index: number): Mm => segments[index].endCh - segments[index].startCh;
  const needed = (index: number): Mm => {
    const before = steps[index - 1]?.overlap ?? 0;
    const after = steps[index]?.overlap ?? 0;
    const carriesBoth = steps[index - 1]?.direction === 'down' && steps[index]?.direction === 'up';
    return Math.max(carriesBoth ? before + after : Math.max(before, after), LAYOUTS[layoutKind].shortestSegment);
  };
  const sizes = (index: number) => `${inMetres(lengthOf(index))} long, needs ${inMetres(needed(index))}`;
  return judge({
    id: 'spacing',
    name: 'Step spacing',
    source: SOURCES.overlap,
    severity: 'danger',
    items: steps.length === 0 ? [] : range(segments.length),
    excess: index => needed(index) - lengthOf(index),
    at: index => segments[index].startCh,
    finding: index => `Tightest length ${sizes(index)}`,
    warning: index =>
      `Spacing too short for the overlap at ${spanInWords({ from: segments[index].startCh, to: segments[index].endCh })}: ${sizes(index)}`,
  });
}

export function checkClosed({ segments }: Built) {
  const [first, last] = [segments[0], segments[segments.length - 1]];
  const ends = `${inMetres(first.bottomLevel)} and ${inMetres(last.bottomLevel)}`;
  return judge({
    id: 'closed',
    name: 'Closed run',
    source: 'The trench must meet itself',
    severity: 'danger',
    items: [first],
    excess: () => Math.abs(first.bottomLevel - last.bottomLevel),
    at: () => first.startCh,
    finding: () => `Ends at ${ends}`,
    warning: () => `Closed run does not meet at ${atChainage(first.startCh)}: its ends are at ${ends}`,
  });
}
