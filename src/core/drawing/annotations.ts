// What is written on the long section, the most important first.
import { stepSpan } from '../foundation/concrete';
import { stepsOver } from '../foundation/lookup';
import { datumName } from '../foundation/tables';
import type { Result, Step } from '../foundation/types';
import { clipTo, groundAt } from '../ground/line';
import { MARK_NAMES } from '../ground/marks';
import type { KeepClear, Span } from '../model/job';
import { formatMetres, type Mm } from '../model/units';
import { xOf, yOf, type Camera } from './camera';
import { line, pointer, rectangle, thinOut } from './paths';
import { LABEL_SIZE, textWidth, type Sheet } from './shapes';

const MARKER = 9;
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

function drawSteps(sheet: Sheet, steps: readonly Step[], camera: Camera): void {
  const tips = thinOut(steps, step => xOf(camera, step.chainage), MARKER + 2).map(step => ({
    step,
    ...markerTip(camera, step),
  }));
  sheet.draw('markers', tips.map(({ x, y }) => pointer(x, y, MARKER)).join(''));
  for (const { x, y } of tips) sheet.claim({ left: x - 4, right: x + 4, top: y, bottom: y + MARKER });
  for (const { step, x, y } of tips) {
    // Leaning towards the higher side keeps the label out of the concrete on a steep run.
    const lean = step.direction === 'down' ? -10 : 10;
    sheet.write(formatMetres(step.height), x + lean, y + MARKER + LABEL_SIZE, 'ink');
  }
}

function drawOverlaps(sheet: Sheet, steps: readonly Step[], thickness: Mm, camera: Camera): void {
  let path = '';
  for (const step of steps) {
    if (step.overlap * camera.xScale < textWidth('0.000') * 0.8) continue;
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
  const writeAtTop = (text: string, x: number) =>
    [1, 2].some(row => sheet.write(text, x, row * (LABEL_SIZE + 2) + 2, 'softInk'));

  const deeper = inView(job.deeper).map(({ mark, left, right }) => {
    const y = yOf(camera, mark.level);
    const rows = [y + LABEL_SIZE + 4, y - 8, y + 2 * LABEL_SIZE + 16];
    labels.push(() => rows.some(row => sheet.write(nameOf(mark, MARK_NAMES.deeper), (left + right) / 2, row, 'ink')));
    return line(left, y - 5, left, y + 5) + line(left, y, right, y) + line(right, y - 5, right, y + 5);
  });
  const corners = job.corners
    .filter(corner => isIn(view, corner.chainage))
    .map(({ chainage, name }) => {
      labels.push(() => writeAtTop(name, xOf(camera, chainage)));
      return line(xOf(camera, chainage), 0, xOf(camera, chainage), height);
    });
  const clear = inView(job.keepClear).map(({ mark, left, right }) => {
    if (mark.markId) labels.push(() => writeAtTop(nameOf(mark, MARK_NAMES.keepClear), (left + right) / 2));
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
  drawSteps(sheet, steps, camera);
  for (const write of markLabels) write();
  drawOverlaps(sheet, steps, result.job.thickness, camera);
}
