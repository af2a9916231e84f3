import type { HouseOutline } from '../../../diagrams/heatLossChart';
import { richText, toQuantity } from '../../../units/quantity';
import { createInputError, type InputError, type Step } from '../../estimate';
import { measureExistingLayer } from '../../shared/existingLayer';
import { measureHalfStory, type HalfStory } from './halfStory';
import type { HouseInputs } from './inputs';
import type { Envelope, Surface } from './surfaces';

export interface HouseEnvelope extends Envelope {
  halfStory?: HalfStory;
  outline?: HouseOutline;
}

/** Not verified. */
export const DEFAULT_WINDOW_PCT = 15;
/** Only drawn: the roof over an unheated attic loses no heat. */
const ATTIC_ROOF_SLOPE = 0.5;

/** Derives every surface of a rectangular house from its footprint, wall height and roof. */
export function measureHouse(house: HouseInputs): HouseEnvelope | InputError {
  const halfStory = house.stories === '1.5' ? measureHalfStory(house) : undefined;
  if (halfStory?.kind === 'input-error') {
    return halfStory;
  }
  const length = toQuantity(house.lengthFt, 'ft');
  const width = toQuantity(house.widthFt, 'ft');
  const footprint = toQuantity(length.value * width.value, 'sqFt');
  const fullStoryCount = Math.floor(Number(house.stories));
  const grossWall = toQuantity(
    2 * (length.value + width.value) * house.wallHeightFt * fullStoryCount + (halfStory?.gableSqFt ?? 0),
    'sqFt',
  );
  const windows = toQuantity(house.windowAreaSqFt ?? (grossWall.value * DEFAULT_WINDOW_PCT) / 100, 'sqFt');
  if (windows.value >= grossWall.value) {
    return createInputError('windowAreaSqFt', richText`Type less than the ${grossWall} of wall`);
  }
  const netWall = toQuantity(grossWall.value - windows.value, 'sqFt');

  const atticLayer = measureExistingLayer(house);
  const storiesTerm = fullStoryCount > 1 ? ` × ${fullStoryCount} stories` : '';
  const gableTerm = halfStory ? richText` + ${toQuantity(halfStory.gableSqFt, 'sqFt')} gables` : '';
  const steps: Step[] = [
    { label: 'Footprint', value: footprint, formula: richText`${length} × ${width}` },
    ...(halfStory?.steps ?? []),
    {
      label: 'Outside wall area',
      value: grossWall,
      formula: richText`2 × (${length} + ${width}) × ${toQuantity(house.wallHeightFt, 'ft')}${storiesTerm}${gableTerm}`,
    },
    {
      label: 'Window and door area',
      value: windows,
      formula:
        house.windowAreaSqFt === undefined ? richText`${grossWall} × ${DEFAULT_WINDOW_PCT}%, assumed` : 'As entered',
    },
    { label: 'Net wall area', value: netWall, formula: richText`${grossWall} − ${windows}` },
    ...(atticLayer ? [atticLayer.step] : []),
  ];
  const surfaces: Surface[] = [
    { name: 'Walls', part: 'walls', surfaceType: house.wallType, areaSqFt: netWall.value, insulationR: house.wallR },
    {
      name: 'Windows and doors',
      part: 'windows',
      surfaceType: house.windowType,
      areaSqFt: windows.value,
      insulationR: 0,
    },
    {
      name: 'Attic floor',
      part: 'attic',
      surfaceType: 'attic',
      areaSqFt: halfStory?.atticSqFt ?? footprint.value,
      insulationR: atticLayer?.rValue ?? house.atticR,
    },
    {
      name: 'Slopes',
      part: 'slopes',
      surfaceType: 'roof',
      areaSqFt: halfStory?.slopeSqFt ?? 0,
      insulationR: house.slopeR,
    },
    {
      name: 'Knee walls',
      part: 'kneeWalls',
      surfaceType: 'knee-wall',
      areaSqFt: halfStory?.kneeWallSqFt ?? 0,
      insulationR: house.kneeWallR,
    },
    {
      name: 'Floor',
      part: 'floor',
      surfaceType: 'floor',
      areaSqFt: house.foundation === 'slab' ? 0 : footprint.value,
      insulationR: house.floorR,
      outsideF: house.foundation === 'basement' ? house.basementF : undefined,
      outsidePath: 'basementF',
    },
  ];
  const outline: HouseOutline = {
    widthFt: house.widthFt,
    eaveHeightFt: house.wallHeightFt * fullStoryCount,
    roofSlope: halfStory ? house.pitch / 12 : ATTIC_ROOF_SLOPE,
    kneeWallHeightFt: halfStory ? house.kneeWallHeightFt : 0,
    ceilingHeightFt: halfStory?.ceilingHeightFt ?? 0,
  };
  return { halfStory, outline, steps, surfaces: surfaces.filter(({ areaSqFt }) => areaSqFt > 0) };
}
