import type { Ranking } from '../../../diagrams/rankedBars';
import { richText, toQuantity } from '../../../units/quantity';
import { isAtLeast } from '../../../units/rounding';
import type { Estimate } from '../../estimate';
import { createAreaStep } from '../../shared/packages';
import type { CatalogMaterial } from './catalog';
import type { CostPerRInputs } from './inputs';
import { planProduct } from './planProduct';

/** The result while nothing is priced: the depth at which each generic material reaches the target, thinnest first. */
export function compareDepths(materials: CatalogMaterial[], inputs: CostPerRInputs): Estimate<Ranking[]> {
  const target = toQuantity(inputs.targetR, 'r');
  const depths = materials
    .filter(({ isBranded }) => !isBranded)
    .flatMap(material => {
      const depthsIn = material.products.flatMap(product => planProduct(product, inputs)?.depthIn ?? []);
      return depthsIn.length > 0 ? [{ material, depth: toQuantity(Math.min(...depthsIn), 'depthIn') }] : [];
    })
    .sort((first, second) => first.depth.value - second.depth.value);
  return {
    kind: 'estimate',
    summary: { value: 'No prices yet', detail: 'Add a price to rank by cost' },
    synopsis: richText`${target} · ${toQuantity(inputs.area.areaSqFt, 'sqFt')} · no prices`,
    steps: [createAreaStep('Area', inputs.area), { label: 'Target R-value', value: target, formula: 'Your target' }],
    totals: [],
    lineItems: [],
    notices: [
      {
        tone: 'info',
        title: 'No material is priced',
        body: 'Type shelf prices under Prices to compare. Prices that you add in the other calculators appear here too.',
      },
    ],
    geometry: [
      {
        title: richText`Depth to reach ${target}, thinnest first`,
        bars: depths.map(({ material, depth }) => ({
          label: material.name,
          value: depth.value,
          valueText: isAtLeast(inputs.maxDepthIn ?? depth.value, depth.value) ? depth : richText`${depth}, too deep`,
          color: material.color,
        })),
      },
    ],
  };
}
