import { EXISTING_INSULATION } from '../../data/existingInsulation';
import { drawDumpsterFill, type DumpsterGeometry } from '../../diagrams/dumpsterFill';
import { createAreaValue, type Area } from '../../forms/area';
import type { FieldGroup } from '../../forms/fields';
import { joinRichText, richText, toQuantity } from '../../units/quantity';
import { isAtLeast, roundToDecimals, roundUp } from '../../units/rounding';
import { defineCalculator } from '../calculator';
import { createInputError, type Estimate, type InputError, type Notice, type Step } from '../estimate';
import { createExistingInsulationFields, type ExistingInsulationInputs } from '../shared/commonFields';
import { measureExistingLayer } from '../shared/existingLayer';
import { createAreaStep } from '../shared/packages';

interface RemovalInputs extends ExistingInsulationInputs {
  area: Area;
  method: keyof typeof METHODS;
  densityLbPerCuFt?: number;
  bagVolumeCuFt?: number;
  rateSqFtPerHour?: number;
  /** A job up to this volume gets no dumpster. */
  selfHaulCuYd: number;
}

/** Trade rules of thumb, not verified. A vacuum bag is 75 cu ft filled to 75%; a contractor bag is 42 gal. */
const METHODS = {
  vacuum: { bagVolumeCuFt: 56, rateSqFtPerHour: 150, productKey: 'vacuum-bag', bagName: 'Insulation vacuum bag' },
  hand: { bagVolumeCuFt: 4, rateSqFtPerHour: 75, productKey: 'contractor-bag', bagName: 'Contractor bag, 42 gal' },
};
const SMALL_DUMPSTER_CU_YD = 10;
const LARGE_DUMPSTER_CU_YD = 40;
const CU_FT_PER_CU_YD = 27;

const PROTECTION_NOTICE: Notice = {
  tone: 'warning',
  title: 'Wear a respirator, and stay on the joists',
  body: 'Old insulation holds dust, droppings and hidden wiring. Use an N95 or better, eye protection and gloves, and stop if you find pebbles or cloth-covered wire.',
};

const [typeField, depthsField] = createExistingInsulationFields<RemovalInputs>();

const GROUPS: FieldGroup<RemovalInputs>[] = [
  { fields: [{ kind: 'area', key: 'area', label: 'Area to clear' }] },
  {
    fields: [
      {
        ...typeField,
        defaultValue: 'loose-fiberglass',
        options: typeField.options?.filter(({ value }) => value !== 'none'),
      },
      depthsField,
      {
        kind: 'choice',
        key: 'method',
        label: 'Method',
        defaultValue: 'vacuum',
        options: [
          { value: 'vacuum', label: 'Vacuum' },
          { value: 'hand', label: 'By hand' },
        ],
      },
    ],
  },
  {
    isAdvanced: true,
    fields: [
      {
        kind: 'number',
        key: 'densityLbPerCuFt',
        label: 'Density',
        unit: 'lbPerCuFt',
        layout: 'row',
        isOptional: true,
        max: 20,
        resetsOn: ['existingType'],
        getGuidance: ({ existingType }) => ({
          prefill:
            existingType && existingType !== 'none' ? EXISTING_INSULATION[existingType].densityLbPerCuFt : undefined,
        }),
      },
      {
        kind: 'number',
        key: 'bagVolumeCuFt',
        label: 'One bag holds',
        unit: 'cuFt',
        layout: 'row',
        isOptional: true,
        min: 1,
        max: 200,
        resetsOn: ['method'],
        getGuidance: ({ method = 'vacuum' }) => ({ prefill: METHODS[method].bagVolumeCuFt }),
      },
      {
        kind: 'number',
        key: 'rateSqFtPerHour',
        label: 'Crew clears',
        hint: 'Use your own rate',
        unit: 'sqFtPerHour',
        layout: 'row',
        isOptional: true,
        min: 5,
        max: 2000,
        resetsOn: ['method'],
        getGuidance: ({ method = 'vacuum' }) => ({ prefill: METHODS[method].rateSqFtPerHour }),
      },
      {
        kind: 'number',
        key: 'selfHaulCuYd',
        label: 'Your truck hauls',
        hint: 'A larger job gets a dumpster',
        unit: 'cuYd',
        layout: 'row',
        defaultValue: 3,
        min: 0,
        max: 1000,
      },
    ],
  },
];

