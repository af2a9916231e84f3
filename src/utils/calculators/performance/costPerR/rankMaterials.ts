import { getLineTotalCents, getPackagePrice } from '../../../pricing/priceLineItems';
import { richText, toQuantity, type RichText } from '../../../units/quantity';
import { isAtLeast } from '../../../units/rounding';
import type { CalculationContext } from '../../context';
import { getCatalog, type CatalogMaterial, type Product } from './catalog';
import type { CostPerRInputs } from './inputs';
import { planProduct, type ProductPlan } from './planProduct';

export interface PricedPlan extends ProductPlan {
  material: CatalogMaterial;
  product: Product;
  priceDollars: number;
  isPriceTyped: boolean;
  costCents: number;
  dollarsPerSqFtPerR: number;
}

export interface MaterialComparison {
  /** The cheapest product of each material that reaches the target within the depth limit, cheapest first. */
  plans: PricedPlan[];
  ruledOut: { material: CatalogMaterial; reason: RichText }[];
  unpriced: CatalogMaterial[];
}

export function rankMaterials(inputs: CostPerRInputs, context: CalculationContext): MaterialComparison {
  const comparison: MaterialComparison = { plans: [], ruledOut: [], unpriced: [] };
  // Reversed, so that the first row of a product wins.
  const typedRows = new Map([...inputs.priceRows].reverse().map(row => [row.productKey, row]));
  for (const material of getCatalog(context.materials)) {
    let hasPrice = false;
    const plans: PricedPlan[] = [];
    for (const stockProduct of material.products) {
      const row = typedRows.get(stockProduct.productKey);
      const product = row?.packageAreaSqFt ? { ...stockProduct, packageAreaSqFt: row.packageAreaSqFt } : stockProduct;
      const priceDollars = row?.priceDollars ?? getPackagePrice(product, context.prices);
      if (priceDollars === null) {
        continue;
      }
      hasPrice = true;
      const plan = planProduct(product, inputs);
      if (plan) {
        plans.push({
          ...plan,
          material,
          product,
          priceDollars,
          isPriceTyped: row?.priceDollars !== undefined,
          costCents: getLineTotalCents(plan.packageCount, priceDollars),
          dollarsPerSqFtPerR: priceDollars / (plan.coverageSqFt * plan.coverageR),
        });
      }
    }
    const cheapestPlan = plans
      .filter(({ depthIn }) => isAtLeast(inputs.maxDepthIn ?? depthIn, depthIn))
      .sort(compareCosts)[0];
    if (cheapestPlan) {
      comparison.plans.push(cheapestPlan);
    } else if (hasPrice) {
      comparison.ruledOut.push({ material, reason: describeMisfit(plans) });
    } else {
      comparison.unpriced.push(material);
    }
  }
  comparison.plans.sort(compareCosts);
  return comparison;
}

function compareCosts(first: PricedPlan, second: PricedPlan): number {
  return first.costCents - second.costCents;
}

function describeMisfit(plans: ProductPlan[]): RichText {
  return plans.length === 0
    ? 'its chart ends below the target'
    : richText`needs ${toQuantity(Math.min(...plans.map(({ depthIn }) => depthIn)), 'depthIn')}`;
}
