import { ELECTRICITY, FUELS } from '../../../data/fuels';
import { richText, toQuantity, type Quantity, type RichText } from '../../../units/quantity';
import { roundToDecimals } from '../../../units/rounding';
import type { Step } from '../../estimate';
import { isElectric, type SavingsInputs } from './inputs';

/** An area with its whole-assembly R before and after the work. */
export interface Improvement {
  areaSqFt: number;
  beforeR: number;
  afterR: number;
}

export interface SeasonClimate {
  degreeDays: number;
  source: string;
}

export interface SeasonSaving {
  savingDollars: number;
  steps: Step[];
}

interface Efficiency {
  /** Heat moved per unit of energy bought. */
  ratio: number;
  formula: RichText;
}

const HOURS_PER_DAY = 24;
/** HSPF and SEER are BTU moved per watt-hour. */
const BTU_PER_WATT_HOUR = ELECTRICITY.btuPerUnit / 1000;
const ELECTRICITY_DIVISOR = toQuantity(ELECTRICITY.btuPerUnit, 'btuPerKilowattHourDivisor');

export function calculateHeatingSaving(
  improvement: Improvement,
  climate: SeasonClimate,
  inputs: SavingsInputs,
): SeasonSaving {
  const fuel = FUELS[inputs.fuelType];
  const { energy, steps } = calculateEnergy(improvement, climate, 'Heating degree days', 'Heat kept in');
  const furnacePct = inputs.efficiencyPct ?? fuel.efficiencyPct;
  const efficiency: Efficiency =
    furnacePct === undefined
      ? convertRatingToEfficiency('HSPF', inputs.hspf)
      : { ratio: furnacePct / 100, formula: toQuantity(furnacePct, 'percent') };
  const unitCount = energy.value / efficiency.ratio / fuel.btuPerUnit;
  const fuelDivisor = isElectric(inputs.fuelType)
    ? ELECTRICITY_DIVISOR
    : richText` ÷ ${toQuantity(fuel.btuPerUnit, 'btu')} per ${fuel.unitName}`;
  const fuelSaved = richText`${toQuantity(unitCount, 'number')} ${fuel.pluralUnitName}`;
  const price = toQuantity(inputs.fuelPriceDollars ?? fuel.priceDollars, 'unitDollars');
  const priceSource = inputs.fuelPriceDollars === undefined ? `${fuel.priceYear} US average` : 'your price';
  const savingDollars = roundToDecimals(unitCount * price.value, 2);
  return {
    savingDollars,
    steps: [
      ...steps,
      {
        label: `${isElectric(inputs.fuelType) ? 'Electricity' : fuel.name} saved`,
        value: fuelSaved,
        formula: richText`${energy} ÷ ${efficiency.formula} efficiency${fuelDivisor}`,
      },
      {
        label: 'Heating saving',
        value: toQuantity(savingDollars, 'dollars'),
        formula: richText`${fuelSaved} × ${price} per ${fuel.unitName} (${priceSource})`,
      },
    ],
  };
}

export function calculateCoolingSaving(
  improvement: Improvement,
  climate: SeasonClimate,
  inputs: SavingsInputs,
): SeasonSaving {
  const { energy, steps } = calculateEnergy(improvement, climate, 'Cooling degree days', 'Heat kept out');
  const efficiency = convertRatingToEfficiency('SEER', inputs.seer);
  const kilowattHours = energy.value / efficiency.ratio / ELECTRICITY.btuPerUnit;
  const priceDollars = isElectric(inputs.fuelType)
    ? (inputs.fuelPriceDollars ?? ELECTRICITY.priceDollars)
    : inputs.electricityPriceDollars;
  const savingDollars = roundToDecimals(kilowattHours * priceDollars, 2);
  return {
    savingDollars,
    steps: [
      ...steps,
      {
        label: 'Cooling saving',
        value: toQuantity(savingDollars, 'dollars'),
        formula: richText`${energy} ÷ ${efficiency.formula} efficiency${ELECTRICITY_DIVISOR} × ${toQuantity(priceDollars, 'unitDollars')} per kWh`,
      },
    ],
  };
}

/** The conducted heat that the work avoids in one season. Negative when the R-value falls. */
function calculateEnergy(
  { areaSqFt, beforeR, afterR }: Improvement,
  climate: SeasonClimate,
  climateLabel: string,
  energyLabel: string,
): { energy: Quantity; steps: Step[] } {
  const degreeDays = toQuantity(climate.degreeDays, 'degreeDays');
  const energy = toQuantity(areaSqFt * (1 / beforeR - 1 / afterR) * degreeDays.value * HOURS_PER_DAY, 'btu');
  const formula = richText`${toQuantity(areaSqFt, 'sqFt')} × (1 ÷ ${toQuantity(beforeR, 'r')} − 1 ÷ ${toQuantity(afterR, 'r')}) × ${degreeDays} × ${HOURS_PER_DAY} h${toQuantity(1, 'kilowattHourDivisor')}`;
  return {
    energy,
    steps: [
      { label: climateLabel, value: degreeDays, formula: climate.source },
      { label: energyLabel, value: energy, formula },
    ],
  };
}

/** The formula keeps the division, because a rounded percentage would not reproduce the step's value. */
function convertRatingToEfficiency(ratingName: 'HSPF' | 'SEER', btuPerWattHour: number): Efficiency {
  return {
    ratio: btuPerWattHour / BTU_PER_WATT_HOUR,
    formula: richText`(${ratingName} ${toQuantity(btuPerWattHour, 'number')} ÷ ${toQuantity(BTU_PER_WATT_HOUR, 'number')})`,
  };
}