/** Volume, weight, bags, dumpsters and crew hours to take out old insulation. */
function calculateRemoval(inputs: RemovalInputs): Estimate<DumpsterGeometry> | InputError {
  const layer = measureExistingLayer(inputs);
  if (!layer) {
    return createInputError('existingDepths.0.depthIn', 'Type a depth greater than 0, or there is nothing to remove');
  }
  const method = METHODS[inputs.method];
  const area = toQuantity(inputs.area.areaSqFt, 'sqFt');
  const density = toQuantity(inputs.densityLbPerCuFt ?? layer.insulation.densityLbPerCuFt, 'lbPerCuFt');
  const bagVolume = toQuantity(inputs.bagVolumeCuFt ?? method.bagVolumeCuFt, 'cuFt');
  const rate = toQuantity(inputs.rateSqFtPerHour ?? method.rateSqFtPerHour, 'sqFtPerHour');

  const depth = toQuantity(layer.depthIn, 'in');
  // Rounded as the chain shows it, so that the later steps can be checked by hand.
  const volume = toQuantity(roundUp((area.value * depth.value) / 12, 0.1), 'cuFt');
  const haulVolume = toQuantity(volume.value / CU_FT_PER_CU_YD, 'cuYd');
  const weight = toQuantity(roundToDecimals(volume.value * density.value, 1), 'lb');
  const bags = toQuantity(roundUp(volume.value / bagVolume.value), 'bag');
  const hours = toQuantity(roundUp(area.value / rate.value, 0.5), 'hour');
  const { sizeCuYd, loadCount, step: dumpsterStep } = planDumpsters(volume.value, inputs.selfHaulCuYd);
  const readings = inputs.existingDepths.map(({ depthIn }) => toQuantity(depthIn, 'in'));
  const depthStep: Step = {
    label: 'Average depth',
    value: depth,
    formula: richText`(${joinRichText(readings, ' + ')}) ÷ ${readings.length}`,
  };
  const battNotice: Notice = {
    tone: 'info',
    title: 'Batts do not vacuum well',
    body: 'Most crews roll and bag them by hand.',
  };
  return {
    kind: 'estimate',
    summary: { value: haulVolume, caption: 'to haul', detail: richText`${bags} · about ${hours}` },
    synopsis: richText`${area} · ${haulVolume} · ${bags}`,
    steps: [
      createAreaStep('Area', inputs.area),
      ...(readings.length > 1 ? [depthStep] : []),
      {
        label: 'Volume',
        value: volume,
        formula: richText`${area} × ${depth} deep${toQuantity(12, 'depthDivisor')}, rounded up`,
      },
      { label: 'Weight', value: weight, formula: richText`${volume} × ${density}` },
      { label: 'Bags', value: bags, formula: richText`${volume} ÷ ${bagVolume} per bag, rounded up` },
      { label: 'Crew time', value: hours, formula: richText`${area} ÷ ${rate}, up to the half hour` },
      dumpsterStep,
    ],
    totals: [],
    lineItems: [
      { productKey: method.productKey, name: method.bagName, quantity: bags.value, unit: 'bag' },
      {
        productKey: `dumpster/${sizeCuYd}`,
        name: `Dumpster, ${sizeCuYd} yards`,
        quantity: loadCount,
        unit: 'each',
      },
    ],
    notices:
      inputs.existingType === 'fiberglass-batts' && inputs.method === 'vacuum'
        ? [battNotice, PROTECTION_NOTICE]
        : [PROTECTION_NOTICE],
    nextSteps: [
      {
        label: 'Price the labor',
        detail: hours,
        calculatorKey: 'labor',
        values: { basis: 'hour', hours: hours.value },
      },
      {
        label: 'Blow new insulation',
        detail: area,
        calculatorKey: 'attic-blown-in',
        values: { area: createAreaValue(area.value) },
      },
    ],
    geometry: { sizeCuYd, loadCount, haulCuYd: haulVolume.value, color: layer.insulation.color },
  };
}

/** Splits the volume into equal loads of the smallest dumpster that holds one. `loadCount` is 0 for the user's truck. */
function planDumpsters(volumeCuFt: number, selfHaulCuYd: number): { sizeCuYd: number; loadCount: number; step: Step } {
  const haulCuYd = volumeCuFt / CU_FT_PER_CU_YD;
  if (isAtLeast(selfHaulCuYd, haulCuYd)) {
    const formula = richText`${toQuantity(haulCuYd, 'cuYd')} fits your truck’s ${toQuantity(selfHaulCuYd, 'cuYd')}`;
    return { sizeCuYd: selfHaulCuYd, loadCount: 0, step: { label: 'Dumpster', value: 'None', formula } };
  }
  const loadCount = roundUp(haulCuYd / LARGE_DUMPSTER_CU_YD);
  const sizeCuYd = roundUp(haulCuYd / loadCount, SMALL_DUMPSTER_CU_YD);
  const loads = loadCount > 1 ? ` ÷ ${loadCount} loads` : '';
  return {
    sizeCuYd,
    loadCount,
    step: {
      label: 'Dumpster',
      value: `${loadCount > 1 ? `${loadCount} × ` : ''}${sizeCuYd}-yard`,
      formula: richText`${toQuantity(volumeCuFt, 'cuFt')} ÷ ${toQuantity(CU_FT_PER_CU_YD, 'cuFt')} per yard${loads} = ${toQuantity(roundToDecimals(haulCuYd / loadCount, 2), 'number')} yards, up to the next ${SMALL_DUMPSTER_CU_YD}`,
    },
  };
}

export const removal = defineCalculator({
  key: 'removal',
  category: 'business',
  title: 'Removal',
  description: 'Bags, dumpster and hours to clear it',
  icon: 'trash',
  keywords: ['tear out', 'vacuum', 'old insulation', 'disposal', 'attic'],
  inputVersion: 1,
  groups: GROUPS,
  asksHazards: true,
  getImpliedHazards: inputs => (inputs.existingType === 'vermiculite' ? ['vermiculite'] : []),
  calculate: calculateRemoval,
  drawDiagram: drawDumpsterFill,
});
