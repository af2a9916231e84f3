import { formatText } from '../units/format';
import type { RichText } from '../units/quantity';
import type { UnitSystem } from '../units/units';
import { createQuantityFormatter, describeCallouts, drawFlowArrow, tracePoints, type Point } from './annotations';
import { drawCallouts, type Callout } from './callouts';
import { drawGableRoof, getRoofPoint, layOutGableRoof, ROOF_OVERHANG, type GableRoof } from './gableRoof';
import { drawRoofVentPlan, layOutRoofPlan, type PlannedVents, type RoofVentPlanGeometry } from './roofVentPlan';
import { DIAGRAM_WIDTH, type Diagram, type Shape } from './shapes';

export interface VentSummary extends PlannedVents {
  freeAreaSqIn: number;
  addition: RichText;
}

export interface AtticAirflowGeometry extends RoofVentPlanGeometry {
  /** False when the plan is a square that stands in for a typed area. */
  isMeasured: boolean;
  hasVaporRetarder: boolean;
  exhaust: VentSummary;
  intake: VentSummary;
}

/** The pitch does not affect the vent area, so one that leaves room for the arrows is drawn. */
const DRAWN_PITCH = 9;
const ROOF_BOX = { x: ROOF_OVERHANG + 8, y: 30, width: 176, height: 66 };
const WALL_BOTTOM_Y = 126;
const PLAN_BOX = { x: ROOF_BOX.x, y: 144, width: ROOF_BOX.width, height: 84 };
const BARS_Y = PLAN_BOX.y + PLAN_BOX.height + 16;
const LABEL_X = 232;
const BAR_X = 54;
const BAR_WIDTH = 178;
const BAR_ROW_HEIGHT = 20;

/** Section showing air from the soffits to the ridge, the roof's plan with its new vents, and bars of both free areas to one scale. */
export function drawAtticAirflow(geometry: AtticAirflowGeometry, unitSystem: UnitSystem): Diagram {
  const { exhaust, intake } = geometry;
  const hasRidgeVent = exhaust.isContinuous;
  const exhaustName = hasRidgeVent ? 'Ridge vent' : 'Box vents';
  const plan = layOutRoofPlan(PLAN_BOX, geometry);
  const format = createQuantityFormatter(unitSystem);
  const roof = layOutGableRoof(ROOF_BOX, DRAWN_PITCH);
  const [exhaustX, exhaustY] = getRoofPoint(roof, hasRidgeVent ? 0.1 : 0.3, -10);
  const [baffleX, baffleY] = getRoofPoint(roof, 0.72, 14);
  const callouts: Callout[] = [
    {
      x: exhaustX,
      y: exhaustY,
      text: exhaust.unitCount > 0 ? exhaustName : 'Exhaust',
      detail: formatText(exhaust.addition, unitSystem),
      color: 'warning',
    },
    { x: baffleX, y: baffleY, text: 'Baffles' },
    {
      x: roof.right + 10,
      y: roof.floorY + 12,
      text: 'Soffit intake',
      detail: formatText(intake.addition, unitSystem),
      color: 'info',
    },
    {
      x: plan.x + plan.width,
      y: plan.y + plan.height * 0.3,
      text: 'From above',
      detail: geometry.isMeasured
        ? `${format(geometry.lengthFt, 'overviewFt')} × ${format(geometry.spanFt, 'overviewFt')}`
        : 'Shape assumed',
    },
  ];
  const bars = [
    { name: 'Exhaust', sqIn: exhaust.freeAreaSqIn, color: 'warning' },
    { name: 'Intake', sqIn: intake.freeAreaSqIn, color: 'info' },
  ] as const;
  const retarder: Shape = {
    kind: 'rect',
    x: roof.left + 5,
    y: roof.floorY + 6,
    width: roof.right - roof.left - 10,
    height: 2,
    fill: 'film',
  };
  return {
    height: BARS_Y + 2 * BAR_ROW_HEIGHT - 4,
    shapes: [
      ...drawGableRoof(roof, WALL_BOTTOM_Y),
      ...(geometry.hasVaporRetarder ? [retarder] : []),
      ...[-1, 1].flatMap(side => drawAirflow(roof, side, hasRidgeVent)),
      ...drawRoofVentPlan(plan, geometry),
      ...drawCallouts(callouts, LABEL_X, BARS_Y),
      ...bars.flatMap(({ name, sqIn, color }, index): Shape[] => {
        const y = BARS_Y + index * BAR_ROW_HEIGHT;
        const width = Math.max(4, (BAR_WIDTH * sqIn) / intake.freeAreaSqIn);
        return [
          { kind: 'text', x: 0, y: y + 9.5, text: name, color: 'secondaryText' },
          { kind: 'rect', x: BAR_X, y, width, height: 10, radius: 3, fill: color },
          {
            kind: 'text',
            x: DIAGRAM_WIDTH,
            y: y + 9.5,
            text: format(sqIn, 'sqIn'),
            color: 'text',
            isBold: true,
            anchor: 'end',
          },
        ];
      }),
    ],
    description: `${describeCallouts('Attic airflow', callouts)} ${bars.map(({ name, sqIn }) => `${name} ${format(sqIn, 'sqIn')}`).join(', ')}.`,
  };
}

/** `side` is -1 for the left slope and 1 for the right. */
function drawAirflow(roof: GableRoof, side: number, hasRidgeVent: boolean): Shape[] {
  const getPoint = (position: number, drop: number): Point => getRoofPoint(roof, side * position, drop);
  const [wallX] = getPoint(1, 0);
  const soffitX = wallX + side * 6;
  const ventPosition = hasRidgeVent ? 0 : 0.18;
  const cap = tracePoints([getPoint(ventPosition, -11), getPoint(ventPosition + 0.13, -11)]);
  return [
    { kind: 'path', data: tracePoints([getPoint(0.82, 13), getPoint(0.55, 13)]), stroke: 'text', strokeWidth: 2 },
    ...drawFlowArrow(
      [
        [soffitX + side * 6, roof.floorY + 30],
        [soffitX, roof.floorY + 13],
      ],
      'info',
    ),
    ...drawFlowArrow([getPoint(0.9, 7), getPoint(0.52, 7)], 'info'),
    ...drawFlowArrow([getPoint(0.44, 10), getPoint(0.12, 10)], 'warning'),
    { kind: 'path', data: cap, stroke: 'metal', strokeWidth: 4 },
    ...drawFlowArrow([getPoint(ventPosition + 0.08, -19), getPoint(ventPosition + 0.24, -40)], 'warning'),
  ];
}
