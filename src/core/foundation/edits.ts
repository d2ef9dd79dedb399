import { bisector } from 'd3-array';
import { COURSE } from '../../config/rules';
import { formatMetres, type Mm } from '../model/units';
import type { Edits, Layout, Segment, Tread } from './types';

export const NO_EDITS: Edits = { nudgeOffset: 0, removedStepIds: [] };

export const stepId = (chainage: Mm): string => formatMetres(chainage);
export const chainageOfStep = (id: string): Mm => Math.round(Number(id) * 1000);

const byStart = bisector((tread: Tread) => tread.startCh);

/** The index of the tread after the step, or -1 if no step has this id. */
function findStep(treads: Layout, id: string): number {
  const chainage = chainageOfStep(id);
  const index = byStart.left(treads, chainage, 1);
  return treads[index]?.startCh === chainage ? index : -1;
}

/** Merges the two treads at the lower level, with any neighbour that is then level with them. */
function removeStep(treads: Tread[], after: number): void {
  const bottomLevel = Math.min(treads[after - 1].bottomLevel, treads[after].bottomLevel);
  const first = treads[after - 2]?.bottomLevel === bottomLevel ? after - 2 : after - 1;
  const last = treads[after + 1]?.bottomLevel === bottomLevel ? after + 1 : after;
  treads.splice(first, last - first + 1, { startCh: treads[first].startCh, endCh: treads[last].endCh, bottomLevel });
}

/** The user's removals in the order made, then the nudge. Nothing is repaired: the checks report what an edit breaks. */
export function applyEdits(layout: Layout, { nudgeOffset, removedStepIds }: Edits, thickness: Mm): Segment[] {
  const treads = layout.slice();
  for (const id of removedStepIds) {
    const after = findStep(treads, id);
    if (after > 0) removeStep(treads, after);
  }
  const rise = nudgeOffset * COURSE;
  return treads.map(({ startCh, endCh, bottomLevel }) => ({
    startCh,
    endCh,
    bottomLevel: bottomLevel + rise,
    topLevel: bottomLevel + rise + thickness,
  }));
}

/** Removals that match no step of the calculated layout, because the input has changed since. */
export const staleRemovals = (layout: Layout, { removedStepIds }: Edits): string[] =>
  removedStepIds.filter(id => findStep(layout, id) < 0);
