import type { FramingMember } from '../data/framing';
import { richText, toQuantity } from '../units/quantity';
import type { UnitSystem } from '../units/units';
import { drawLayeredSection, type SectionLayer } from './layeredSection';
import type { Diagram } from './shapes';

export interface WoolCavityGeometry {
  surface: 'wall' | 'floor' | 'attic';
  member: FramingMember;
  spacingIn: number;
  /** An acoustic layer has no `rValue`. */
  layers: { thicknessIn: number; rValue?: number }[];
}

const DRYWALL: SectionLayer = { thicknessIn: 0.5, color: 'drywall', label: 'Drywall' };

/** Section across one bay, with the batts against the heated side. */
export function drawWoolCavity(
  { surface, member, spacingIn, layers }: WoolCavityGeometry,
  unitSystem: UnitSystem,
): Diagram {
  const batts = layers.map(({ thicknessIn, rValue }): SectionLayer => ({
    thicknessIn,
    color: 'mineralWool',
    texture: 'batt',
    label: richText`${rValue === undefined ? 'Acoustic' : toQuantity(rValue, 'r')}, ${toQuantity(thicknessIn, 'fractionIn')}`,
    labelColor: 'accentText',
  }));
  const emptyIn = layers.reduce((remainingIn, { thicknessIn }) => remainingIn - thicknessIn, member.depthIn);
  const airSpace =
    emptyIn > 0 ? [{ thicknessIn: emptyIn, label: richText`${toQuantity(emptyIn, 'fractionIn')} left open` }] : [];
  const cavity = (surface === 'floor' ? [...batts, ...airSpace] : [...airSpace, ...batts]).map((layer, index) =>
    index === 0 ? { ...layer, framing: { spacingIn, depthIn: member.depthIn } } : layer,
  );
  const isThermal = layers[0]?.rValue !== undefined;
  const sheathing: SectionLayer = { thicknessIn: 0.5, color: 'wood', label: 'Sheathing' };
  const subfloor: SectionLayer = { thicknessIn: 0.75, color: 'wood', label: 'Subfloor' };
  const sectionLayers = {
    wall: [isThermal ? sheathing : DRYWALL, ...cavity, DRYWALL],
    floor: [subfloor, ...cavity],
    attic: [...cavity, DRYWALL],
  }[surface];
  const thermalSides: [string, string] =
    surface === 'floor' ? ['Heated side', 'Cold side'] : ['Cold side', 'Heated side'];
  return drawLayeredSection(
    {
      title: `Section of a ${member.name} bay`,
      orientation: 'floor',
      layers: sectionLayers,
      sideLabels: isThermal ? thermalSides : undefined,
    },
    unitSystem,
  );
}
