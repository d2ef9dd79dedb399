import type { Selection } from '../../../core/drawing/selection';
import type { Result } from '../../../core/foundation/types';
import type { Mark } from '../../../core/model/records';
import type { Mm } from '../../../core/model/units';

/** Selects a place, and brings it into the chart's view. */
export type GoTo = (chainage: Mm, kind?: Selection['kind']) => void;

export interface PanelProps {
  result: Result;
  selection: Selection | null;
  onGoTo: GoTo;
  onMark(mark: Mark): void;
}
