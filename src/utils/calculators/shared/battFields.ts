import { BATT_MATERIAL_NAMES, BATT_MATERIALS, type Batt, type BattFacing } from '../../data/batts';
import { FIBER_COLORS } from '../../data/looseFillMaterials';
import type { ChoiceField, ChoiceOption, FieldGuidance, NumberField } from '../../forms/fields';
import { richText, toQuantity } from '../../units/quantity';
import { AUTOMATIC_BATT, listStockBatts, selectBatt, type BattInputs, type CavityKind } from './battChoice';
import { fitBatt, getBattPackage } from './battFit';
import { getFramingMember, type FramingInputs } from './framingFields';

const BATT_MATERIAL_OPTIONS: ChoiceOption[] = BATT_MATERIALS.map(value => ({
  value,
  label: BATT_MATERIAL_NAMES[value],
  color: FIBER_COLORS[value],
}));

export function createBattMaterialField<Inputs>(): ChoiceField<Inputs> {
  return {
    kind: 'choice',
    key: 'material',
    label: 'Material',
    defaultValue: 'fiberglass',
    options: BATT_MATERIAL_OPTIONS,
  };
}

/** Only fiberglass comes faced. */
export function createFacingField<Inputs extends { material: string }>(defaultValue: BattFacing): ChoiceField<Inputs> {
  return {
    kind: 'choice',
    key: 'facing',
    label: 'Facing',
    defaultValue,
    options: [
      { value: 'kraft', label: 'Kraft faced' },
      { value: 'unfaced', label: 'Unfaced' },
    ],
    isVisible: inputs => inputs.material === 'fiberglass',
  };
}

export function hasFacedBatts({ material, facing }: { material?: string; facing?: BattFacing }): boolean {
  return material === 'fiberglass' && facing === 'kraft';
}

/** Declare it after the framing and the material. */
export function createBattField<Inputs extends BattInputs>(): ChoiceField<Inputs> {
  return {
    kind: 'choice',
    key: 'battId',
    label: 'Batt',
    defaultValue: AUTOMATIC_BATT,
    resetsOn: ['material'],
    chipCount: 0,
    getOptions: getBattOptions,
  };
}

function getBattOptions({ material = 'fiberglass', ...framing }: Partial<BattInputs>): ChoiceOption[] {
  const depthIn: number | undefined = getFramingMember(framing as FramingInputs).depthIn;
  const options = listStockBatts(material, 'kraft').map((batt): ChoiceOption => {
    const fit = fitBatt(batt, depthIn ?? batt.thicknessIn);
    const compressionNote = fit?.isCompressed ? richText`${toQuantity(fit.rValue, 'r')} when compressed` : undefined;
    return {
      value: batt.id,
      label: richText`${toQuantity(batt.rValue, 'r')} · ${toQuantity(batt.thicknessIn, 'fractionIn')}`,
      description: fit ? compressionNote : 'Too thick for this framing',
    };
  });
  return [{ value: AUTOMATIC_BATT, label: 'Best for my target' }, ...options];
}

export function createPackageAreaField<Inputs>(key: string, label: string, resetsOn: string[]): NumberField<Inputs> {
  return {
    kind: 'number',
    key,
    label,
    hint: 'Or type your package’s',
    unit: 'sqFt',
    layout: 'row',
    isOptional: true,
    min: 5,
    max: 1000,
    resetsOn,
  };
}

export function getPackageGuidance(batt: Batt | undefined, spacingIn: number): FieldGuidance {
  return batt ? { prefill: getBattPackage(batt, spacingIn).areaSqFt } : { hint: 'This job has no such layer' };
}

/** Prefilled from the selected batt, and reset by whatever selects it. */
export function createBattCoverageField<Inputs extends BattInputs>(cavityKind: CavityKind): NumberField<Inputs> {
  const selectionKeys = ['framingSize', 'measuredDepthIn', 'spacingIn', 'targetR', 'material', 'facing', 'battId'];
  return {
    ...createPackageAreaField<Inputs>('packageAreaSqFt', 'Area per bag', selectionKeys),
    getGuidance: ({ spacingIn, targetR, framingSize, measuredDepthIn, ...batt }) => {
      if (spacingIn === undefined || targetR === undefined || (framingSize === 'measured' && !measuredDepthIn)) {
        return {};
      }
      const selected = selectBatt(
        { ...batt, spacingIn, targetR, framingSize, measuredDepthIn } as BattInputs,
        cavityKind,
      );
      return selected.kind === 'batt' ? { prefill: getBattPackage(selected.batt, spacingIn).areaSqFt } : {};
    },
  };
}
