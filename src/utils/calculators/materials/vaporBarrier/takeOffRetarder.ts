import { richText, toQuantity, type Quantity } from '../../../units/quantity';
import { roundToDecimals, roundUp } from '../../../units/rounding';
import type { LineItem, Step } from '../../estimate';
import { addWaste, countPackages, type Takeoff } from '../../shared/packages';
import { createSheetingTapeLineItem, takeOffPolyethylene, takeOffSheeting } from '../../shared/sheeting';
import { createSheetStapleLineItem } from '../../shared/staples';
import { measurePerimeterFt } from '../common/footprint';
import type { Retarder, VaporBarrierInputs } from './inputs';

/** Counts the rolls, tape and staples of a sheet, or the cans of a paint. Latex paint is not bought here. */
export function takeOffRetarder(
  retarder: Exclude<Retarder, 'latex-paint'>,
  inputs: VaporBarrierInputs,
): Takeoff & { packages: Quantity } {
  const { areaSqFt } = inputs.area;
  if (retarder === 'retarder-paint') {
    return takeOffPaint(inputs);
  }
  const turnUp = inputs.assembly === 'ground' ? addTurnUp(inputs) : undefined;
  const job = { areaSqFt: turnUp?.areaSqFt ?? areaSqFt, lapIn: inputs.lapIn, wastePct: inputs.wastePct };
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
  const staples = createSheetStapleLineItem(areaSqFt, Number(inputs.spacing), inputs);
  return {
    packages: toQuantity(rollCount, 'roll'),
    steps: turnUp ? [turnUp.step, ...steps] : steps,
    lineItems: turnUp
      ? [...lineItems, createGroundTapeLineItem(seamFt, turnUp.wallLengthFt, inputs)]
      : [...lineItems, createSheetingTapeLineItem(seamFt, inputs), staples],
  };
}

/** IRC R408.3: a ground cover runs up the walls and is sealed to them. */
function addTurnUp({ area, turnUpIn, wallLengthFt = measurePerimeterFt(area) }: VaporBarrierInputs): {
  areaSqFt: number;
  wallLengthFt: number;
  step: Step;
} {
  const areaSqFt = area.areaSqFt + (wallLengthFt * turnUpIn) / 12;
  const formula = richText`${toQuantity(area.areaSqFt, 'sqFt')} + ${toQuantity(wallLengthFt, 'ft')} of wall × ${toQuantity(turnUpIn, 'in')}`;
  return { areaSqFt, wallLengthFt, step: { label: 'With the turn-up', value: toQuantity(areaSqFt, 'sqFt'), formula } };
}

function createGroundTapeLineItem(seamFt: number, wallLengthFt: number, inputs: VaporBarrierInputs): LineItem {
  const note = richText`${toQuantity(roundUp(seamFt), 'ft')} of seams + ${toQuantity(wallLengthFt, 'ft')} of wall`;
  return createSheetingTapeLineItem(seamFt + wallLengthFt, inputs, note);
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
