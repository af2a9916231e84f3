import { getZoneNumber, type ClimateZone } from '../../../data/climateZones';
import type { RadiantRoofGeometry } from '../../../diagrams/radiantRoof';
import { createAreaValue, getPitchFactor } from '../../../forms/area';
import { richText, toQuantity } from '../../../units/quantity';
import { roundToDecimals, roundUp } from '../../../units/rounding';
import type { CalculationContext } from '../../context';
import type { Badge, ComparisonTable, Estimate, Notice, Step } from '../../estimate';
import { getZone } from '../../shared/zoneField';
import { CLEARANCE_NOTICES } from '../../shared/ceilingAccessories';
import { createAreaStep } from '../../shared/packages';
import { takeOffSheeting } from '../../shared/sheeting';
import { getFootprint } from '../common/footprint';
import { createSheetStapleLineItem } from '../../shared/staples';
import { FOIL_ROLL_WIDTH_FT, type RadiantBarrierInputs } from './inputs';

type Benefit = 'High' | 'Moderate' | 'Low' | 'Very low';

interface BenefitBand {
  name: string;
  lastZoneNumber: number;
  withDucts: Benefit;
  withoutDucts: Benefit;
}

/** Qualitative: foil cuts summer heat gain, so its benefit follows the cooling season and the ducts below it. */
const BENEFIT_BANDS: BenefitBand[] = [
  { name: 'Zones 1 and 2', lastZoneNumber: 2, withDucts: 'High', withoutDucts: 'Moderate' },
  { name: 'Zone 3', lastZoneNumber: 3, withDucts: 'Moderate', withoutDucts: 'Low' },
  { name: 'Zone 4', lastZoneNumber: 4, withDucts: 'Low', withoutDucts: 'Very low' },
  { name: 'Zones 5 to 8', lastZoneNumber: 8, withDucts: 'Very low', withoutDucts: 'Very low' },
];

const NOTICES: Notice[] = [
  {
    tone: 'info',
    title: 'Foil adds no R-value',
    body: 'It works only while its shiny side faces an air space. Never lay it on the attic floor, where dust dulls it.',
  },
  {
    tone: 'warning',
    title: 'Foil conducts electricity',
    body: 'Keep it and its staples clear of wiring. Leave the soffit, ridge and gable vents open.',
  },
  ...CLEARANCE_NOTICES,
];

/** Rolls of foil and staples for the underside of a roof and its gables. */
export function calculateRadiantBarrier(
  inputs: RadiantBarrierInputs,
  context: CalculationContext,
): Estimate<RadiantRoofGeometry> {
  const { area, pitch, gableCount, lapIn } = inputs;
  const zone = getZone(inputs, context);
  const spanFt = inputs.spanFt ?? getFootprint(area).spanFt;
  // The factor is rounded as the chain shows it, so that the step can be checked by hand.
  const pitchFactor = roundToDecimals(getPitchFactor(pitch), 3);
  const roofArea = toQuantity(area.areaSqFt * pitchFactor, 'sqFt');
  const rise = toQuantity(roundToDecimals((spanFt * pitch) / 24, 2), 'ft');
  const gableArea = toQuantity((gableCount * spanFt * rise.value) / 2, 'sqFt');
  const totalArea = toQuantity(roofArea.value + gableArea.value, 'sqFt');
  const takeoff = takeOffSheeting({
    name: 'Perforated radiant barrier',
    productKeyPrefix: 'radiant-barrier',
    roll: { widthFt: FOIL_ROLL_WIDTH_FT, lengthFt: Number(inputs.rollLength) },
    areaSqFt: totalArea.value,
    lapIn,
    wastePct: inputs.wastePct,
  });
  const rolls = toQuantity(takeoff.rollCount, 'roll');
  const slopeLengthFt = (spanFt / 2) * pitchFactor;
  const courseCount = roundUp(slopeLengthFt / (FOIL_ROLL_WIDTH_FT - lapIn / 12));
  const gableSteps: Step[] = [
    {
      label: 'Gables',
      value: gableArea,
      formula: richText`${gableCount} × ${toQuantity(spanFt, 'ft')} span × ${rise} rise ÷ 2`,
    },
    { label: 'Area to cover', value: totalArea, formula: richText`${roofArea} + ${gableArea}` },
  ];
  return {
    kind: 'estimate',
    summary: {
      value: rolls,
      caption: 'of radiant barrier',
      detail: richText`Covers ${totalArea}`,
      badge: zone === null ? undefined : createBenefitBadge(zone, inputs.hasAtticDucts),
    },
    synopsis: richText`Radiant barrier · ${totalArea} · ${rolls}`,
    steps: [
      createAreaStep('Attic floor', area),
      {
        label: 'Roof slopes',
        value: roofArea,
        formula: richText`${toQuantity(area.areaSqFt, 'sqFt')} × ${toQuantity(pitchFactor, 'factor')} for a pitch of ${toQuantity(pitch, 'pitch')}`,
      },
      ...(gableCount > 0 ? gableSteps : []),
      ...takeoff.steps,
    ],
    totals: [
      { label: 'Eave to ridge', value: toQuantity(roundToDecimals(slopeLengthFt, 1), 'ft') },
      { label: 'Rows on each slope', value: toQuantity(courseCount, 'number') },
    ],
    lineItems: [...takeoff.lineItems, createSheetStapleLineItem(totalArea.value, Number(inputs.spacing), inputs)],
    notices: NOTICES,
    tables: [createBenefitTable(zone)],
    nextSteps: [
      {
        label: 'Insulate the attic floor',
        detail: 'Foil does not replace insulation',
        calculatorKey: 'attic-blown-in',
        values: { area: createAreaValue(area.areaSqFt) },
      },
    ],
    geometry: { spanFt, pitch, gableCount, courseCount },
  };
}

function findBenefitBand(zone: ClimateZone): BenefitBand {
  // The marine climates need almost no cooling, whatever their number.
  const zoneNumber = zone.endsWith('C') ? 8 : getZoneNumber(zone);
  return BENEFIT_BANDS.find(({ lastZoneNumber }) => zoneNumber <= lastZoneNumber) as BenefitBand;
}

function createBenefitBadge(zone: ClimateZone, hasAtticDucts: boolean): Badge {
  const band = findBenefitBand(zone);
  const benefit = hasAtticDucts ? band.withDucts : band.withoutDucts;
  const isWorthwhile = benefit === 'High' || benefit === 'Moderate';
  return { tone: isWorthwhile ? 'success' : 'warning', text: `${benefit} benefit in zone ${zone}` };
}

function createBenefitTable(zone: ClimateZone | null): ComparisonTable {
  return {
    title: 'Benefit by climate',
    columns: ['Attic ducts', 'No ducts'],
    rows: BENEFIT_BANDS.map(band => ({
      label: band.name,
      cells: [band.withDucts, band.withoutDucts],
      isSelected: zone !== null && band === findBenefitBand(zone),
    })),
    footnote:
      'A rule of thumb, not a savings figure. Marine zones count with 5 to 8, where insulation pays back sooner.',
  };
}
