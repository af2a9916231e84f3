import { richText, toQuantity, type Quantity } from '../../../units/quantity';
import { roundToDecimals } from '../../../units/rounding';
import { addWaste, countPackages, type Takeoff } from '../../shared/packages';
import { createSheetingTapeLineItem, takeOffPolyethylene, takeOffSheeting } from '../../shared/sheeting';
import { createStapleLineItem } from '../../shared/staples';
import type { Retarder, VaporBarrierInputs } from './inputs';

/** Not verified. */
const STAPLED_FRAMING_SPACING_IN = 16;
const STAPLE_SPACING_IN = 12;

/** Counts the rolls, tape and staples of a sheet, or the cans of a paint. Latex paint is not bought here. */
export function takeOffRetarder(
  retarder: Exclude<Retarder, 'latex-paint'>,
  inputs: VaporBarrierInputs,
): Takeoff & { packages: Quantity } {
  const { areaSqFt } = inputs.area;
  if (retarder === 'retarder-paint') {
    return takeOffPaint(inputs);
  }
  const job = { areaSqFt, lapIn: inputs.lapIn, wastePct: inputs.wastePct };
  const { steps, lineItems, rollCount, seamFt } =
    retarder === 'polyethylene'
      ? takeOffPolyethylene({ ...job, thicknessMil: Number(inputs.thickness), rollSize: inputs.rollSize })
      : takeOffSheeting({
          ...job,
          name: 'Smart vapor retarder',
          productKeyPrefix: 'smart-retarder',
          roll: {
            widthFt: roundToDecimals(inputs.membraneRollWidthFt, 1),
            lengthFt: roundToDecimals(inputs.membraneRollLengthFt, 1),
          },
        });
  const staples = createStapleLineItem(areaSqFt, STAPLED_FRAMING_SPACING_IN, STAPLE_SPACING_IN);
  return {
    packages: toQuantity(rollCount, 'roll'),
    steps,
    lineItems: [...lineItems, createSheetingTapeLineItem(seamFt), ...(inputs.assembly === 'ground' ? [] : [staples])],
  };
}

function takeOffPaint({ area, wastePct, paintSqFtPerGallon }: VaporBarrierInputs): Takeoff & { packages: Quantity } {
  const waste = addWaste(area.areaSqFt, wastePct);
  const { count, step } = countPackages('Paint to buy', waste.areaSqFt, paintSqFtPerGallon, 'can');
  return {
    packages: toQuantity(count, 'can'),
    steps: [...waste.steps, step],
    lineItems: [
      {
        productKey: 'vapor-retarder-paint',
        name: 'Vapor-retarder paint, 1 gal',
        quantity: count,
        unit: 'can',
        packageAreaSqFt: paintSqFtPerGallon,
        note: richText`One coat at ${toQuantity(paintSqFtPerGallon, 'sqFt')} a can`,
      },
    ],
  };
}
