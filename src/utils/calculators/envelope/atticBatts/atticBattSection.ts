import { FIBER_COLORS } from '../../../data/looseFillMaterials';
import { frameCavityLayers, type LayeredSection, type SectionLayer } from '../../../diagrams/layeredSection';
import { richText, toQuantity } from '../../../units/quantity';
import type { ExistingLayer } from '../../shared/existingLayer';
import { getFramingMember } from '../../shared/framingFields';
import type { AtticBattInputs } from './calculateAtticBatts';
import type { AtticLayers } from './planAtticLayers';

const DRYWALL_IN = 0.5;

/** From the top: crosswise layers, old insulation above the joists, the joist bays, and the ceiling. */
export function createAtticBattSection(
  inputs: AtticBattInputs,
  { first, crosswise, levelingIn }: Partial<AtticLayers>,
  existing?: ExistingLayer,
): LayeredSection {
  const joistDepthIn = getFramingMember(inputs).depthIn;
  const existingDepthIn = existing?.depthIn ?? 0;
  const existingStyle: Partial<SectionLayer> = {
    color: existing?.insulation.color,
    texture: inputs.existingType === 'fiberglass-batts' ? 'batt' : 'loose',
  };
  const crosswiseLayers = crosswise
    ? Array.from({ length: crosswise.layerCount }, (): SectionLayer => ({
        thicknessIn: crosswise.batt.thicknessIn,
        color: FIBER_COLORS[crosswise.batt.material],
        texture: 'batt',
        label: richText`${toQuantity(crosswise.batt.rValue, 'r')}, ${toQuantity(crosswise.batt.thicknessIn, 'fractionIn')}`,
        detail: 'Crosswise, unfaced',
        labelColor: 'accentText',
      }))
    : [];
  const bayLayers: SectionLayer[] = [
    levelingIn
      ? {
          thicknessIn: levelingIn,
          color: 'cellulose',
          texture: 'loose',
          label: richText`${toQuantity(levelingIn, 'fractionIn')} to level`,
        }
      : { thicknessIn: joistDepthIn - existingDepthIn - (first?.depthIn ?? 0) },
    {
      thicknessIn: first?.depthIn ?? 0,
      color: first && FIBER_COLORS[first.batt.material],
      texture: 'batt',
      label: first && richText`${toQuantity(first.rValue, 'r')}, ${toQuantity(first.depthIn, 'fractionIn')}`,
      detail: 'Between the joists',
      labelColor: 'accentText',
    },
    {
      ...existingStyle,
      thicknessIn: Math.min(existingDepthIn, joistDepthIn),
      label: richText`Existing ${toQuantity(existingDepthIn, 'in')}`,
      detail: toQuantity(existing?.rValue ?? 0, 'r'),
      labelColor: 'text',
    },
  ];
  return {
    title: 'Attic section',
    orientation: 'floor',
    layers: [
      ...crosswiseLayers,
      ...(existingDepthIn > joistDepthIn ? [{ ...existingStyle, thicknessIn: existingDepthIn - joistDepthIn }] : []),
      ...frameCavityLayers(bayLayers, { spacingIn: inputs.spacingIn, depthIn: joistDepthIn }),
      { thicknessIn: DRYWALL_IN, color: 'drywall', label: 'Ceiling' },
    ],
  };
}
