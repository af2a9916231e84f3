import type { ColorName } from '../colors';

/** Every diagram is this wide in its own coordinates, which are about one dp each on a phone. */
export const DIAGRAM_WIDTH = 326;
export const LABEL_FONT_SIZE = 13;

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface Paint {
  fill?: ColorName;
  stroke?: ColorName;
  strokeWidth?: number;
  isDashed?: boolean;
  opacity?: number;
}

export interface TextShape {
  kind: 'text';
  x: number;
  /** The baseline. */
  y: number;
  text: string;
  color: ColorName;
  /** Defaults to LABEL_FONT_SIZE. */
  fontSize?: number;
  isBold?: boolean;
  anchor?: 'start' | 'middle' | 'end';
}

export type Shape =
  | ({ kind: 'rect'; radius?: number } & Box & Paint)
  | ({ kind: 'line'; x1: number; y1: number; x2: number; y2: number } & Paint)
  | ({ kind: 'circle'; x: number; y: number; radius: number } & Paint)
  | ({ kind: 'path'; /** SVG path data. */ data: string } & Paint)
  | TextShape;

export interface Diagram {
  height: number;
  shapes: Shape[];
  /** The text alternative. */
  description: string;
}

/** An upper bound on the width of a label in Barlow, for layout without a text engine. */
export function estimateTextWidth(text: string, fontSize = LABEL_FONT_SIZE): number {
  return text.length * fontSize * 0.5;
}
