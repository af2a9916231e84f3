import { getRealWeightRange, isRealisticWeight } from '../calculators/shared/looseFill';
import type { ChartRow, LooseFillMaterial } from '../data/looseFillMaterials';
import type { FieldIssue, NumberField } from '../forms/fields';
import { richText, toQuantity, type RichText } from '../units/quantity';
import { isAtLeast } from '../units/rounding';

/** Returns the contradictions within `chart`, whose rows are in the form's order. */
export function listChartIssues(chart: ChartRow[], coverageField: NumberField): FieldIssue[] {
  return chart.flatMap((row, rowIndex) => {
    const issues: FieldIssue[] = [];
    const report = (key: string, label: string, message: RichText): void => {
      issues.push({ path: `chart.${rowIndex}.${key}`, label, message, isEmpty: false });
    };

    const firstIndex = chart.findIndex(({ rValue }) => rValue === row.rValue);
    if (firstIndex < rowIndex) {
      report('rValue', 'R-value', `Row ${firstIndex + 1} already has this R-value`);
    }

    const lowerRow = findNextLowerRow(chart, row.rValue);
    if (lowerRow && !isAtLeast(lowerRow.sqFtPerBag, row.sqFtPerBag)) {
      const rule = coverageField.key === 'sqFtPerBag' ? 'A bag must cover less' : 'It must take more bags';
      report(
        coverageField.key,
        coverageField.label,
        richText`${rule} here than at ${toQuantity(lowerRow.rValue, 'r')}`,
      );
    }

    const { installedDepthIn, settledDepthIn } = row;
    if (installedDepthIn === undefined) {
      if (settledDepthIn !== undefined) {
        report('installedDepthIn', 'Installed depth', 'Type the installed depth too');
      }
    } else if (!isAtLeast(installedDepthIn, settledDepthIn ?? 0)) {
      report('settledDepthIn', 'Settled depth', 'It cannot be deeper than the installed depth');
    } else if (lowerRow && !isAtLeast(installedDepthIn, lowerRow.installedDepthIn ?? 0)) {
      report(
        'installedDepthIn',
        'Installed depth',
        richText`It must be deeper here than at ${toQuantity(lowerRow.rValue, 'r')}`,
      );
    }
    return issues;
  });
}

function findNextLowerRow(chart: ChartRow[], rValue: number): ChartRow | undefined {
  return chart.filter(row => row.rValue < rValue).sort((first, second) => second.rValue - first.rValue)[0];
}

/** Describes the first row whose weight is outside the range of real products, or returns undefined. */
export function getWeightWarning({ fiber, bagWeightLb, chart }: LooseFillMaterial): RichText | undefined {
  const row = chart.find(({ rValue, sqFtPerBag }) => !isRealisticWeight(fiber, rValue, bagWeightLb / sqFtPerBag));
  if (!row) {
    return undefined;
  }
  const { minLbPerSqFt, maxLbPerSqFt } = getRealWeightRange(fiber, row.rValue);
  const toWeight = (lbPerSqFt: number): RichText => toQuantity(lbPerSqFt, 'lbPerSqFt');
  return richText`The ${toQuantity(row.rValue, 'r')} row comes to ${toWeight(bagWeightLb / row.sqFtPerBag)}. Real products need ${toWeight(minLbPerSqFt)} to ${toWeight(maxLbPerSqFt)}. Check the fiber, bag weight and coverage against your bag.`;
}
