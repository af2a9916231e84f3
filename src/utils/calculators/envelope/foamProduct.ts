import { SPRAY_FOAMS, type FoamType } from '../../data/sprayFoams';
import type { Field } from '../../forms/fields';
import { richText, toQuantity } from '../../units/quantity';
import type { Notice } from '../estimate';
import type { Takeoff } from '../shared/packages';
import {
  createFoamSupplyFields,
  FOAM_REENTRY_NOTICE,
  getYieldLossPct,
  takeOffSprayFoam,
  type FoamSupplyInputs,
} from '../shared/sprayFoamTakeoff';

/** The optional numbers are overrides from the label of the kit or set. */
export interface FoamProductInputs extends FoamSupplyInputs {
  foamRPerInch?: number;
  packageBoardFt?: number;
}

const MAX_CLOSED_CELL_LIFT_IN = 1.5;

const LIFT_NOTICE: Notice = {
  tone: 'warning',
  title: 'Spray closed-cell in lifts',
  body: richText`A pass thicker than ${toQuantity(MAX_CLOSED_CELL_LIFT_IN, 'fractionIn')} can scorch or catch fire unless the maker allows it. Let each lift cool for 10 to 15 minutes.`,
};

/** `typeKey` is the key of the field that selects the foam. `getFoamType` returns undefined for a job without foam. */
export function createFoamProductFields<Inputs extends FoamProductInputs>(
  typeKey: string,
  getFoamType: (inputs: Partial<Inputs>) => FoamType | undefined,
): Field<Inputs>[] {
  const isVisible = (inputs: Partial<Inputs>): boolean => getFoamType(inputs) !== undefined;
  const override = { kind: 'number', layout: 'row', isOptional: true, isVisible } as const;
  return [
    ...createFoamSupplyFields<Inputs>(isVisible),
    {
      ...override,
      key: 'foamRPerInch',
      label: 'Foam R per inch',
      metricLabel: 'Foam RSI per mm',
      unit: 'rPerIn',
      min: 2,
      max: 8,
      resetsOn: [typeKey],
      getGuidance: inputs => ({ prefill: SPRAY_FOAMS[getFoamType(inputs) ?? 'closed-cell'].rPerInch }),
    },
    {
      ...override,
      key: 'packageBoardFt',
      label: 'Label yield',
      hint: 'Of one kit or set. Empty uses stock sizes',
      unit: 'boardFt',
      isInteger: true,
      min: 10,
      max: 30_000,
      resetsOn: [typeKey, 'foamSupply'],
    },
  ];
}

export function getFoamRPerInch({ foamRPerInch }: Partial<FoamProductInputs>, foamType: FoamType): number {
  return foamRPerInch ?? SPRAY_FOAMS[foamType].rPerInch;
}

export function takeOffFoamProduct(
  inputs: FoamProductInputs,
  foamType: FoamType,
  areaSqFt: number,
  thicknessIn: number,
): Takeoff {
  const { foamSupply: supply, packageBoardFt } = inputs;
  const yieldLossPct = getYieldLossPct(inputs);
  return takeOffSprayFoam({ foamType, supply, areaSqFt, thicknessIn, yieldLossPct, packageBoardFt });
}

export function listSprayingNotices(foamType: FoamType, thicknessIn: number): Notice[] {
  const needsLifts = foamType === 'closed-cell' && thicknessIn > MAX_CLOSED_CELL_LIFT_IN;
  return needsLifts ? [LIFT_NOTICE, FOAM_REENTRY_NOTICE] : [FOAM_REENTRY_NOTICE];
}
