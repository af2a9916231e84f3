import { DEFAULT_YIELD_LOSS_PCT, SPRAY_FOAMS, type FoamSupply, type FoamType } from '../../data/sprayFoams';
import type { ChoiceField, NumberField } from '../../forms/fields';
import { formatNumber } from '../../units/format';
import { joinRichText, richText, toQuantity } from '../../units/quantity';
import { roundDown, roundUp } from '../../units/rounding';
import type { LineItem, Notice } from '../estimate';
import type { Takeoff } from './packages';

export interface SprayFoamJob {
  foamType: FoamType;
  supply: FoamSupply;
  areaSqFt: number;
  thicknessIn: number;
  yieldLossPct: number;
  /** The label yield of the one kit or set being bought. Replaces the stock sizes. */
  packageBoardFt?: number;
}

export const FOAM_REENTRY_NOTICE: Notice = {
  tone: 'warning',
  title: 'Clear the building while spraying',
  body: 'Installers need a full-face or supplied-air respirator. Everyone else stays out for the maker’s re-entry time, often 24 to 72 hours.',
};

export const THERMAL_BARRIER_NOTICE: Notice = {
  tone: 'warning',
  title: 'Foam needs a thermal barrier',
  body: richText`Separate it from the living space with ${toQuantity(0.5, 'fractionIn')} drywall or an approved equivalent.`,
};

export interface FoamSupplyInputs {
  foamSupply: FoamSupply;
  yieldLossPct?: number;
}

/** Kits or drum sets, then the yield loss, which follows the supply until the user types one. */
export function createFoamSupplyFields<Inputs extends FoamSupplyInputs>(
  isVisible?: (inputs: Partial<Inputs>) => boolean,
): [ChoiceField<Inputs>, NumberField<Inputs>] {
  return [
    {
      kind: 'choice',
      key: 'foamSupply',
      label: 'Foam comes in',
      defaultValue: 'kits',
      isVisible,
      options: [
        { value: 'kits', label: 'Kits' },
        { value: 'drums', label: 'Drum sets' },
      ],
    },
    {
      kind: 'number',
      key: 'yieldLossPct',
      label: 'Yield loss',
      unit: 'percent',
      layout: 'row',
      isOptional: true,
      min: 0,
      max: 60,
      isVisible,
      getGuidance: inputs => ({ prefill: DEFAULT_YIELD_LOSS_PCT[inputs.foamSupply ?? 'kits'] }),
    },
  ];
}

export function getYieldLossPct({ foamSupply, yieldLossPct }: FoamSupplyInputs): number {
  return yieldLossPct ?? DEFAULT_YIELD_LOSS_PCT[foamSupply];
}

/** Board feet = area × inches, then yield loss, then whole kits or drum sets. */
export function takeOffSprayFoam({
  foamType,
  supply,
  areaSqFt,
  thicknessIn,
  yieldLossPct,
  packageBoardFt,
}: SprayFoamJob): Takeoff & { boardFt: number } {
  const boardFt = areaSqFt * thicknessIn;
  const labelBoardFt = boardFt / (1 - yieldLossPct / 100);
  const packages = choosePackages(foamType, supply, labelBoardFt, packageBoardFt).filter(({ count }) => count > 0);
  const unit = supply === 'kits' ? 'kit' : 'set';
  const terms = packages.map(({ count, sizeBoardFt }) => richText`${count} × ${toQuantity(sizeBoardFt, 'boardFt')}`);
  const { name } = SPRAY_FOAMS[foamType];
  return {
    boardFt,
    steps: [
      {
        label: name,
        value: toQuantity(boardFt, 'boardFt'),
        formula: richText`${toQuantity(areaSqFt, 'sqFt')} × ${toQuantity(thicknessIn, 'fractionIn')}${toQuantity(1, 'boardFtDivisor')}`,
      },
      {
        label: 'With yield loss',
        value: toQuantity(labelBoardFt, 'boardFt'),
        formula: richText`${toQuantity(boardFt, 'boardFt')} ÷ (1 − ${toQuantity(yieldLossPct, 'percent')})`,
      },
      {
        label: 'Foam to buy',
        value: toQuantity(
          packages.reduce((sum, { count }) => sum + count, 0),
          unit,
        ),
        formula: richText`${joinRichText(terms, ' + ')} covers ${toQuantity(labelBoardFt, 'boardFt')}`,
      },
    ],
    lineItems: packages.map(({ count, sizeBoardFt }): LineItem => ({
      productKey: `spray-foam/${foamType}/${sizeBoardFt}`,
      name: `${name}, ${formatNumber(sizeBoardFt, 0)} board ft ${supply === 'kits' ? 'kit' : 'drum set'}`,
      quantity: count,
      unit,
    })),
  };
}

/** Buys the least foam: large kits, then small ones for the remainder unless they add up to a large one. */
function choosePackages(
  foamType: FoamType,
  supply: FoamSupply,
  labelBoardFt: number,
  packageBoardFt?: number,
): { sizeBoardFt: number; count: number }[] {
  const { smallKitBoardFt, largeKitBoardFt, drumSetBoardFt } = SPRAY_FOAMS[foamType];
  if (supply === 'drums' || packageBoardFt !== undefined) {
    const sizeBoardFt = packageBoardFt ?? drumSetBoardFt;
    return [{ sizeBoardFt, count: roundUp(labelBoardFt / sizeBoardFt) }];
  }
  const purchasedBoardFt = roundUp(labelBoardFt, smallKitBoardFt);
  const largeKitCount = roundDown(purchasedBoardFt / largeKitBoardFt);
  return [
    { sizeBoardFt: largeKitBoardFt, count: largeKitCount },
    {
      sizeBoardFt: smallKitBoardFt,
      count: roundUp((purchasedBoardFt - largeKitCount * largeKitBoardFt) / smallKitBoardFt),
    },
  ];
}
