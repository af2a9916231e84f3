import type { CalculationContext } from '../calculators/context';
import type { ChartRow, LooseFillMaterial } from '../data/looseFillMaterials';
import type { Field, FieldIssue, FormValues } from '../forms/fields';
import { parseForm, type ParsedForm } from '../forms/parseForm';
import { parseNumberField } from '../forms/parseNumberField';
import { MAX_NAME_LENGTH } from '../limits';
import { listChartIssues } from './chartChecks';
import {
  COVERAGE_FIELDS,
  getCoverageKey,
  getGenericMaterial,
  type ChartRowInputs,
  type CoverageKey,
  type MaterialInputs,
} from './materialFields';

const COPY_SUFFIX = ' copy';

export interface ParsedMaterialForm extends ParsedForm {
  /** Undefined while the form has issues. */
  material?: LooseFillMaterial;
}

export function createMaterialValues({
  name,
  fiber,
  bagWeightLb,
  rPerInch,
  settlingPct,
  chart,
}: LooseFillMaterial): FormValues {
  return {
    name,
    fiber,
    bagWeightLb,
    rPerInch,
    settlingPct,
    hasDepths: chart.some(row => row.installedDepthIn !== undefined),
    chart: chart.map(({ installedDepthIn = null, settledDepthIn = null, ...row }) => ({
      ...row,
      installedDepthIn,
      settledDepthIn,
    })),
  };
}

export function createCopyValues(material: LooseFillMaterial): FormValues {
  const name = material.name.slice(0, MAX_NAME_LENGTH - COPY_SUFFIX.length) + COPY_SUFFIX;
  return createMaterialValues({ ...material, name });
}

/** Switches the coverage column, and converts each row. Each form of coverage is 1,000 ÷ the other. */
export function switchCoverageKey(values: FormValues, coverageKey: CoverageKey): FormValues {
  const previousKey = getCoverageKey(values);
  if (coverageKey === previousKey || !Array.isArray(values.chart)) {
    return { ...values, coverageKey };
  }
  const chart = values.chart.map(row => {
    const parsed = parseNumberField(COVERAGE_FIELDS[previousKey], row[previousKey]);
    return { ...row, [coverageKey]: parsed.ok ? 1000 / (parsed.value as number) : null };
  });
  return { ...values, coverageKey, chart };
}

/** Parses the editor's values into the user material `id`, with its chart sorted by R. */
export function parseMaterialForm(
  id: string,
  fields: Field[],
  values: FormValues,
  context: CalculationContext,
): ParsedMaterialForm {
  const { inputs, issues: fieldIssues } = parseForm(fields, values, context);
  const { name, chart: rowInputs } = inputs as Partial<MaterialInputs>;
  const chart = rowInputs?.map(createChartRow) ?? [];
  const otherMaterials = context.materials.filter(material => material.id !== id);
  const issues = [
    ...listNameIssues(name, otherMaterials),
    ...fieldIssues,
    ...listChartIssues(chart, COVERAGE_FIELDS[getCoverageKey(values)]),
  ];
  if (issues.length > 0) {
    return { inputs, issues };
  }
  const { fiber, bagWeightLb, rPerInch, settlingPct } = inputs as unknown as MaterialInputs;
  const generic = getGenericMaterial(fiber);
  const material: LooseFillMaterial = {
    id,
    name: name as string,
    fiber,
    source: 'user',
    bagWeightLb,
    rPerInch: rPerInch ?? generic.rPerInch,
    settlingPct: settlingPct ?? generic.settlingPct,
    chart: chart.sort((first, second) => first.rValue - second.rValue),
  };
  return { inputs, issues, material };
}

function listNameIssues(name: string | undefined, otherMaterials: LooseFillMaterial[]): FieldIssue[] {
  const field = { path: 'name', label: 'Name' };
  if (name === '') {
    return [{ ...field, message: 'Type a name', isEmpty: true }];
  }
  const isTaken = otherMaterials.some(material => material.name.toLowerCase() === name?.toLowerCase());
  return isTaken ? [{ ...field, message: 'Another material has this name', isEmpty: false }] : [];
}

function createChartRow({ rValue, sqFtPerBag, bagsPerThousandSqFt, ...depths }: ChartRowInputs): ChartRow {
  return { rValue, sqFtPerBag: sqFtPerBag ?? 1000 / (bagsPerThousandSqFt as number), ...depths };
}
