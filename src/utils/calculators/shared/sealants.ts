import type { NumberField } from '../../forms/fields';
import { richText, toQuantity } from '../../units/quantity';
import { roundUp } from '../../units/rounding';
import type { PackageUnit } from '../../units/units';
import type { LineItem } from '../estimate';
import { createRowField } from './fieldBuilders';

export interface Sealant {
  name: string;
  unit: PackageUnit;
  /** The length of gap that one package seals. */
  yieldFt: number;
}

/** By product key. Cartridge yields follow from their volume; the foam yields are not verified. */
export const SEALANTS = {
  'foam-can': { name: 'Foam sealant, 12 oz straw can', unit: 'can', yieldFt: 50 },
  'gun-foam': { name: 'Foam sealant, 24 oz gun can', unit: 'can', yieldFt: 200 },
  caulk: { name: 'Caulk, 10.1 oz', unit: 'tube', yieldFt: 24 },
  'fire-sealant': { name: 'High-temperature sealant, 10.1 oz', unit: 'tube', yieldFt: 14 },
  'acoustic-sealant': { name: 'Acoustic sealant, 28 oz', unit: 'tube', yieldFt: 85 },
} satisfies Record<string, Sealant>;

export type SealantKey = keyof typeof SEALANTS;

export interface FoamCanInputs {
  canYieldFt: number;
}

export function createCanYieldField<Inputs extends FoamCanInputs>(): NumberField<Inputs> {
  return createRowField('canYieldFt', 'Gap sealed per can', 'ft', {
    defaultValue: SEALANTS['foam-can'].yieldFt,
    min: 5,
  });
}

export function createSealantLineItem(
  productKey: SealantKey,
  lengthFt: number,
  yieldFt = SEALANTS[productKey].yieldFt,
): LineItem {
  const { name, unit } = SEALANTS[productKey];
  return {
    productKey,
    name,
    quantity: roundUp(lengthFt / yieldFt),
    unit,
    note: richText`${toQuantity(lengthFt, 'ft')} ÷ ${toQuantity(yieldFt, 'ft')} per ${unit}`,
  };
}
