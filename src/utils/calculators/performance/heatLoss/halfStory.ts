import { getPitchFactor } from '../../../forms/area';
import { richText, toQuantity, type Quantity, type RichText } from '../../../units/quantity';
import { removeFloatError } from '../../../units/rounding';
import { createInputError, type InputError, type Step } from '../../estimate';
import type { HouseInputs } from './inputs';

/** The rooms under a gable roof that starts at the upstairs floor. */
export interface HalfStory {
  kind: 'half-story';
  /** The upstairs ceiling, or the ridge when that is lower. */
  ceilingHeightFt: number;
  slopeLengthFt: number;
  slopeSqFt: number;
  kneeWallSqFt: number;
  /** The ceilings of the first floor behind the knee walls, and the flat ceiling upstairs. */
  atticSqFt: number;
  gableSqFt: number;
  steps: Step[];
}

function toFeet(value: number): Quantity {
  return toQuantity(removeFloatError(value), 'ft');
}

export function measureHalfStory(house: HouseInputs): HalfStory | InputError {
  const rise = house.pitch / 12;
  const ridgeHeightFt = removeFloatError((house.widthFt / 2) * rise);
  if (house.kneeWallHeightFt >= ridgeHeightFt) {
    return createInputError(
      'kneeWallHeightFt',
      richText`The ridge is only ${toFeet(ridgeHeightFt)} above the floor. Check the width and the pitch.`,
    );
  }
  if (house.kneeWallHeightFt > house.upstairsHeightFt) {
    return createInputError('kneeWallHeightFt', 'A knee wall cannot be taller than the upstairs ceiling');
  }

  const length = toFeet(house.lengthFt);
  const width = toFeet(house.widthFt);
  const knee = toFeet(house.kneeWallHeightFt);
  const ceilingHeight = toFeet(Math.min(house.upstairsHeightFt, ridgeHeightFt));
  const pitchRatio = richText`12 ÷ ${toQuantity(house.pitch, 'number')}`;
  const sideAttic = toFeet(knee.value / rise);
  const slopeRun = toFeet((ceilingHeight.value - knee.value) / rise);
  const slopeLength = toFeet(slopeRun.value * getPitchFactor(house.pitch));
  const roomWidth = toFeet(width.value - 2 * sideAttic.value);
  const flatCeiling = toFeet(ceilingHeight.value < ridgeHeightFt ? roomWidth.value - 2 * slopeRun.value : 0);
  const slopeRise = toFeet(ceilingHeight.value - knee.value);

  const slopeSqFt = 2 * length.value * slopeLength.value;
  const kneeWallSqFt = 2 * length.value * knee.value;
  const atticSqFt = length.value * (2 * sideAttic.value + flatCeiling.value);
  const gableSqFt = 2 * (roomWidth.value * ceilingHeight.value - slopeRun.value * slopeRise.value);
  const createAreaStep = (label: string, areaSqFt: number, formula: RichText): Step => ({
    label,
    value: toQuantity(areaSqFt, 'sqFt'),
    formula,
  });
  return {
    kind: 'half-story',
    ceilingHeightFt: ceilingHeight.value,
    slopeLengthFt: slopeLength.value,
    slopeSqFt,
    kneeWallSqFt,
    atticSqFt,
    gableSqFt,
    steps: [
      { label: 'Behind each knee wall', value: sideAttic, formula: richText`${knee} × ${pitchRatio}` },
      { label: 'Upstairs room width', value: roomWidth, formula: richText`${width} − 2 × ${sideAttic}` },
      {
        label: 'Run of each slope',
        value: slopeRun,
        formula: richText`(${ceilingHeight} ceiling − ${knee}) × ${pitchRatio}`,
      },
      { label: 'Flat ceiling width', value: flatCeiling, formula: richText`${roomWidth} − 2 × ${slopeRun}` },
      createAreaStep(
        'Slope area',
        slopeSqFt,
        richText`2 × ${length} × ${slopeRun} × ${toQuantity(getPitchFactor(house.pitch), 'factor')} for pitch`,
      ),
      createAreaStep('Knee wall area', kneeWallSqFt, richText`2 × ${length} × ${knee}`),
      createAreaStep('Attic floor area', atticSqFt, richText`${length} × (${flatCeiling} + 2 × ${sideAttic})`),
      createAreaStep(
        'Gable wall area',
        gableSqFt,
        richText`2 × (${roomWidth} × ${ceilingHeight} − ${slopeRun} × ${slopeRise})`,
      ),
    ],
  };
}
