// The tables of a result, in words and figures. The screen, the report and the command line all print these.
import { bisector } from 'd3-array';
import type { Corner, GoDeeper, Job, KeepClear, Span } from '../model/job';
import { formatMetres, formatVolume, type Mm } from '../model/units';
import { countOf, formatCount, inMetres, signed } from '../model/words';
import { coursingTo, depthBelowMark, endDepths, safeSide } from './settingOut';
import type { Quantities, Result } from './types';

export const datumName = ({ datumMode }: Pick<Job, 'datumMode'>): string => (datumMode === 'ffl' ? 'FFL' : 'datum');

const cornersByChainage = bisector((corner: Corner) => corner.chainage);

function cornersIn({ corners }: Job, { from, to }: Span): string {
  return corners
    .slice(cornersByChainage.left(corners, from), cornersByChainage.right(corners, to))
    .map(({ name, chainage }) => `${name} at ${formatMetres(chainage)}`)
    .join(', ');
}

/** The last corner passed, and how far back it is, because a tape is pulled from a corner. */
function fromCorner({ corners }: Job, chainage: Mm): string {
  const corner = corners[cornersByChainage.right(corners, chainage) - 1];
  return corner ? `${inMetres(chainage - corner.chainage)} past ${corner.name}` : '';
}

export function stepRow({ job, steps }: Result, index: number) {
  const step = steps[index];
  return {
    number: String(index + 1),
    chainage: formatMetres(step.chainage),
    safeSide: safeSide(step),
    before: formatMetres(step.levelBefore),
    after: formatMetres(step.levelAfter),
    height: formatMetres(step.height),
    direction: step.direction,
    overlap: formatMetres(step.overlap),
    shutter: step.shutter === null ? 'none' : formatMetres(step.shutter),
    corner: fromCorner(job, step.chainage),
  };
}

export function digRow({ job, segments }: Result, index: number) {
  const segment = segments[index];
  const [startDepth, endDepth] = endDepths(job, segment);
  return {
    from: formatMetres(segment.startCh),
    to: formatMetres(segment.endCh),
    bottom: formatMetres(segment.bottomLevel),
    startDepth: formatMetres(startDepth),
    endDepth: formatMetres(endDepth),
    corners: cornersIn(job, { from: segment.startCh, to: segment.endCh }),
  };
}

export function courseRow({ job, tops }: Result, index: number) {
  const top = tops[index];
  const { courses, blocks, bricks, odd, aboveDatum } = coursingTo(job.datum, top.level);
  const oddAmount = odd ? ` + ${odd} mm` : '';
  return {
    from: formatMetres(top.from),
    to: formatMetres(top.to),
    level: formatMetres(top.level),
    courses: formatCount(courses) + oddAmount,
    side: `${aboveDatum ? 'down' : 'up'} to ${datumName(job)}`,
    blockwork: `${countOf(blocks, 'block')} + ${countOf(bricks, 'brick')}${oddAmount}`,
    corners: cornersIn(job, top),
  };
}

/** Digging below a neighbouring foundation needs an engineer, so a Go deeper says how far past its level the trench went. */
export function describeMark(result: Result, mark: GoDeeper | KeepClear): string {
  if (!('level' in mark)) return 'No step or overlap here.';
  const asked = `Bottom at ${inMetres(mark.level)} or lower.`;
  const below = depthBelowMark(result, mark);
  if (below === null) return `${asked} It is outside the run.`;
  if (below < 0) return `${asked} The trench is ${inMetres(-below)} short of it.`;
  return below === 0 ? `${asked} The trench goes no lower.` : `${asked} The trench goes ${inMetres(below)} below that.`;
}

export const inCubicMetres = (volume: number) => `${formatVolume(volume)} m³`;

/** Name and value: the four main figures, then the details. */
export function summaryRows(result: Result): [string, string][] {
  const { job, segments } = result;
  const ends: [string, string][] =
    job.closed && segments[0].bottomLevel === segments[segments.length - 1].bottomLevel
      ? [['Bottom at the join', inMetres(segments[0].bottomLevel)]]
      : [
          ['Bottom at start', inMetres(segments[0].bottomLevel)],
          ['Bottom at end', inMetres(segments[segments.length - 1].bottomLevel)],
        ];
  return [
    ['Net concrete', inCubicMetres(result.volumeNet)],
    [`With ${job.wastagePct} % wastage`, inCubicMetres(result.volumeGross)],
    ['Average depth', inMetres(result.avgDepth)],
    ['Length', inMetres(result.length)],
    ['Dig', inCubicMetres(result.volumeDig)],
    ['Concrete as drawn', inCubicMetres(result.volumeAsDrawn)],
    ...ends,
  ];
}

/** What an edit did, as differences between the figures shown before it and after it. */
export function describeChange(before: Result, after: Result): string {
  const shown = (format: (value: number) => string, name: keyof Quantities) =>
    Number(format(after[name])) - Number(format(before[name]));
  const change = (amount: number, decimals: number, unit: string) =>
    amount === 0 ? 'same' : `${signed(amount.toFixed(decimals))}\u00a0${unit}`;
  return [
    `Depth\u00a0${change(shown(formatMetres, 'avgDepth'), 3, 'm')}`,
    `dig\u00a0${change(shown(formatVolume, 'volumeDig'), 2, 'm³')}`,
    `concrete\u00a0${change(shown(formatVolume, 'volumeNet'), 2, 'm³')}`,
  ].join(', ');
}
