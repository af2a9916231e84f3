import type { LooseFillMaterial } from '../../data/looseFillMaterials';
import type { NumberField } from '../../forms/fields';
import type { CalculationContext } from '../context';
import { DENSE_PACK_CELLULOSE_LB_PER_CU_FT } from './densePackTakeoff';
import { getMaterial } from './looseFill';

/** By loose-fill material id. The fiberglass density is not verified; its R is the low end of makers' wall charts. */
export const DENSE_PACK_FIBERS = {
  cellulose: { name: 'Cellulose', densityLbPerCuFt: DENSE_PACK_CELLULOSE_LB_PER_CU_FT, rPerInch: 3.5 },
  fiberglass: { name: 'Fiberglass', densityLbPerCuFt: 2.2, rPerInch: 4 },
};

export type DensePackFiber = keyof typeof DENSE_PACK_FIBERS;

/** The numbers are overrides from the bag in hand. */
export interface DensePackProductInputs {
  /** Cellulose when absent. */
  fiber?: DensePackFiber;
  densityLbPerCuFt?: number;
  bagWeightLb?: number;
  rPerInch?: number;
}

/** `materialKey` is the key of the field that selects the fiber. */
export function createDensePackFields<Inputs extends DensePackProductInputs>(
  materialKey: string,
): Record<'density' | 'bagWeight' | 'rPerInch', NumberField<Inputs>> {
  const override = { kind: 'number' as const, layout: 'row' as const, isOptional: true, resetsOn: [materialKey] };
  return {
    density: {
      ...override,
      key: 'densityLbPerCuFt',
      label: 'Density',
      unit: 'lbPerCuFt',
      min: 1,
      max: 6,
      getGuidance: ({ fiber }) => ({ prefill: getDensePackDensity({ fiber }) }),
    },
    bagWeight: {
      ...override,
      key: 'bagWeightLb',
      label: 'Bag weight',
      unit: 'lb',
      min: 5,
      max: 100,
      getGuidance: ({ fiber }, context) => ({ prefill: getDensePackMaterial({ fiber }, context).bagWeightLb }),
    },
    rPerInch: {
      ...override,
      key: 'rPerInch',
      label: 'R per inch',
      metricLabel: 'RSI per mm',
      unit: 'rPerIn',
      min: 1,
      max: 5,
      getGuidance: ({ fiber }) => ({ prefill: getDensePackRPerInch({ fiber }) }),
    },
  };
}

export function getDensePackDensity({ fiber = 'cellulose', densityLbPerCuFt }: DensePackProductInputs): number {
  return densityLbPerCuFt ?? DENSE_PACK_FIBERS[fiber].densityLbPerCuFt;
}

export function getDensePackRPerInch({ fiber = 'cellulose', rPerInch }: DensePackProductInputs): number {
  return rPerInch ?? DENSE_PACK_FIBERS[fiber].rPerInch;
}

export function getDensePackMaterial(
  { fiber = 'cellulose', bagWeightLb }: DensePackProductInputs,
  context: CalculationContext,
): LooseFillMaterial {
  const material = getMaterial(context, fiber);
  return { ...material, bagWeightLb: bagWeightLb ?? material.bagWeightLb };
}
