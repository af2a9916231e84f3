import type { FormCalculator } from '../calculators/calculator';
import type { CalculationContext } from '../calculators/context';
import type { Estimate } from '../calculators/estimate';
import type { Evaluation } from '../calculators/evaluateCalculator';
import type { FormValues } from '../forms/fields';
import { getItemProductKey, priceLineItem } from '../pricing/priceLineItems';
import type { PriceBookItem } from '../records/priceBookItem';
import type { SavedCalculation } from '../records/savedCalculation';

export interface CalculationToSave {
  id: string;
  label: string;
  now: Date;
  calculator: FormCalculator;
  values: FormValues;
  evaluation: Evaluation;
  estimate: Estimate;
  context: CalculationContext;
}

export function createSavedCalculation({
  id,
  label,
  now,
  calculator,
  values,
  evaluation,
  estimate,
  context,
}: CalculationToSave): SavedCalculation {
  const inputValues = listLeafValues(evaluation.inputs);
  return {
    id,
    calculatorKey: calculator.key,
    inputVersion: calculator.inputVersion,
    label,
    createdAt: now.toISOString(),
    values,
    hazardAnswers: evaluation.hazardAnswers,
    context: {
      materials: context.materials.filter(material => inputValues.includes(material.id)),
      zone: context.zone,
      codeEdition: context.codeEdition,
      today: context.today,
    },
    summary: estimate.summary,
    synopsis: estimate.synopsis,
    steps: estimate.steps,
    lineItems: estimate.lineItems.map(lineItem => ({
      ...lineItem,
      unitPriceDollars: priceLineItem(lineItem, context.prices).unitPriceDollars,
    })),
    notices: estimate.notices,
    installations: estimate.installations ?? [],
  };
}

/** Returns the context that reproduces a saved result: its own materials, zone, edition, date and prices over the current ones. */
export function restoreContext(calculation: SavedCalculation, current: CalculationContext): CalculationContext {
  const savedMaterials = calculation.context.materials;
  const packagePrices = new Map(current.prices.packagePrices);
  for (const { productKey, unitPriceDollars } of calculation.lineItems) {
    if (unitPriceDollars !== null) {
      packagePrices.set(productKey, unitPriceDollars);
    }
  }
  return {
    ...current,
    ...calculation.context,
    materials: [
      ...current.materials.map(material => savedMaterials.find(({ id }) => id === material.id) ?? material),
      ...savedMaterials.filter(saved => !current.materials.some(({ id }) => id === saved.id)),
    ],
    prices: { ...current.prices, items: restoreItems(calculation, current.prices.items), packagePrices },
  };
}

/** Rebuilds the deleted price book items that `lineItems` name, so that the saved inputs still select them. */
function restoreItems({ lineItems }: SavedCalculation, items: PriceBookItem[]): PriceBookItem[] {
  const keyPrefix = getItemProductKey('');
  const deletedItems = lineItems
    .filter(({ productKey }) => productKey.startsWith(keyPrefix))
    .map(({ productKey, name, unit, unitPriceDollars }) => ({
      id: productKey.slice(keyPrefix.length),
      name,
      unit,
      priceDollars: unitPriceDollars ?? 0,
      links: [],
    }))
    .filter(({ id }) => !items.some(item => item.id === id));
  return deletedItems.length === 0 ? items : [...items, ...deletedItems];
}

/** Includes the values inside list rows. */
function listLeafValues(value: unknown): unknown[] {
  return typeof value === 'object' && value !== null ? Object.values(value).flatMap(listLeafValues) : [value];
}
