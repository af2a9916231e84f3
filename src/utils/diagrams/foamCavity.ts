import type { FramingMember } from '../data/framing';
import { formatCount } from '../units/format';
import { richText, toQuantity } from '../units/quantity';
import { roundToDecimals } from '../units/rounding';
import type { UnitSystem } from '../units/units';
import { drawLayeredSection, type SectionLayer } from './layeredSection';
import type { Box, Diagram, Shape } from './shapes';

export interface FoamCavityGeometry {
  surface: 'wall' | 'attic' | 'floor' | 'basement';
  member?: FramingMember;
  spacingIn: number;
  isClosedCell: boolean;
  thicknessIn: number;
  rValue: number;
  liftCount: number;
  covering: 'drywall' | 'coating';
}

const SUBSTRATES: Record<FoamCavityGeometry['surface'], { layer: SectionLayer; sideLabels: [string, string] }> = {
  wall: { layer: { thicknessIn: 0.5, color: 'wood', label: 'Sheathing' }, sideLabels: ['Outside', 'Inside'] },
  attic: { layer: { thicknessIn: 0.625, color: 'wood', label: 'Roof deck' }, sideLabels: ['Outside', 'Inside'] },
  floor: { layer: { thicknessIn: 0.75, color: 'wood', label: 'Subfloor' }, sideLabels: ['Heated room', 'Unheated'] },
  basement: {
    layer: { thicknessIn: 8, color: 'concrete', texture: 'speckled', label: 'Concrete' },
    sideLabels: ['Soil', 'Inside'],
  },
};

/** Section across one bay: the surface sprayed, the foam with its lifts, the room left and the covering. */
export function drawFoamCavity(geometry: FoamCavityGeometry, unitSystem: UnitSystem): Diagram {
  const { member, thicknessIn, liftCount } = geometry;
  const { layer: substrate, sideLabels } = SUBSTRATES[geometry.surface];
  const foam: SectionLayer = {
    thicknessIn,
    color: 'sprayFoam',
    texture: 'speckled',
    label: richText`${toQuantity(geometry.rValue, 'r')}, ${toQuantity(thicknessIn, 'fractionIn')}`,
    detail: `${geometry.isClosedCell ? 'Closed' : 'Open'}, ${formatCount(liftCount, 'lift')}`,
    labelColor: 'accentText',
    framing: member && { spacingIn: geometry.spacingIn, depthIn: member.depthIn },
  };
  const emptyIn = roundToDecimals((member?.depthIn ?? 0) - thicknessIn, 3);
  const airSpace: SectionLayer[] =
    emptyIn > 0 ? [{ thicknessIn: emptyIn, label: richText`${toQuantity(emptyIn, 'fractionIn')} left open` }] : [];
  const layers: SectionLayer[] =
    geometry.covering === 'drywall'
      ? [substrate, foam, ...airSpace, { thicknessIn: 0.5, color: 'drywall', label: 'Thermal barrier' }]
      : [substrate, foam, { thicknessIn: 0, color: 'metal', label: 'Fire coating' }, ...airSpace];

  return drawLayeredSection(
    { title: 'Spray foam section', orientation: 'floor', layers, sideLabels },
    unitSystem,
    ({ boxes }) => ({
      shapes: drawLiftLines(boxes[1] as Box, liftCount),
      callouts: [],
    }),
  );
}

function drawLiftLines({ x, y, width, height }: Box, liftCount: number): Shape[] {
  return Array.from({ length: liftCount - 1 }, (_, index): Shape => {
    const lineY = y + (height * (index + 1)) / liftCount;
    return { kind: 'line', x1: x, y1: lineY, x2: x + width, y2: lineY, stroke: 'hatch', isDashed: true, opacity: 0.6 };
  });
}
