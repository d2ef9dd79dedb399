// A drawing is plain data, which the screen and the report each paint in their own way.
import type { Palette } from '../../config/theme';
import type { Size } from './camera';

export type Colour = keyof Palette;

export interface Pen {
  fill?: Colour;
  fillOpacity?: number;
  stroke?: Colour;
  width?: number;
  dash?: string;
}

export const PENS = {
  grid: { stroke: 'grid', width: 1 },
  axis: { stroke: 'border', width: 1 },
  earth: { fill: 'earth' },
  trench: { fill: 'trench' },
  courses: { stroke: 'rule', width: 1 },
  concrete: { fill: 'concrete', stroke: 'ink', width: 1.2 },
  minDepth: { stroke: 'groundLine', width: 0.8, dash: '2 3' },
  ground: { stroke: 'groundLine', width: 2 },
  points: { fill: 'groundLine' },
  datum: { stroke: 'softInk', width: 1.2, dash: '8 5' },
  keepClear: { fill: 'softInk', fillOpacity: 0.16 },
  corners: { stroke: 'softInk', width: 1, dash: '10 3 2 3' },
  deeper: { stroke: 'ink', width: 2, dash: '5 2' },
  dimensions: { stroke: 'ink', width: 0.8 },
  markers: { fill: 'ink' },
  danger: { fill: 'danger' },
  caution: { fill: 'caution' },
  cursor: { stroke: 'accent', width: 1.5 },
  cursorDots: { fill: 'accent', stroke: 'paper', width: 1.5 },
} satisfies Record<string, Pen>;

export type PenName = keyof typeof PENS;

/** All that one pen draws, as one SVG path, so that the number of nodes does not grow with the run. */
export interface Shape {
  pen: PenName;
  path: string;
}

export interface Label {
  /** Of the middle of the text's baseline. */
  x: number;
  y: number;
  text: string;
  colour: Colour;
}

export interface Layer {
  shapes: Shape[];
  labels: Label[];
}

export const LABEL_SIZE = 12;

/** A pen as SVG attributes. */
export function paintOf(name: PenName, palette: Palette) {
  const { fill, fillOpacity, stroke, width, dash }: Pen = PENS[name];
  return {
    fill: fill ? palette[fill] : 'none',
    fillOpacity,
    stroke: stroke && palette[stroke],
    strokeWidth: width,
    strokeDasharray: dash,
  };
}

/** The figures' width. No letter that we print is wider on average. */
export const textWidth = (text: string): number => text.length * LABEL_SIZE * 0.6;

interface Box {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

const LABEL_GAP = 3;

/** Collects a layer. A label that would touch an earlier one is left out, so the most important go first. */
export class Sheet implements Layer {
  readonly shapes: Shape[] = [];
  readonly labels: Label[] = [];
  private taken: Box[] = [];

  constructor(readonly size: Size) {}

  draw(pen: PenName, path: string): void {
    const shape = this.shapes.find(other => other.pen === pen);
    if (shape) shape.path += path;
    else if (path) this.shapes.push({ pen, path });
  }

  /** Takes a space if it is free, and says whether it was. */
  claim(box: Box): boolean {
    const touches = (other: Box) =>
      box.left < other.right && box.right > other.left && box.top < other.bottom && box.bottom > other.top;
    if (this.taken.some(touches)) return false;
    this.taken.push(box);
    return true;
  }

  /** Writes as near to `x` as the sheet's edges allow, and says whether there was room. */
  write(text: string, x: number, y: number, colour: Colour): boolean {
    const half = textWidth(text) / 2 + LABEL_GAP;
    const middle = Math.max(half, Math.min(this.size.width - half, x));
    const top = y - LABEL_SIZE + 1;
    if (top < 0 || y + 1 > this.size.height) return false;
    if (!this.claim({ left: middle - half, right: middle + half, top, bottom: y + 2 })) return false;
    this.labels.push({ text, x: Math.round(middle), y: Math.round(y), colour });
    return true;
  }
}
