// What is written on the long section, the most important first.
import { stepSpan } from '../foundation/concrete';
import { stepsOver, treadsOver } from '../foundation/lookup';
import { datumName } from '../foundation/tables';
import type { Result, Step } from '../foundation/types';
import { clipTo, groundAt } from '../ground/line';
import { MARK_NAMES } from '../ground/marks';
import type { KeepClear, Span } from '../model/job';
import { formatMetres, type Mm } from '../model/units';
import { chainageAt, xOf, yOf, type Camera } from './camera';
import { line, pointer, rectangle, thinOut } from './paths';
import { LABEL_SIZE, textWidth, type Sheet } from './shapes';

// In pixels.
const MARKER = 9;
const CROWDED_LABEL_GAP = 52;
const SHORTEST_DIMENSION = 20;

const LONGEST_NAME = 16;

const FAILURE_NAMES: Record<string, string> = {
  cover: 'Shallow',
  height: 'Too high',
  spacing: 'Too short',
  deeper: 'Not deep enough',
  keepClear: 'Not clear',
  closed: 'Ends differ',
  frost: 'Frost',
  deepTrench: 'Deep',
  aboveGround: 'Above ground',
  aboveFfl: 'Above FFL',
};

/** A marker points up at the foot of its riser. */
export const markerTip = (camera: Camera, step: Step) => ({
  x: xOf(camera, step.chainage),
  y: yOf(camera, Math.min(step.levelBefore, step.levelAfter)) + 2,
});

const isIn = ({ from, to }: Span, chainage: Mm) => chainage >= from && chainage <= to;

function drawDatum(sheet: Sheet, { job }: Result, camera: Camera): void {
  const { width, height } = sheet.size;
  const trueY = yOf(camera, job.datum);
  const y = Math.max(3, Math.min(height - 3, trueY));
  const name = job.datumMode === 'ffl' ? datumName(job) : 'Datum';
  const text = `${name} ${formatMetres(job.datum)}${y === trueY ? '' : y > trueY ? ' ↑' : ' ↓'}`;
  sheet.draw('datum', line(0, y, width, y));
  // At the lower end of the run the sky is emptier, and at the higher end the earth is.
  const falls = job.points[0].level >= job.points[job.points.length - 1].level;
  sheet.write(text, falls === y < height / 2 ? width : 0, y < LABEL_SIZE + 6 ? y + LABEL_SIZE + 2 : y - 4, 'softInk');
}

function drawFailures(sheet: Sheet, { job, warnings }: Result, camera: Camera, view: Span): void {
  const paths = { danger: '', caution: '' };
  const usedColumns = new Set<number>();
  for (const { chainage, cause, severity } of warnings) {
    if (chainage === null || !isIn(view, chainage)) continue;
    const x = xOf(camera, chainage);
    const column = Math.floor(x / (MARKER + 3));
    if (usedColumns.has(column)) continue;
    usedColumns.add(column);
    const y = yOf(camera, groundAt(job.points, chainage)) - 3;
    if (!sheet.claim({ left: x - 5, right: x + 5, top: y - MARKER, bottom: y })) continue;
    paths[severity] += pointer(x, y, -MARKER);
    sheet.write(FAILURE_NAMES[cause], x, y - MARKER - 4, severity);
  }
  sheet.draw('caution', paths.caution);
  sheet.draw('danger', paths.danger);
}

/** A label leans towards the higher side, as far as it must to stay under the concrete. */
function writeHeight(sheet: Sheet, { segments }: Result, step: Step, camera: Camera): boolean {
  const { x, y } = markerTip(camera, step);
  const text = formatMetres(step.height);
  const half = textWidth(text) / 2;
  const way = step.direction === 'down' ? -1 : 1;
  return [0, half / 2, half].some(lean => {
    const lowerEdge = chainageAt(camera, x + way * (lean - half));
    const [under] = treadsOver(segments, { from: lowerEdge, to: lowerEdge });
    const isClear = !under || yOf(camera, under.bottomLevel) < y + MARKER + 2;
    return isClear && sheet.write(text, x + way * lean, y + MARKER + LABEL_SIZE, 'ink');
  });
}

