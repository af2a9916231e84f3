import { SHEET_AREA_SQ_FT } from '../../../data/boards';
import { FRAMING_MEMBERS, FRAMING_THICKNESS_IN, type FramingSize } from '../../../data/framing';
import { joinRichText, richText, toQuantity } from '../../../units/quantity';
import { roundUp } from '../../../units/rounding';
import { createInputError, type InputError, type LineItem } from '../../estimate';
import { addWaste, countBays, type Takeoff } from '../../shared/packages';
import { measureWallRun } from '../../shared/wallRuns';
import type { BasementInputs } from './fields';

const MIN_LUMBER_FT = 8;
const MAX_LUMBER_FT = 20;
const LUMBER_INCREMENT_FT = 2;
const STUDS_PER_CORNER = 2;
const STUDS_PER_OPENING = 2;

/** Studs, one top plate and a treated bottom plate for a wall that carries no load. */
export function takeOffFraming(inputs: BasementInputs): (Takeoff & { kind: 'framing' }) | InputError {
  const { framingSize, spacingIn, cornerCount } = inputs;
  const run = measureWallRun(inputs);
  const studLengthFt = Math.max(
    MIN_LUMBER_FT,
    roundUp(run.heightFt - (2 * FRAMING_THICKNESS_IN) / 12, LUMBER_INCREMENT_FT),
  );
  if (studLengthFt > MAX_LUMBER_FT) {
    return createInputError(
      'area',
      richText`A wall ${toQuantity(run.heightFt, 'ft')} high is taller than the longest stud, ${toQuantity(MAX_LUMBER_FT, 'ft')}. Check the height.`,
    );
  }

  const length = toQuantity(run.lengthFt, 'ft');
  const bayCount = countBays(run.lengthFt, spacingIn);
  const openingCount = inputs.openings.reduce((sum, { count }) => sum + count, 0);
  const studCount = bayCount + 1 + STUDS_PER_CORNER * cornerCount + STUDS_PER_OPENING * openingCount;
  const studTerms = [
    richText`${toQuantity(bayCount, 'bay')} + 1`,
    ...(cornerCount > 0 ? [`${cornerCount} × ${STUDS_PER_CORNER} at corners`] : []),
    ...(openingCount > 0 ? [`${openingCount} × ${STUDS_PER_OPENING} at openings`] : []),
  ];
  const plateCount = roundUp(run.lengthFt / MIN_LUMBER_FT);
  return {
    kind: 'framing',
    steps: [
      ...run.steps,
      {
        label: 'Stud bays',
        value: toQuantity(bayCount, 'bay'),
        formula: richText`${length} ÷ ${toQuantity(spacingIn, 'in')}, rounded up`,
      },
      { label: 'Studs', value: toQuantity(studCount, 'piece'), formula: joinRichText(studTerms, ' + ') },
      {
        label: 'Each plate',
        value: toQuantity(plateCount, 'piece'),
        formula: richText`${length} ÷ ${toQuantity(MIN_LUMBER_FT, 'ft')}, rounded up; the bottom one treated`,
      },
    ],
    lineItems: [
      { ...createLumberLineItem(framingSize, studLengthFt, studCount), note: 'Studs' },
      { ...createLumberLineItem(framingSize, MIN_LUMBER_FT, plateCount), note: 'Top plate' },
      {
        productKey: `treated-lumber/${framingSize}/${MIN_LUMBER_FT}`,
        name: `${FRAMING_MEMBERS[framingSize].name} pressure-treated, ${MIN_LUMBER_FT} ft`,
        quantity: plateCount,
        unit: 'piece',
        note: 'Bottom plate, on the slab',
      },
    ],
  };
}

function createLumberLineItem(size: FramingSize, lengthFt: number, quantity: number): LineItem {
  return {
    productKey: `lumber/${size}/${lengthFt}`,
    name: `${FRAMING_MEMBERS[size].name} lumber, ${lengthFt} ft`,
    quantity,
    unit: 'piece',
  };
}

export function createDrywallLineItem(areaSqFt: number, wastePct: number): LineItem {
  const withWaste = toQuantity(addWaste(areaSqFt, wastePct).areaSqFt, 'sqFt');
  return {
    productKey: 'drywall/0.5',
    name: 'Drywall, ½ in, 4×8',
    quantity: roundUp(withWaste.value / SHEET_AREA_SQ_FT),
    unit: 'sheet',
    packageAreaSqFt: SHEET_AREA_SQ_FT,
    note: richText`${withWaste} ÷ ${toQuantity(SHEET_AREA_SQ_FT, 'sqFt')} per sheet`,
  };
}
