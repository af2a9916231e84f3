import { richText, toQuantity } from '../../../units/quantity';
import { isAtLeast } from '../../../units/rounding';
import { createInputError, type InputError, type Step } from '../../estimate';
import { createAreaStep } from '../../shared/packages';
import { getRectangle, type CrawlInputs } from './fields';

export interface CrawlSpace {
  kind: 'crawl-space';
  perimeterFt: number;
  /** The distance around all piers together. */
  pierPerimeterFt: number;
  boardAreaSqFt: number;
  /** Floor and turn-ups, before laps and waste. */
  barrierAreaSqFt: number;
  boardSteps: Step[];
  barrierSteps: Step[];
}

export function measureCrawlSpace(inputs: CrawlInputs): CrawlSpace | InputError {
  const { area, wallHeightFt, termiteGapIn, turnUpIn, pierCount, pierWidthIn } = inputs;
  const rectangle = getRectangle(area);
  const perimeterFt = inputs.perimeterFt ?? (rectangle && 2 * (rectangle.lengthFt + rectangle.widthFt));
  if (perimeterFt === undefined) {
    return createInputError(
      'perimeterFt',
      'Type the length of all foundation walls. It does not follow from this area.',
    );
  }
  const error = checkGeometry(inputs, perimeterFt);
  if (error) {
    return error;
  }

  const perimeter = toQuantity(perimeterFt, 'ft');
  const turnUp = toQuantity(turnUpIn, 'in');
  const pierPerimeterFt = (pierCount * 4 * pierWidthIn) / 12;
  const boardAreaSqFt = perimeterFt * (wallHeightFt - termiteGapIn / 12);
  const turnUpArea = toQuantity(((perimeterFt + pierPerimeterFt) * turnUpIn) / 12, 'sqFt');
  const barrierAreaSqFt = area.areaSqFt + turnUpArea.value;
  const edges =
    pierCount > 0 ? richText`(${perimeter} + ${pierCount} × 4 × ${toQuantity(pierWidthIn, 'in')} of pier)` : perimeter;
  return {
    kind: 'crawl-space',
    perimeterFt,
    pierPerimeterFt,
    boardAreaSqFt,
    barrierAreaSqFt,
    boardSteps: [
      {
        label: 'Perimeter',
        value: perimeter,
        formula:
          rectangle && inputs.perimeterFt === undefined
            ? richText`2 × (${toQuantity(rectangle.lengthFt, 'ft')} + ${toQuantity(rectangle.widthFt, 'ft')})`
            : 'As entered',
      },
      {
        label: 'Board area',
        value: toQuantity(boardAreaSqFt, 'sqFt'),
        formula: richText`${perimeter} × (${toQuantity(wallHeightFt, 'ft')} − ${toQuantity(termiteGapIn, 'in')} termite gap)`,
      },
    ],
    barrierSteps: [
      createAreaStep('Floor area', area),
      { label: 'Turn-up', value: turnUpArea, formula: richText`${edges} × ${turnUp}` },
      {
        label: 'Barrier area',
        value: toQuantity(barrierAreaSqFt, 'sqFt'),
        formula: richText`${toQuantity(area.areaSqFt, 'sqFt')} + ${turnUpArea}`,
      },
    ],
  };
}

function checkGeometry(inputs: CrawlInputs, perimeterFt: number): InputError | undefined {
  const { area, wallHeightFt, termiteGapIn, turnUpIn, pierCount, pierWidthIn } = inputs;
  const floorArea = toQuantity(area.areaSqFt, 'sqFt');
  const wallHeight = toQuantity(wallHeightFt * 12, 'in');
  // A circle has the shortest perimeter of any shape with this area.
  if (perimeterFt < 2 * Math.sqrt(Math.PI * area.areaSqFt)) {
    return createInputError(
      'perimeterFt',
      richText`${toQuantity(perimeterFt, 'ft')} of wall cannot enclose ${floorArea}. Add up every side.`,
    );
  }
  if (isAtLeast(termiteGapIn, wallHeight.value)) {
    return createInputError('termiteGapIn', richText`The gap leaves no board on a wall ${wallHeight} high`);
  }
  if (!isAtLeast(wallHeight.value - termiteGapIn, turnUpIn)) {
    const room = toQuantity(wallHeight.value - termiteGapIn, 'in');
    return createInputError('turnUpIn', richText`The wall has only ${room} below the termite gap`);
  }
  if (isAtLeast((pierCount * pierWidthIn ** 2) / 144, area.areaSqFt)) {
    return createInputError('pierCount', richText`That many piers would cover the whole ${floorArea} floor`);
  }
  return undefined;
}
