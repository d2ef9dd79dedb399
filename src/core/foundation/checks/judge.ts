import type { GoDeeper, Job } from '../../model/job';
import type { LayoutKind } from '../../model/records';
import type { Mm } from '../../model/units';
import type { Sounding } from '../soundings';
import type { Check, CheckId, ConcreteTop, Edits, Segment, Step, Warning } from '../types';

/** The final layout, edits included. The checks look only at this, and share no search code with the solver. */
export interface Built {
  job: Job;
  layoutKind: LayoutKind;
  edits: Edits;
  segments: readonly Segment[];
  steps: readonly Step[];
  tops: readonly ConcreteTop[];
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

export function judge<Item>(rule: Rule<Item>): Verdict {
  const { id, name, source, severity, items } = rule;
  const failures: { item: Item; excess: number }[] = [];
  let worst: Item | undefined;
  let worstExcess = -Infinity;
  let inStretch = false;
  for (const item of items) {
    const excess = rule.excess(item);
    const isEarlierTie = excess === worstExcess && (rule.at(item) ?? 0) < (rule.at(worst!) ?? 0);
    if (excess > worstExcess || isEarlierTie) {
      worst = item;
      worstExcess = excess;
    }
    if (excess > 0 && !inStretch) failures.push({ item, excess });
    else if (inStretch && excess > failures[failures.length - 1].excess)
      failures[failures.length - 1] = { item, excess };
    inStretch = excess > 0 && rule.byStretch === true;
  }
  return {
    check: {
      id,
      name,
      source,
      passed: failures.length === 0,
      finding: worst === undefined ? 'No steps' : rule.finding(worst),
      chainage: worst === undefined ? null : rule.at(worst),
    },
    warnings: failures
      .sort((a, b) => b.excess - a.excess)
      .map(({ item }) => ({
        cause: id,
        severity,
        text: rule.warning(item),
        chainage: rule.at(item),
        remedy: rule.remedy?.(item),
      })),
  };
}
