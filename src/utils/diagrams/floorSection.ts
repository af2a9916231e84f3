import { formatText } from '../units/format';
import { richText, toQuantity } from '../units/quantity';
import type { UnitSystem } from '../units/units';
import {
  drawLayeredSection,
  frameCavityLayers,
  type SectionLayer,
  type SectionLayout,
  type SectionOverlay,
} from './layeredSection';
import type { Box, Diagram } from './shapes';

export interface FloorGeometry {
  joistDepthIn: number;
  spacingIn: number;
  batt: SectionLayer;
  isFaced: boolean;
  wireSpacingIn: number;
  board?: SectionLayer;
  spaceBelow: string;
}

const SUBFLOOR_IN = 0.75;
const BATT_LAYER_INDEX = 1;

/** Section across the joists: subfloor, facing, the batt on its support wires, and any board below. */
export function drawFloorSection(geometry: FloorGeometry, unitSystem: UnitSystem): Diagram {
  const { joistDepthIn, spacingIn, batt, board } = geometry;
  const layers: SectionLayer[] = [
    { thicknessIn: SUBFLOOR_IN, color: 'wood' },
    ...frameCavityLayers([batt, { thicknessIn: joistDepthIn - batt.thicknessIn }], {
      spacingIn,
      depthIn: joistDepthIn,
    }),
    ...(board ? [board] : []),
  ];
  return drawLayeredSection(
    { title: 'Floor section', orientation: 'floor', layers, sideLabels: ['Heated room', geometry.spaceBelow] },
    unitSystem,
    layout => drawWiresAndFacing(geometry, layout, unitSystem),
  );
}

function drawWiresAndFacing(
  { isFaced, wireSpacingIn }: FloorGeometry,
  { boxes, members }: SectionLayout,
  unitSystem: UnitSystem,
): SectionOverlay {
  const batt = boxes[BATT_LAYER_INDEX] as Box;
  const wireY = batt.y + batt.height - 1.5;
  const bays = members.slice(1).map((joist, index) => {
    const previousJoist = members[index] as Box;
    return { startX: previousJoist.x + previousJoist.width, endX: joist.x };
  });
  const wires = bays.map(
    ({ startX, endX }) => `M${startX} ${wireY}Q${(startX + endX) / 2} ${wireY - 14} ${endX} ${wireY}`,
  );
  const facings = bays.map(({ startX, endX }) => `M${startX} ${batt.y + 2}H${endX}`);
  const calloutX = (bays.at(-1)?.endX ?? batt.width) - 4;
  const wireDetail = formatText(richText`every ${toQuantity(wireSpacingIn, 'in')}`, unitSystem);
  return {
    shapes: [
      ...(isFaced ? [{ kind: 'path', data: facings.join(''), stroke: 'soil', strokeWidth: 4 } as const] : []),
      { kind: 'path', data: wires.join(''), stroke: 'hatch', strokeWidth: 4.5 },
      { kind: 'path', data: wires.join(''), stroke: 'accent', strokeWidth: 2.5 },
    ],
    callouts: [
      ...(isFaced ? [{ x: calloutX, y: batt.y + 2, text: 'Facing up', color: 'text' } as const] : []),
      { x: calloutX, y: wireY, text: 'Support wire', detail: wireDetail, color: 'text' },
    ],
  };
}
