import { richText, toQuantity } from '../../../units/quantity';
import { removeFloatError, roundToDecimals } from '../../../units/rounding';
import type { Step } from '../../estimate';
import type { Spacing } from '../../shared/commonFields';
import type { StackInputs, StackUse } from './inputs';
import { SOFTWOOD_R_PER_INCH } from './layerMaterials';
import type { RatedLayer } from './rateLayer';

interface UseDefaults {
  name: string;
  /** Both faces together, in winter. */
  airFilmR: number;
  /** The share of the area that is framing. Not verified. */
  framingPct: Record<Spacing, number>;
}

export interface FramedR {
  rValue: number;
  /** 0 when no layer sits between framing. */
  framingDepthIn: number;
  steps: Step[];
}

/** Air films from NREL OpenStudio-HPXML. An attic floor and a floor over a crawl space have still air on both faces. */
export const USE_DEFAULTS: Record<StackUse, UseDefaults> = {
  wall: { name: 'Wall', airFilmR: 0.85, framingPct: { '16': 23, '24': 20 } },
  ceiling: { name: 'Attic', airFilmR: 1.22, framingPct: { '16': 10, '24': 7 } },
  roof: { name: 'Roof', airFilmR: 0.79, framingPct: { '16': 10, '24': 7 } },
  floor: { name: 'Floor', airFilmR: 1.84, framingPct: { '16': 13, '24': 10 } },
};

export function sumR(layers: RatedLayer[]): number {
  return removeFloatError(layers.reduce((sum, { rValue }) => sum + rValue, 0));
}

export function sumThicknessIn(layers: RatedLayer[]): number {
  return removeFloatError(layers.reduce((sum, { thicknessIn = 0 }) => sum + thicknessIn, 0));
}

/** Parallel-path method: heat crosses the cavity layers or the wood beside them, and the U-values are area-weighted. */
export function calculateFramedR(layers: RatedLayer[], inputs: StackInputs): FramedR {
  const defaults = USE_DEFAULTS[inputs.use];
  const layersR = toQuantity(sumR(layers), 'r');
  const filmR = toQuantity(inputs.airFilmR ?? defaults.airFilmR, 'r');
  const clearR = toQuantity(layersR.value + filmR.value, 'r');
  const filmStep: Step = { label: 'With air films', value: clearR, formula: richText`${layersR} + ${filmR}` };
  const cavityLayers = layers.filter(({ isInCavity }) => isInCavity);
  if (cavityLayers.length === 0) {
    return { rValue: clearR.value, framingDepthIn: 0, steps: [filmStep] };
  }

  // Fill that is deeper than the framing also covers it.
  const cavityDepthIn = sumThicknessIn(cavityLayers);
  const framingDepthIn = Math.min(inputs.framingDepthIn ?? cavityDepthIn, cavityDepthIn);
  const displacedR = toQuantity(roundToDecimals((sumR(cavityLayers) * framingDepthIn) / cavityDepthIn, 2), 'r');
  const woodPathR = toQuantity(clearR.value - displacedR.value + framingDepthIn * SOFTWOOD_R_PER_INCH, 'r');
  const framingPct = inputs.framingPct ?? defaults.framingPct[inputs.spacing];
  const rValue = 1 / (framingPct / 100 / woodPathR.value + (1 - framingPct / 100) / clearR.value);
  return {
    rValue,
    framingDepthIn,
    steps: [
      filmStep,
      {
        label: 'Through the framing',
        value: woodPathR,
        formula: richText`${clearR} − ${displacedR} in the cavity + ${toQuantity(framingDepthIn, 'fractionIn')} wood × ${toQuantity(SOFTWOOD_R_PER_INCH, 'rPerIn')}`,
      },
      {
        label: 'Framing-adjusted R',
        value: toQuantity(rValue, 'r'),
        formula: richText`1 ÷ (${toQuantity(framingPct, 'percent')} ÷ ${woodPathR} + ${toQuantity(100 - framingPct, 'percent')} ÷ ${clearR})`,
      },
    ],
  };
}
