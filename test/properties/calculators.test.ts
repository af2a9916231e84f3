import fc from 'fast-check';
import type { FormCalculator } from '../../src/utils/calculators/calculator';
import type { Estimate } from '../../src/utils/calculators/estimate';
import { evaluateCalculator } from '../../src/utils/calculators/evaluateCalculator';
import { CALCULATORS } from '../../src/utils/calculators/registry';
import { CLIMATE_ZONES } from '../../src/utils/data/climateZones';
import { createSavedCalculation } from '../../src/utils/projects/savedCalculations';
import { savedCalculationSchema } from '../../src/utils/records/savedCalculation';
import { formatText } from '../../src/utils/units/format';
import { CALCULATOR_CASES } from '../cases';
import { calculateEstimate, createContext } from '../support/calculate';
import { generateValues } from './generateValues';

const RUN_OPTIONS = { seed: 20270110, numRuns: 150, endOnFailure: true };
const FORM_CALCULATORS = CALCULATORS.filter(calculator => calculator.kind === 'form');

/** Calls `check` with the estimate for each random set of inputs that gives one. */
function checkRandomEstimates(calculator: FormCalculator, check: (estimate: Estimate, saved: object) => void) {
  let estimateCount = 0;
  const property = fc.property(fc.gen(), fc.constantFrom(null, ...CLIMATE_ZONES), (generate, zone) => {
    const context = createContext({ zone });
    const values = generateValues(
      generate,
      calculator.fields,
      CALCULATOR_CASES[calculator.key].createValues(1),
      context,
    );
    const evaluation = evaluateCalculator(calculator, values, context);
    const estimate = evaluation.result;
    if (estimate.kind === 'estimate') {
      estimateCount += 1;
      try {
        check(
          estimate,
          createSavedCalculation({
            id: 'id',
            label: 'label',
            now: new Date(0),
            calculator,
            values,
            evaluation,
            estimate,
            context,
          }),
        );
      } catch (cause) {
        throw new Error(`Failed for zone=${zone} and values=${JSON.stringify(values)}`, { cause });
      }
    }
  });
  fc.assert(property, RUN_OPTIONS);
  expect(estimateCount).toBeGreaterThan(10);
}

function serializeWithNonFinite(value: unknown) {
  return JSON.stringify(value, (_key, item) => (typeof item === 'number' ? String(item) : item));
}

describe.each(FORM_CALCULATORS)('$key', calculator => {
  test('results and diagrams contain only finite numbers', () => {
    checkRandomEstimates(calculator, estimate => {
      const diagrams = [
        calculator.drawDiagram(estimate.geometry, 'us'),
        calculator.drawDiagram(estimate.geometry, 'metric'),
      ];
      expect(serializeWithNonFinite([estimate, diagrams])).not.toMatch(/NaN|Infinity|undefined|\[object/);
    });
  });

  test('diagram boxes have no negative size', () => {
    checkRandomEstimates(calculator, estimate => {
      const boxes = calculator.drawDiagram(estimate.geometry, 'us').shapes.filter(shape => shape.kind === 'rect');
      expect(boxes.filter(({ width, height }) => width < 0 || height < 0)).toEqual([]);
    });
  });

  // Material cost takes its quantities from the user, who may buy 2.5 of something.
  if (calculator.key !== 'material-cost') {
    test('line items are whole packages', () => {
      checkRandomEstimates(calculator, ({ lineItems }) => {
        expect(lineItems.filter(({ quantity }) => !Number.isInteger(quantity))).toEqual([]);
      });
    });
  }

  test('each product appears on one line', () => {
    checkRandomEstimates(calculator, ({ lineItems }) => {
      expect(new Set(lineItems.map(({ productKey }) => productKey)).size).toBe(lineItems.length);
    });
  });

  test('a result passes the storage schema', () => {
    checkRandomEstimates(calculator, (_estimate, saved) => {
      expect(savedCalculationSchema.safeParse(saved).error).toBeUndefined();
    });
  });

  test('the chain has no US units in metric mode', () => {
    checkRandomEstimates(calculator, ({ steps }) => {
      const chainText = steps
        .map(({ value, formula }) => `${formatText(value, 'metric')} ${formatText(formula, 'metric')}`)
        .join('\n');
      expect(chainText).not.toMatch(/sq ft|cu ft|sq in|°F|BTU\/h/);
    });
  });

  test('a larger job never takes fewer packages', () => {
    // Foam kits come in several sizes, so they count by the board feet in their product key.
    const countPackages = (scale: number) =>
      calculateEstimate(calculator, CALCULATOR_CASES[calculator.key].createValues(scale)).lineItems.reduce(
        (sum, { productKey, quantity }) =>
          sum + quantity * (productKey.startsWith('spray-foam/') ? Number(productKey.split('/').at(-1)) : 1),
        0,
      );
    const scaleArbitrary = fc.integer({ min: 50, max: 1000 }).map(percent => percent / 100);
    const property = fc.property(scaleArbitrary, scaleArbitrary, (scale, increase) => {
      expect(countPackages(scale + increase)).toBeGreaterThanOrEqual(countPackages(scale));
    });
    fc.assert(property, RUN_OPTIONS);
  });

  test('every extreme case gives an estimate', () => {
    const kinds = Object.values(CALCULATOR_CASES[calculator.key].extremes).map(
      values => evaluateCalculator(calculator, values, createContext()).result.kind,
    );
    expect(new Set(kinds)).toEqual(new Set(['estimate']));
  });
});