/** Steps too close together for a marker each get a tick, and a marker only where there is room for its height. */
function drawSteps(sheet: Sheet, result: Result, steps: readonly Step[], camera: Camera): void {
  const room = (MARKER + 3) / camera.xScale;
  const isApart = (a?: Step, b?: Step) => !a || !b || b.chainage - a.chainage >= room;
  const alone = new Set(steps.filter((step, at) => isApart(steps[at - 1], step) && isApart(step, steps[at + 1])));
  let markers = '';
  let ticks = '';
  const mark = (step: Step) => {
    const { x, y } = markerTip(camera, step);
    markers += pointer(x, y, MARKER);
    sheet.claim({ left: x - 4, right: x + 4, top: y, bottom: y + MARKER });
  };
  alone.forEach(mark);
  let freeFrom = -Infinity;
  for (const step of thinOut(steps, ({ chainage }) => xOf(camera, chainage), 3)) {
    const { x, y } = markerTip(camera, step);
    const labelled = (alone.has(step) || x > freeFrom) && writeHeight(sheet, result, step, camera);
    if (labelled) freeFrom = x + CROWDED_LABEL_GAP;
    if (alone.has(step)) continue;
    if (labelled) mark(step);
    else ticks += line(x, y, x, y + 4);
  }
  sheet.draw('dimensions', ticks);
  sheet.draw('markers', markers);
}

function drawOverlaps(sheet: Sheet, steps: readonly Step[], thickness: Mm, camera: Camera): void {
  let path = '';
  for (const step of steps) {
    if (step.overlap * camera.xScale < SHORTEST_DIMENSION) continue;
    const { from, to } = stepSpan(step);
    const [left, right] = [xOf(camera, from), xOf(camera, to)];
    const y = yOf(camera, Math.max(step.levelBefore, step.levelAfter) + thickness) - 7;
    if (!sheet.write(formatMetres(step.overlap), (left + right) / 2, y - 5, 'ink')) continue;
    path += line(left, y, right, y) + line(left, y - 4, left, y + 5) + line(right, y - 4, right, y + 5);
  }
  sheet.draw('dimensions', path);
}

function nameOf({ label }: KeepClear, otherwise: string): string {
  const letters = [...(label || otherwise)];
  return letters.length > LONGEST_NAME ? `${letters.slice(0, LONGEST_NAME - 1).join('')}…` : letters.join('');
}

/** Draws the marked lengths and corners. Gives their labels, which are written after those of the steps. */
function drawMarks(sheet: Sheet, { job }: Result, camera: Camera, view: Span): (() => unknown)[] {
  const { height } = sheet.size;
  const labels: (() => unknown)[] = [];
  const inView = <Mark extends Span>(marks: readonly Mark[]) =>
    marks.flatMap(mark => {
      const span = clipTo(view, mark);
      return span ? [{ mark, left: xOf(camera, span.from) - 0.5, right: xOf(camera, span.to) + 0.5 }] : [];
    });
  const writeAtEdge = (text: string, x: number) =>
    [16, 30, height - 8, height - 22].some(y => sheet.write(text, x, y, 'softInk'));

  const deeper = inView(job.deeper).map(({ mark, left, right }) => {
    const y = yOf(camera, mark.level);
    const rows = [
      y + 16,
      y + 26,
      y + 40,
      yOf(camera, groundAt(job.points, chainageAt(camera, (left + right) / 2))) + 22,
    ];
    labels.push(() => rows.some(row => sheet.write(nameOf(mark, MARK_NAMES.deeper), (left + right) / 2, row, 'ink')));
    return line(left, y - 5, left, y + 5) + line(left, y, right, y) + line(right, y - 5, right, y + 5);
  });
  const corners = job.corners
    .filter(corner => isIn(view, corner.chainage))
    .map(({ chainage, name }) => {
      labels.push(() => writeAtEdge(name, xOf(camera, chainage)));
      return line(xOf(camera, chainage), 0, xOf(camera, chainage), height);
    });
  const clear = inView(job.keepClear).map(({ mark, left, right }) => {
    if (mark.markId) labels.push(() => writeAtEdge(nameOf(mark, MARK_NAMES.keepClear), (left + right) / 2));
    return rectangle(left, 0, right, height);
  });
  sheet.draw('keepClear', clear.join(''));
  sheet.draw('corners', corners.join(''));
  sheet.draw('deeper', deeper.join(''));
  return labels;
}

export function annotate(sheet: Sheet, result: Result, camera: Camera, view: Span): void {
  const steps = stepsOver(result.steps, view);
  const markLabels = drawMarks(sheet, result, camera, view);
  drawDatum(sheet, result, camera);
  drawFailures(sheet, result, camera, view);
  drawSteps(sheet, result, steps, camera);
  for (const write of markLabels) write();
  drawOverlaps(sheet, steps, result.job.thickness, camera);
}
