import { BATT_MATERIAL_NAMES, BATT_MATERIALS } from '../../data/batts';
import { FRAMING_MEMBERS, type FramingSize } from '../../data/framing';
import { FIBER_COLORS } from '../../data/looseFillMaterials';
import { richText, toQuantity } from '../../units/quantity';
import type { CalculationContext } from '../context';
import type { ComparisonRow, ComparisonTable, Notice, Suggestion } from '../estimate';
import {
  AUTOMATIC_BATT,
  describeBatt,
  getBattChoiceId,
  leavesVoid,
  listFittingBatts,
  listStockBatts,
  selectBatt,
  takeOffBattPackages,
  type BattInputs,
  type CavityKind,
  type SelectedBatt,
} from './battChoice';
import { describeCost } from './describeCost';
import { getFramingMember } from './framingFields';
import { meetsRequirements, type Requirements } from './requirements';

/** A batt in its cavity, under the board that goes over it. */
export interface BattCavity {
  inputs: BattInputs & Requirements;
  cavityKind: CavityKind;
  selected: SelectedBatt;
  continuousR: number;
}

const ALTERNATIVES_PER_MATERIAL = 2;

/** Offers each material's batt, and the shallowest of `deeperSizes`, that meets both requirements. */
export function suggestBatts(
  { inputs, cavityKind, continuousR }: BattCavity,
  deeperSizes: FramingSize[],
): Suggestion[] {
  const propose = (label: string, changes: Partial<Pick<BattInputs, 'material' | 'framingSize'>>): Suggestion[] => {
    const patch = { ...changes, battId: AUTOMATIC_BATT };
    const selected = selectBatt({ ...inputs, ...patch }, cavityKind);
    return selected.kind === 'batt' && meetsRequirements(inputs, { cavityR: selected.rValue, continuousR })
      ? [{ label, detail: describeBatt(selected.batt), value: toQuantity(selected.rValue + continuousR, 'r'), patch }]
      : [];
  };
  const materials = BATT_MATERIALS.flatMap(material =>
    propose(
      material === inputs.material ? 'Use a higher batt' : `Switch to ${BATT_MATERIAL_NAMES[material].toLowerCase()}`,
      {
        material,
      },
    ),
  );
  const sizes = deeperSizes
    .filter(size => FRAMING_MEMBERS[size].depthIn > getFramingMember(inputs).depthIn)
    .flatMap(framingSize => propose(`Frame with ${FRAMING_MEMBERS[framingSize].name}`, { framingSize }));
  return [...materials, ...sizes.slice(0, 1)];
}

/** Compares the stock batts that fit the cavity and are nearest the selected one in R. */
export function compareBatts(
  { inputs, cavityKind, selected }: BattCavity,
  areaSqFt: number,
  context: CalculationContext,
): ComparisonTable {
  const { depthIn } = getFramingMember(inputs);
  const fits = BATT_MATERIALS.flatMap(material =>
    listFittingBatts(listStockBatts(material, inputs.facing), depthIn, cavityKind)
      .filter(({ batt }) => batt !== selected.batt)
      .sort((first, second) => Math.abs(first.rValue - selected.rValue) - Math.abs(second.rValue - selected.rValue))
      .slice(0, ALTERNATIVES_PER_MATERIAL),
  );
  const rows = [selected, ...fits]
    .sort((first, second) => first.rValue - second.rValue)
    .map(({ batt, rValue }): ComparisonRow => {
      const isSelected = batt === selected.batt;
      const packageAreaSqFt = isSelected ? inputs.packageAreaSqFt : undefined;
      const { packageCount, lineItems } = takeOffBattPackages(batt, areaSqFt, { ...inputs, packageAreaSqFt });
      return {
        label: describeBatt(batt),
        color: FIBER_COLORS[batt.material],
        isSelected,
        patch: { material: batt.material, battId: getBattChoiceId(batt) },
        cells: [toQuantity(rValue, 'r'), toQuantity(packageCount, 'number'), describeCost(lineItems, context)],
      };
    });
  return {
    title: 'Batts that fit',
    columns: ['Installed', 'Bags', 'Cost'],
    rows,
    footnote: 'Tap a batt to switch. Costs come from your price book.',
  };
}

/** Says when the batt is compressed, or leaves part of a wall's depth empty. */
export function listFitNotices({ inputs, cavityKind, selected }: BattCavity): Notice[] {
  const { batt, rValue } = selected;
  const { depthIn } = getFramingMember(inputs);
  const thickness = toQuantity(batt.thicknessIn, 'fractionIn');
  const depth = toQuantity(depthIn, 'fractionIn');
  if (selected.isCompressed) {
    return [
      {
        tone: 'info',
        title: richText`${toQuantity(batt.rValue, 'r')} gives ${toQuantity(rValue, 'r')} here`,
        body: richText`The label R needs the full ${thickness}, and this cavity is ${depth}.`,
      },
    ];
  }
  if (cavityKind === 'wall' && leavesVoid(batt, depthIn)) {
    return [
      {
        tone: 'warning',
        title: 'The batt does not fill the cavity',
        body: richText`It is ${thickness} thick in ${depth}. Air moves through the empty space and lowers the R-value.`,
      },
    ];
  }
  return [];
}
