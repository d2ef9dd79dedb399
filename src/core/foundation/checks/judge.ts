import type { GoDeeper } from '../../model/job';
import type { Mm } from '../../model/units';
import type { Sounding } from '../soundings';
import type { Check, CheckId, Result, Warning } from '../types';

/** The final layout, edits included. The checks look only at this, and share no search code with the solver. */
export interface Built extends Pick<Result, 'job' | 'layoutKind' | 'edits' | 'segments' | 'steps' | 'tops'> {
  soundings: readonly Sounding[];
}

export interface Verdict {
  check: Check;
  warnings: Warning[];
}

export interface Rule<Item> {
  id: CheckId;
  name: string;
  source: string;
  severity: Warning['severity'];
  /** The things to examine. */
  items: readonly Item[];
  /** By how much an item breaks the rule: above zero fails. */
  excess(item: Item): number;
  at(item: Item): Mm | null;
  finding(item: Item): string;
  warning(item: Item): string;
  remedy?(item: Item): GoDeeper;
  /** Neighbouring items that fail make one warning, at the worst of them. */
  byStretch?: boolean;
}

/** The worst item, the earliest of equals, and every failure in the order of the items. */
function examine<Item>({ items, excess: excessOf, at, byStretch = false }: Rule<Item>) {
  const failures: Item[] = [];
  let worst: Item | undefined;
  let worstExcess = -Infinity;
  let stretchExcess = 0;
  for (let index = 0; index < items.length; index++) {
    const item = items[index];
    const excess = excessOf(item);
    if (excess > worstExcess || (excess === worstExcess && (at(item) ?? 0) < (at(worst!) ?? 0))) {
      worst = item;
      worstExcess = excess;
    }
    if (excess > stretchExcess) failures[failures.length - (stretchExcess > 0 ? 1 : 0)] = item;
    stretchExcess = byStretch && excess > 0 ? Math.max(excess, stretchExcess) : 0;
  }
  return { worst, failures };
}

export function judge<Item>(rule: Rule<Item>): Verdict {
  const { id, name, source, severity } = rule;
  const { worst, failures } = examine(rule);
  const worstAt = failures.indexOf(worst!);
  if (worstAt > 0) failures.unshift(...failures.splice(worstAt, 1));
  return {
    check: {
      id,
      name,
      source,
      passed: failures.length === 0,
      finding: worst === undefined ? 'No steps' : rule.finding(worst),
      chainage: worst === undefined ? null : rule.at(worst),
    },
    warnings: failures.map(item => ({
      cause: id,
      severity,
      text: rule.warning(item),
      chainage: rule.at(item),
      remedy: rule.remedy?.(item),
    })),
  };
}
