import { BATTS, UNFACED_BATTS, type Batt, type BattFacing, type BattMaterial } from '../../data/batts';
import { FRAMING_THICKNESS_IN } from '../../data/framing';
import { richText, toQuantity, type RichText } from '../../units/quantity';
import { isAtLeast, roundToDecimals } from '../../units/rounding';
import { createInputError, type InputError, type Installation, type Step } from '../estimate';
import { fitBatt, getBattName, getBattPackage, takeOffBatts, type FittedBatt } from './battFit';
import { getFramingMember, type FramingInputs } from './framingFields';
import type { Takeoff } from './packages';

export const AUTOMATIC_BATT = 'automatic';

/** A wall's batt must fill the stud depth. A floor's is held against the subfloor and may be thinner than the joists. */
export type CavityKind = 'wall' | 'floor';

export interface BattSelectionInputs extends FramingInputs {
  targetR: number;
  material: BattMaterial;
  /** Unfaced when absent. */
  facing?: BattFacing;
  /** An id of BATTS, or AUTOMATIC_BATT. */
  battId: string;
}

export interface BattInputs extends BattSelectionInputs {
  /** From the package in hand. */
  packageAreaSqFt?: number;
  wastePct: number;
}

export interface SelectedBatt extends FittedBatt {
  kind: 'batt';
  /** The installed thickness. */
  depthIn: number;
}

const MAX_WALL_VOID_IN = 0.5;

export function listStockBatts(material: BattMaterial, facing: BattFacing = 'unfaced'): Batt[] {
  return (facing === 'kraft' ? BATTS : UNFACED_BATTS).filter(batt => batt.material === material);
}

/** Ordered by R in the cavity; of equal ones, the uncompressed and then the thicker (standard density) first. */
export function listFittingBatts(batts: Batt[], depthIn: number, cavityKind: CavityKind): FittedBatt[] {
  const fits = batts
    .flatMap(batt => fitBatt(batt, depthIn) ?? [])
    .sort(
      (first, second) =>
        first.rValue - second.rValue ||
        first.batt.rValue - second.batt.rValue ||
        second.batt.thicknessIn - first.batt.thicknessIn,
    );
  const fillingFits = fits.filter(({ batt }) => !leavesVoid(batt, depthIn));
  return cavityKind === 'wall' && fillingFits.length > 0 ? fillingFits : fits;
}

export function leavesVoid(batt: Batt, depthIn: number): boolean {
  return depthIn - batt.thicknessIn > MAX_WALL_VOID_IN;
}

/** Returns the user's batt; or else the lowest one that reaches `targetR`; or else the highest that fits. */
export function selectBatt(inputs: BattSelectionInputs, cavityKind: CavityKind): SelectedBatt | InputError {
  const { depthIn } = getFramingMember(inputs);
  const depth = toQuantity(depthIn, 'fractionIn');
  const batts = listStockBatts(inputs.material, inputs.facing);
  const fits = listFittingBatts(batts, depthIn, cavityKind);
  const highestR = fits.at(-1)?.rValue ?? 0;
  const automaticFit = fits.find(({ rValue }) => isAtLeast(rValue, Math.min(inputs.targetR, highestR)));
  if (!automaticFit) {
    return createInputError('measuredDepthIn', richText`No stock batt fits ${depth}. Use rigid board or spray foam.`);
  }
  const chosenBatt = batts.find(batt => getBattChoiceId(batt) === inputs.battId) ?? automaticFit.batt;
  const fit = fitBatt(chosenBatt, depthIn);
  if (!fit) {
    return createInputError(
      'battId',
      richText`This batt is ${toQuantity(chosenBatt.thicknessIn, 'fractionIn')} thick, too thick to compress into ${depth}`,
      { label: 'Use a batt that fits', detail: describeBatt(automaticFit.batt), patch: { battId: AUTOMATIC_BATT } },
    );
  }
  return { kind: 'batt', ...fit, depthIn: Math.min(depthIn, chosenBatt.thicknessIn) };
}

/** The same for a batt's faced and unfaced forms, so that changing the facing keeps the choice. */
export function getBattChoiceId({ id }: Batt): string {
  return id.replace('-unfaced', '');
}

export function describeBatt({ rValue, name, thicknessIn }: Batt): RichText {
  return richText`${toQuantity(rValue, 'r')} ${name}, ${toQuantity(thicknessIn, 'fractionIn')}`;
}

export function createBattStep(label: string, { batt, rValue, isCompressed, depthIn }: SelectedBatt): Step {
  return {
    label,
    value: toQuantity(rValue, 'r'),
    formula: richText`${describeBatt(batt)}${isCompressed ? richText`, compressed to ${toQuantity(depthIn, 'fractionIn')}` : ''}`,
  };
}

export function createBattWidthStep(batt: Batt, spacingIn: number): Step {
  const stockWidth = toQuantity(getBattPackage(batt, spacingIn).widthIn, 'fractionIn');
  return {
    label: 'Batt width',
    value: toQuantity(spacingIn - FRAMING_THICKNESS_IN, 'fractionIn'),
    formula: richText`${toQuantity(spacingIn, 'in')} − ${toQuantity(FRAMING_THICKNESS_IN, 'fractionIn')} of framing; buy ${stockWidth}`,
  };
}

/** A package of another area is another product, so a typed area is part of the product key. */
export function takeOffBattPackages(
  batt: Batt,
  areaSqFt: number,
  { spacingIn, wastePct, packageAreaSqFt }: Pick<BattInputs, 'spacingIn' | 'wastePct' | 'packageAreaSqFt'>,
): Takeoff & { packageCount: number } {
  const stockPackage = getBattPackage(batt, spacingIn);
  const ownPackage = { ...stockPackage, areaSqFt: roundToDecimals(packageAreaSqFt ?? stockPackage.areaSqFt, 2) };
  const product =
    ownPackage.areaSqFt === stockPackage.areaSqFt
      ? batt
      : { ...batt, id: `${batt.id}-${ownPackage.areaSqFt}`, narrow: ownPackage, wide: ownPackage };
  const takeoff = takeOffBatts(product, spacingIn, areaSqFt, wastePct);
  const note = richText`${batt.facing === 'kraft' ? 'Kraft faced, ' : ''}${toQuantity(ownPackage.areaSqFt, 'sqFt')} per ${batt.unit}`;
  return { ...takeoff, lineItems: takeoff.lineItems.map(lineItem => ({ ...lineItem, note })) };
}

export function createBattInstallation(part: string, selected: SelectedBatt, areaSqFt: number): Installation {
  const { batt, rValue, depthIn, isCompressed } = selected;
  return { part, product: getBattName(batt), areaSqFt, rValue, thicknessIn: depthIn, isFromLabel: !isCompressed };
}
