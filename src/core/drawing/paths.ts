// SVG path data, in pixels.

const TENTHS = ['', '.1', '.2', '.3', '.4', '.5', '.6', '.7', '.8', '.9'];

/** To a tenth of a pixel. Whole numbers are much quicker to write than fractions. */
function pixels(value: number): string {
  const tenths = Math.round(value * 10);
  const size = Math.abs(tenths);
  return `${tenths < 0 ? '-' : ''}${Math.floor(size / 10)}${TENTHS[size % 10]}`;
}

const xy = (x: number, y: number): string => `${pixels(x)} ${pixels(y)}`;

export const line = (x0: number, y0: number, x1: number, y1: number): string => `M${xy(x0, y0)}L${xy(x1, y1)}`;

export const rectangle = (x0: number, y0: number, x1: number, y1: number): string =>
  `${line(x0, y0, x1, y0)}L${xy(x1, y1)}L${xy(x0, y1)}Z`;

export const dot = (x: number, y: number, radius: number): string =>
  `M${xy(x - radius, y)}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;

/** A triangle with its tip at (x, y). A positive length hangs below the tip. */
export const pointer = (x: number, y: number, length: number): string =>
  `${line(x, y, x + length * 0.55, y + length)}L${xy(x - length * 0.55, y + length)}Z`;

/** A line from left to right. In each column of pixels it keeps only the first, highest, lowest and last heights. */
export class Trace {
  private vertices: string[] = [];
  private column = NaN;
  private x = 0;
  private first = 0;
  private high = 0;
  private low = 0;
  private last = 0;

  add(x: number, y: number): void {
    const column = Math.floor(x);
    if (column !== this.column) {
      this.closeColumn();
      this.column = column;
      this.x = x;
      this.first = this.high = this.low = y;
    }
    if (y < this.high) this.high = y;
    if (y > this.low) this.low = y;
    this.last = y;
  }

  private closeColumn(): void {
    if (Number.isNaN(this.column)) return;
    const { x, first, high, low, last } = this;
    let drawn = Infinity;
    for (const y of last > first ? [first, high, low, last] : [first, low, high, last]) {
      if (Math.abs(y - drawn) < 0.25) continue;
      this.vertices.push(xy(x, y));
      drawn = y;
    }
  }

  end(): string[] {
    this.closeColumn();
    return this.vertices;
  }
}

export const polyline = (vertices: readonly string[]): string => `M${vertices.join('L')}`;

/** The area between two lines that both run from left to right. */
export const between = (upper: readonly string[], lower: readonly string[]): string =>
  `${polyline(upper)}L${[...lower].reverse().join('L')}Z`;

/** The first item, then each that lies at least `gap` pixels past the last one kept. */
export function thinOut<Item>(items: readonly Item[], xOfItem: (item: Item) => number, gap: number): Item[] {
  let free = -Infinity;
  return items.filter(item => {
    const x = xOfItem(item);
    if (x < free) return false;
    free = x + gap;
    return true;
  });
}
