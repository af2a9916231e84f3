import { joinRichText, richText, toQuantity, type Quantity } from '../../../units/quantity';
import { roundToDecimals } from '../../../units/rounding';
import type { Step } from '../../estimate';
import { HATCH_AREAS_SQ_FT, type ExistingRInputs } from './inputs';

export interface EffectiveR {
  /** Insulation only, so that it compares with a code minimum. */
  rValue: number;
  /** Empty when the layer covers the whole floor. */
  steps: Step[];
}

interface CeilingPart {
  label: string;
  areaSqFt: number;
  insulationR: number;
}

export function getHatchAreaSqFt({ hatchAreaSqFt, hatchType }: ExistingRInputs): number {
  return hatchAreaSqFt ?? HATCH_AREAS_SQ_FT[hatchType];
}

/** Combines the insulated floor, its gaps and the hatch by area-weighted U. Each part includes the bare ceiling. */
export function calculateEffectiveR(inputs: ExistingRInputs, layerR: number): EffectiveR {
  const { area, gapPct, hatchR, hatchType } = inputs;
  const hatchAreaSqFt = getHatchAreaSqFt(inputs);
  if (gapPct === 0 && hatchAreaSqFt === 0) {
    return { rValue: layerR, steps: [] };
  }
  const floorAreaSqFt = area.areaSqFt - hatchAreaSqFt;
  const gapAreaSqFt = (floorAreaSqFt * gapPct) / 100;
  const parts: CeilingPart[] = [
    {
      label: layerR > 0 ? 'Through the insulation' : 'Through the ceiling',
      areaSqFt: floorAreaSqFt - gapAreaSqFt,
      insulationR: layerR,
    },
    { label: `Through ${roundToDecimals(gapPct, 2)}% gaps`, areaSqFt: gapAreaSqFt, insulationR: 0 },
    { label: `Through the ${hatchType}`, areaSqFt: hatchAreaSqFt, insulationR: hatchR },
  ].filter(part => part.areaSqFt > 0);

  const bareR = toQuantity(inputs.bareR, 'r');
  const getConductance = (part: CeilingPart): Quantity =>
    toQuantity(part.areaSqFt / (part.insulationR + bareR.value), 'btuPerHourF');
  const conductances = parts.map(getConductance);
  const assemblyR = area.areaSqFt / conductances.reduce((sum, { value }) => sum + value, 0);
  const rValue = roundToDecimals(assemblyR - bareR.value, 2);
  return {
    rValue,
    steps: [
      ...parts.map(part => ({
        label: part.label,
        value: getConductance(part),
        formula: richText`${toQuantity(part.areaSqFt, 'sqFt')} ÷ (${toQuantity(part.insulationR, 'r')} + ${bareR} bare ceiling)`,
      })),
      {
        label: 'Effective R',
        value: toQuantity(rValue, 'r'),
        formula: richText`${toQuantity(area.areaSqFt, 'sqFt')} ÷ (${joinRichText(conductances, ' + ')}) − ${bareR}`,
      },
    ],
  };
}
