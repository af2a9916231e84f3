import type { Box, Shape } from './shapes';

/** The vents to add on one side of the airflow. */
export interface PlannedVents {
  isContinuous: boolean;
  /** Whole vents, or feet of a continuous one. */
  unitCount: number;
}

export interface RoofVentPlanGeometry {
  lengthFt: number;
  spanFt: number;
  exhaust: PlannedVents;
  intake: PlannedVents;
}

const MIN_SIDE = 24;
const MARK_SIZE = 5;
/** Vents closer than this on the drawing merge into a line. */
const MIN_MARK_SPACING = 4;

/** Fits the roof's plan into `box`, centered and to scale. */
export function layOutRoofPlan(box: Box, { lengthFt, spanFt }: RoofVentPlanGeometry): Box {
  const scale = Math.min(box.width / lengthFt, box.height / spanFt);
  const width = Math.max(MIN_SIDE, lengthFt * scale);
  const height = Math.max(MIN_SIDE, spanFt * scale);
  return { x: box.x + (box.width - width) / 2, y: box.y + (box.height - height) / 2, width, height };
}

/** The roof from above, with the new exhaust along the ridge and the new intake shared between both eaves. */
export function drawRoofVentPlan(roof: Box, { lengthFt, exhaust, intake }: RoofVentPlanGeometry): Shape[] {
  const ridgeY = roof.y + roof.height / 2;
  const drawRow = ({ isContinuous }: PlannedVents, unitCount: number, y: number, fill: 'info' | 'warning'): Shape[] =>
    (isContinuous ? layOutStrip(roof, unitCount / lengthFt) : layOutMarks(roof, unitCount)).map(mark => ({
      kind: 'rect',
      ...mark,
      y: y - MARK_SIZE / 2,
      height: MARK_SIZE,
      radius: 1,
      fill,
    }));
  const firstEaveCount = intake.isContinuous ? intake.unitCount / 2 : Math.ceil(intake.unitCount / 2);
  return [
    { kind: 'rect', ...roof, radius: 2, fill: 'control', stroke: 'roofing', strokeWidth: 1.5 },
    { kind: 'line', x1: roof.x, y1: ridgeY, x2: roof.x + roof.width, y2: ridgeY, stroke: 'roofing', strokeWidth: 1.5 },
    ...drawRow(exhaust, exhaust.unitCount, exhaust.isContinuous ? ridgeY : ridgeY - MARK_SIZE, 'warning'),
    ...drawRow(intake, firstEaveCount, roof.y, 'info'),
    ...drawRow(intake, intake.unitCount - firstEaveCount, roof.y + roof.height, 'info'),
  ];
}

type Span = Pick<Box, 'x' | 'width'>;

function layOutStrip(roof: Box, lengthRatio: number): Span[] {
  const width = roof.width * Math.min(1, lengthRatio);
  return width > 0 ? [{ x: roof.x + (roof.width - width) / 2, width }] : [];
}

function layOutMarks(roof: Box, count: number): Span[] {
  const spacing = roof.width / count;
  if (spacing < MIN_MARK_SPACING) {
    return layOutStrip(roof, 1);
  }
  const width = Math.min(MARK_SIZE, spacing - 1.5);
  return Array.from({ length: count }, (_, index) => ({ x: roof.x + (index + 0.5) * spacing - width / 2, width }));
}
