import type { CalculationContext } from '../calculators/context';
import type { ComparisonTable, Figure } from '../calculators/estimate';
import { evaluateCalculator } from '../calculators/evaluateCalculator';
import { findCalculator } from '../calculators/registry';
import type { Diagram } from '../diagrams/shapes';
import { describeFields } from '../forms/describeFields';
import { restoreContext } from '../projects/savedCalculations';
import type { SavedCalculation } from '../records/savedCalculation';
import { formatText } from '../units/format';
import type { UnitSystem } from '../units/units';
import { listAssumptions } from './listAssumptions';
import { isWork } from './scopeOfWork';

/** The analyses of a complete audit, in the report's order. */
const AUDIT_ANALYSIS_KEYS = ['existing-r', 'heat-loss', 'savings-payback'];

/** What a saved calculation does not store. */
export interface RecomputedDetails {
  diagram: Diagram;
  totals: Figure[];
  tables: ComparisonTable[];
  assumptions: Figure[];
}

export function listAuditAnalyses(calculations: SavedCalculation[]): SavedCalculation[] {
  return AUDIT_ANALYSIS_KEYS.flatMap(key => calculations.filter(({ calculatorKey }) => calculatorKey === key));
}

export function listMissingAnalysisKeys(calculations: SavedCalculation[]): string[] {
  return AUDIT_ANALYSIS_KEYS.filter(key => !calculations.some(({ calculatorKey }) => calculatorKey === key));
}

/** Excludes the Costs & Business calculators, whose chains show the contractor's costs. */
export function listRecommendedWork(calculations: SavedCalculation[]): SavedCalculation[] {
  return calculations.filter(calculation => {
    const category = findCalculator(calculation.calculatorKey)?.category;
    return isWork(calculation) && (category === 'envelope' || category === 'materials');
  });
}

/** Returns null when this release does not reproduce the saved answer, so that no diagram contradicts its chain. */
export function recomputeDetails(
  calculation: SavedCalculation,
  currentContext: CalculationContext,
  unitSystem: UnitSystem,
): RecomputedDetails | null {
  const calculator = findCalculator(calculation.calculatorKey);
  if (calculator?.kind !== 'form' || calculator.inputVersion !== calculation.inputVersion) {
    return null;
  }
  const { values, hazardAnswers, summary } = calculation;
  const context = restoreContext(calculation, currentContext);
  const { inputs, issues, result } = evaluateCalculator(calculator, values, context, hazardAnswers);
  if (result.kind !== 'estimate' || formatText(result.summary.value, 'us') !== formatText(summary.value, 'us')) {
    return null;
  }
  return {
    diagram: calculator.drawDiagram(result.geometry, unitSystem),
    totals: result.totals,
    tables: result.tables ?? [],
    assumptions: listAssumptions(describeFields(calculator.fields, { values, inputs, issues, context }), unitSystem),
  };
}
