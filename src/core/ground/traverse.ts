import { lruMemoize } from '@reduxjs/toolkit';
import { LIMITS, RANGES } from '../../config/limits';
import type { Point } from '../model/job';
import type { Entry } from '../model/numbers';
import { refuse, type Reading, type Refusal } from '../model/reading';
import { formatMetres, roundHalfUp, type Mm } from '../model/units';
import { inMetres } from '../model/words';

export interface RowReading {
  chainage: Reading<Mm>;
  entry: Reading<Entry>;
  blank: boolean;
}

export interface RowRefusals {
  chainage?: Refusal;
  inputValue?: Refusal;
}

/** Levels are carried along a chain of slopes in these parts of a millimetre, so that rounding cannot build up. */
const FINE = 1_000_000;

/** The rise over a length, in fine units. */
const riseOver = (length: Mm, { mode, thousandths }: Entry): number =>
  mode === 'grade' ? (thousandths * length * FINE) / 100_000 : roundHalfUp((length * 1000 * FINE) / thousandths);

/** One chainage that is too great refuses every row after it, in the same words. */
const mustPass = lruMemoize((chainage: Mm) =>
  refuse(`Chainages must increase. Enter more than ${formatMetres(chainage)}.`),
);

/** Walks the rows in order. It holds what the next row is measured from. */
export class Traverse {
  private start: Mm | null = null;
  private chainage: Mm | null = null;
  /** Null after a row that could not be resolved. */
  private fineLevel: number | null = null;
  private lastLevel: Mm | null = null;
  private riseAndFall = 0;
  private isFirst = true;

  advance({ chainage, entry }: RowReading): Point | RowRefusals | null {
    const chainageRefusal = chainage.ok ? this.refuseChainage(chainage.value) : chainage;
    const at = chainage.ok && !chainageRefusal ? chainage.value : null;
    let valueRefusal = entry.ok ? this.refuseEntry(entry.value) : entry;
    const fineLevel = entry.ok && at !== null ? this.fineLevelAt(at, entry.value) : null;
    const level = fineLevel === null ? null : roundHalfUp(fineLevel / FINE);
    if (level !== null) valueRefusal ??= this.refuseLevel(level);

    this.isFirst = false;
    this.start ??= at;
    this.chainage = at ?? this.chainage;
    this.fineLevel = valueRefusal ? null : fineLevel;
    if (chainageRefusal || valueRefusal) return { chainage: chainageRefusal, inputValue: valueRefusal };
    if (at === null || level === null) return null;
    this.riseAndFall += Math.abs(level - (this.lastLevel ?? level));
    this.lastLevel = level;
    return { chainage: at, level };
  }

  copy(): Traverse {
    return Object.assign(new Traverse(), this);
  }

  /** Passes over rows that took another walk from `before` to `after` unrefused, if they would do the same for this. */
  skip(before: Traverse, after: Traverse): boolean {
    const riseAndFall = this.riseAndFall + after.riseAndFall - before.riseAndFall;
    const isInStep =
      this.start === before.start &&
      this.chainage === before.chainage &&
      this.fineLevel === before.fineLevel &&
      this.lastLevel === before.lastLevel &&
      this.isFirst === before.isFirst;
    if (!isInStep || riseAndFall > LIMITS.totalRiseAndFall) return false;
    Object.assign(this, after, { riseAndFall });
    return true;
  }

  /** The level that this row would have if it came next. */
  levelOf({ chainage, entry }: RowReading): Mm | null {
    const fineLevel = chainage.ok && entry.ok ? this.fineLevelAt(chainage.value, entry.value) : null;
    return fineLevel === null ? null : roundHalfUp(fineLevel / FINE);
  }

  private fineLevelAt(chainage: Mm, entry: Entry): number | null {
    if (entry.mode === 'level') return entry.thousandths * FINE;
    if (this.fineLevel === null || this.chainage === null) return null;
    return this.fineLevel + riseOver(chainage - this.chainage, entry);
  }

  private refuseChainage(chainage: Mm): Refusal | undefined {
    if (this.chainage !== null && chainage <= this.chainage) return mustPass(this.chainage);
    if (this.start !== null && chainage - this.start > LIMITS.runLength) {
      return refuse(`A run can be ${LIMITS.runLength / 1e6} km long at most. Split it into shorter runs.`);
    }
  }

  private refuseEntry({ mode }: Entry): Refusal | undefined {
    if (this.isFirst && mode !== 'level') return refuse('The first point must be a level.');
  }

  private refuseLevel(level: Mm): Refusal | undefined {
    const { min, max } = RANGES.level;
    if (level < min || level > max) {
      return refuse(`This gives a level of ${inMetres(level)}. Levels must be from ${min / 1000} to ${max / 1000} m.`);
    }
    if (this.riseAndFall + Math.abs(level - (this.lastLevel ?? level)) > LIMITS.totalRiseAndFall) {
      return refuse(`A run can rise and fall ${LIMITS.totalRiseAndFall / 1e6} km in all, at most. Split it here.`);
    }
  }
}
