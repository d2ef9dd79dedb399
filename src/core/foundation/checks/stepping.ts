import { COURSE, LAYOUTS, SOURCES } from '../../../config/rules';
import type { Mm } from '../../model/units';
import { atChainage, inMetres, spanInWords } from '../../model/words';
import type { Built, Segment } from '../types';
import { judge } from './judge';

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
    remedy: ({ direction }, index) => {
      const merged = segments[index + (direction === 'down' ? 1 : 0)];
      const level = merged.bottomLevel - edits.nudgeOffset * COURSE;
      return { from: merged.startCh, to: merged.endCh, level, label: 'Re-stepped' };
    },
  });

export function checkSpacing({ layoutKind, segments, steps }: Built) {
  const { shortestSegment } = LAYOUTS[layoutKind];
  const needed = (index: number): Mm => {
    const before = index > 0 ? steps[index - 1] : null;
    const after = index < steps.length ? steps[index] : null;
    if (before?.direction === 'down' && after?.direction === 'up') {
      return Math.max(before.overlap + after.overlap, shortestSegment);
    }
    return Math.max(before?.overlap ?? 0, after?.overlap ?? 0, shortestSegment);
  };
  const sizes = ({ startCh, endCh }: Segment, index: number) =>
    `${inMetres(endCh - startCh)} long, needs ${inMetres(needed(index))}`;
  return judge({
    id: 'spacing',
    name: 'Step spacing',
    source: SOURCES.overlap,
    severity: 'danger',
    items: steps.length === 0 ? [] : segments,
    excess: ({ startCh, endCh }, index) => needed(index) - (endCh - startCh),
    at: ({ startCh }) => startCh,
    finding: (segment, index) => `Tightest length ${sizes(segment, index)}`,
    warning: (segment, index) =>
      `Spacing too short for the overlap at ${spanInWords({ from: segment.startCh, to: segment.endCh })}: ${sizes(segment, index)}`,
  });
}

export function checkClosed({ job, segments }: Built) {
  if (!job.closed) return null;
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
