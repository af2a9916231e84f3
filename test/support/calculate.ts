import type { FormCalculator } from '../../src/utils/calculators/calculator';
import type { CalculationContext } from '../../src/utils/calculators/context';
import type { Estimate } from '../../src/utils/calculators/estimate';
import { evaluateCalculator } from '../../src/utils/calculators/evaluateCalculator';
import { BUNDLED_MATERIALS } from '../../src/utils/data/looseFillMaterials';
import type { FormValues } from '../../src/utils/forms/fields';
import { createPriceIndex } from '../../src/utils/pricing/priceLineItems';
import { formatText } from '../../src/utils/units/format';
import type { RichText } from '../../src/utils/units/quantity';

export function createContext(changes: Partial<CalculationContext> = {}): CalculationContext {
  return {
    materials: BUNDLED_MATERIALS,
    prices: createPriceIndex([]),
    zone: null,
    codeEdition: 2021,
    today: '2027-01-10',
    ...changes,
  };
}

export function formatUs(text: RichText = '') {
  return formatText(text, 'us');
}

/** Runs a calculator through its form, and throws unless it gives an estimate. */
export function calculateEstimate(
  calculator: FormCalculator,
  values: FormValues,
  context?: Partial<CalculationContext>,
): Estimate {
  const { result } = evaluateCalculator(calculator, values, createContext(context));
  if (result.kind !== 'estimate') {
    throw new Error(`Expected an estimate from ${calculator.key}, received ${JSON.stringify(result)}`);
  }
  return result;
}

/** Runs a calculator through its form, and throws unless a field has an issue. */
export function calculateIssue(calculator: FormCalculator, values: FormValues, context?: Partial<CalculationContext>) {
  const { result } = evaluateCalculator(calculator, values, createContext(context));
  if (result.kind !== 'incomplete') {
    throw new Error(`Expected an issue from ${calculator.key}, received kind=${result.kind}`);
  }
  return { path: result.issue.path, message: formatUs(result.issue.message), fix: result.fix };
}

/** Returns each step's formatted value by its label. */
export function getStepValues(estimate: Estimate) {
  return Object.fromEntries(estimate.steps.map(({ label, value }) => [formatUs(label), formatUs(value)]));
}

/** Returns each line item's quantity by its product key. */
export function getQuantities(estimate: Estimate) {
  return Object.fromEntries(estimate.lineItems.map(({ productKey, quantity }) => [productKey, quantity]));
}

export function getNoticeTitles(estimate: Estimate) {
  return estimate.notices.map(({ title }) => formatUs(title));
}
