import type { CalculationContext } from '../calculators/context';
import type { Installation } from '../calculators/estimate';
import type { FormState } from '../forms/describeFields';
import type { Field, FormValues, NumberField, ParsedInputs } from '../forms/fields';
import { parseForm } from '../forms/parseForm';
import type { Project } from '../records/project';
import type { InstallationEntries } from '../records/quoteOptions';
import { formatCount } from '../units/format';
import {
  createInstalledFoil,
  FOIL_PART,
  FOIL_PRODUCT,
  FOIL_RATING_FIELDS,
  installsFoil,
  type InstalledFoil,
} from './reflectiveInstallation';

/** One insulated part of the house, with the fields that 16 CFR 460.17 asks about it. */
export interface InstallationPart {
  /** Includes the product and R-value, so that label figures typed for one product never apply to another. */
  key: string;
  calculationLabel: string;
  /** The part of the house. */
  name: string;
  /** Absent for foil, which has no planned R-value or thickness. */
  installation?: Installation;
  fields: Field[];
}

/** One row of the printed record. */
export interface InstalledPart extends Omit<Installation, 'isFromLabel'> {
  calculationLabel: string;
}

export interface InstallationRecord {
  /** "yyyy-MM-dd". */
  installedOn: string;
  parts: InstalledPart[];
  foils: InstalledFoil[];
}

export interface ParsedInstallationForm {
  details: FormState;
  partForms: { part: InstallationPart; form: FormState }[];
  /** Null while a field has an issue or no part is installed. */
  record: InstallationRecord | null;
}

export const EMPTY_INSTALLATION_ENTRIES: InstallationEntries = { details: {}, parts: {} };

export const INSTALLATION_DETAIL_FIELDS: Field[] = [{ kind: 'date', key: 'installedOn', label: 'Date installed' }];

const NO_VALUES: FormValues = {};

export function listInstallationParts(calculations: Project['calculations']): InstallationPart[] {
  return calculations.flatMap((calculation): InstallationPart[] => {
    const { id, label, installations } = calculation;
    if (installsFoil(calculation)) {
      const fields = [...createProductFields(FOIL_PRODUCT), ...FOIL_RATING_FIELDS];
      return [{ key: `${id}/foil`, calculationLabel: label, name: FOIL_PART, fields }];
    }
    return installations.map((installation, index) => ({
      key: [id, index, installation.product, installation.rValue].join('/'),
      calculationLabel: label,
      name: installation.part,
      installation,
      fields: createPartFields(installation),
    }));
  });
}

export function parseInstallationForm(
  parts: InstallationPart[],
  entries: InstallationEntries,
  context: CalculationContext,
): ParsedInstallationForm {
  const details = {
    ...parseForm(INSTALLATION_DETAIL_FIELDS, entries.details, context),
    values: entries.details,
    context,
  };
  const partForms = parts.map(part => ({ part, form: parsePart(part, entries.parts[part.key] ?? NO_VALUES, context) }));
  const hasIssues = details.issues.length > 0 || partForms.some(({ form }) => form.issues.length > 0);
  const installedForms = partForms.filter(({ form }) => isInstalled(form.inputs));
  if (hasIssues || installedForms.length === 0) {
    return { details, partForms, record: null };
  }
  const record: InstallationRecord = { installedOn: details.inputs.installedOn as string, parts: [], foils: [] };
  for (const { part, form } of installedForms) {
    if (part.installation) {
      record.parts.push(createInstalledPart(part.calculationLabel, part.installation, form.inputs));
    } else {
      record.foils.push(createInstalledFoil(part.calculationLabel, form.inputs));
    }
  }
  return { details, partForms, record };
}

function isInstalled(inputs: ParsedInputs): boolean {
  return inputs.isInstalled === true;
}

function createProductFields(plannedProduct: string): Field[] {
  return [
    {
      kind: 'toggle',
      key: 'isInstalled',
      label: 'Installed',
      hint: 'Turn off to leave it off the record',
      defaultValue: true,
    },
    { kind: 'text', key: 'product', label: 'Brand and product', placeholder: plannedProduct, isVisible: isInstalled },
  ];
}

/** R and thickness have defaults only when they are a label's figures: the rule forbids R per inch × inches. */
function createPartFields(installation: Installation): Field[] {
  const { product, isFromLabel, bagCount, settledThicknessIn } = installation;
  const createLabelField = (key: 'rValue' | 'thicknessIn' | 'settledThicknessIn', label: string): NumberField => ({
    kind: 'number',
    key,
    label,
    unit: key === 'rValue' ? 'r' : 'depthIn',
    max: key === 'rValue' ? 200 : 60,
    defaultValue: isFromLabel ? installation[key] : undefined,
    layout: 'row',
    isVisible: isInstalled,
  });
  const fields: Field[] = [
    ...createProductFields(product),
    createLabelField('rValue', 'R-value'),
    createLabelField('thicknessIn', settledThicknessIn === undefined ? 'Thickness' : 'Installed thickness'),
  ];
  if (settledThicknessIn !== undefined) {
    fields.push(createLabelField('settledThicknessIn', 'Settled thickness'));
  }
  if (bagCount !== undefined) {
    fields.push({
      kind: 'number',
      key: 'bagCount',
      label: 'Bags used',
      hint: `Calculated: ${formatCount(bagCount, 'bag')}`,
      unit: 'number',
      defaultValue: bagCount,
      layout: 'row',
      isVisible: isInstalled,
    });
  }
  return fields;
}

function parsePart({ fields }: InstallationPart, values: FormValues, context: CalculationContext): FormState {
  const { inputs, issues } = parseForm(fields, values, context);
  const { thicknessIn = Infinity, settledThicknessIn = 0 } = inputs as Partial<Installation>;
  if (settledThicknessIn > thicknessIn) {
    const message = 'It cannot be more than the installed thickness';
    issues.push({ path: 'settledThicknessIn', label: 'Settled thickness', message, isEmpty: false });
  }
  return { values, inputs, issues, context };
}

function createInstalledPart(
  calculationLabel: string,
  installation: Installation,
  inputs: ParsedInputs,
): InstalledPart {
  const { product, rValue, thicknessIn, settledThicknessIn, bagCount } = inputs as unknown as Installation;
  return {
    calculationLabel,
    part: installation.part,
    product: product || installation.product,
    areaSqFt: installation.areaSqFt,
    rValue,
    thicknessIn,
    settledThicknessIn,
    bagCount,
  };
}
