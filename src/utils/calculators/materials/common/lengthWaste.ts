import { richText, toQuantity } from '../../../units/quantity';
import type { Step } from '../../estimate';

/** Adds waste to a length. `steps` is empty when `wastePct` is 0. */
export function addLengthWaste(lengthFt: number, wastePct: number): { lengthFt: number; steps: Step[] } {
  const total = toQuantity(lengthFt * (1 + wastePct / 100), 'ft');
  const formula = richText`${toQuantity(lengthFt, 'ft')} + ${toQuantity(wastePct, 'percent')}`;
  return { lengthFt: total.value, steps: wastePct > 0 ? [{ label: 'With waste', value: total, formula }] : [] };
}
