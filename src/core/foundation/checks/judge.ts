import type { GoDeeper } from '../../model/job';
import type { Mm } from '../../model/units';
import type { Check, CheckId, Warning } from '../types';

export interface Verdict {
  check: Check;
  warnings: Warning[];
}

interface Rule<Item> {
  id: CheckId;
  name: string;
  source: string;
  severity: Warning['severity'];
  /** The things to examine. */
  items: readonly Item[];
  /** By how much an item breaks the rule: above zero fails. */
  excess(item: Item, index: number): number;
  at(item: Item): Mm | null;
  finding(item: Item, index: number): string;
  warning(item: Item, index: number): string;
  remedy?(item: Item, index: number): GoDeeper;
  /** Neighbouring items that fail make one warning, at the worst of them. */
  byStretch?: boolean;
}

/** It is put into words when it is read, because one nudge can raise tens of thousands and a screen shows a few. */
class Failure<Item> implements Warning {
  constructor(
    private readonly rule: Rule<Item>,
    private readonly index: number,
  ) {}

  get cause() {
    return this.rule.id;
  }

  get severity() {
    return this.rule.severity;
  }

  get chainage() {
    return this.rule.at(this.rule.items[this.index]);
  }

  get text() {
    return this.rule.warning(this.rule.items[this.index], this.index);
  }

  get remedy() {
    return this.rule.remedy?.(this.rule.items[this.index], this.index);
  }
}

/** A warning as plain values, which can be compared. */
export const inWords = ({ cause, severity, text, chainage, remedy }: Warning): Warning => ({
  cause,
  severity,
  text,
  chainage,
  remedy,
});

/** The indices of the worst item, the earliest of equals, and of every failure in the order of the items. */
function examine<Item>({ items, excess: excessOf, at, byStretch = false }: Rule<Item>) {
  const failures: number[] = [];
  let worst = -1;
  let worstExcess = -Infinity;
  let worstAt = 0;
  let stretchExcess = 0;
  for (let index = 0; index < items.length; index++) {
    const excess = excessOf(items[index], index);
    if (excess > worstExcess || (excess === worstExcess && (at(items[index]) ?? 0) < worstAt)) {
      worst = index;
      worstExcess = excess;
      worstAt = at(items[index]) ?? 0;
    }
    if (excess > stretchExcess) failures[failures.length - (stretchExcess > 0 ? 1 : 0)] = index;
    stretchExcess = byStretch && excess > 0 ? Math.max(excess, stretchExcess) : 0;
  }
  return { worst, failures };
}

export function judge<Item>(rule: Rule<Item>): Verdict {
  const { id, name, source, items } = rule;
  const { worst, failures } = examine(rule);
  const worstAt = failures.indexOf(worst);
  if (worstAt > 0) failures.unshift(...failures.splice(worstAt, 1));
  return {
    check: {
      id,
      name,
      source,
      passed: failures.length === 0,
      finding: worst < 0 ? 'No steps' : rule.finding(items[worst], worst),
      chainage: worst < 0 ? null : rule.at(items[worst]),
    },
    warnings: failures.map(index => new Failure(rule, index)),
  };
}
