// A key to the parameters: one step along the trench, and a cut across it. It is not to scale.
import { line, rectangle } from './paths';
import { Sheet, type Layer } from './shapes';

export const DIAGRAM_SIZE = { width: 296, height: 124 };

const upright = (x: number, top: number, bottom: number) =>
  line(x, top, x, bottom) + line(x - 4, top, x + 4, top) + line(x - 4, bottom, x + 4, bottom);
const across = (left: number, right: number, y: number) =>
  line(left, y, right, y) + line(left, y - 4, left, y + 4) + line(right, y - 4, right, y + 4);

export function drawParameterDiagram(): Layer {
  const sheet = new Sheet(DIAGRAM_SIZE);
  sheet.draw('earth', `M0 6L206 30V124H0Z${rectangle(220, 30, 296, 124)}`);
  sheet.draw('trench', `M0 6L206 30V106H76V84H0Z${rectangle(238, 30, 278, 98)}`);
  sheet.draw('concrete', `M0 60H120V82H206V106H76V84H0Z${rectangle(238, 74, 278, 98)}`);
  sheet.draw('ground', 'M0 6L206 30M220 30H238M278 30H296');
  sheet.draw('dimensions', upright(14, 8, 84) + upright(68, 84, 106) + upright(170, 82, 106) + across(238, 278, 104));
  sheet.write('Depth', 38, 44, 'ink');
  sheet.write('Step', 48, 101, 'ink');
  sheet.write('Thickness', 168, 76, 'ink');
  sheet.write('Width', 258, 120, 'ink');
  return sheet;
}
