import { SHEET_AREA_SQ_FT } from '../../../data/boards';
import { FRAMING_MEMBERS, FRAMING_THICKNESS_IN, type FramingSize } from '../../../data/framing';
import { formatNumber } from '../../../units/format';
import { joinRichText, richText, toQuantity } from '../../../units/quantity';
import { roundUp } from '../../../units/rounding';
import { createInputError, type InputError, type LineItem, type Step } from '../../estimate';
import { addWaste, countBays, type Takeoff } from '../../shared/packages';
import { measureWallRun } from '../../shared/wallRuns';
import type { BasementInputs } from './fields';

const MIN_LUMBER_FT = 8;
const MAX_LUMBER_FT = 20;
const LUMBER_INCREMENT_FT = 2;
const STUDS_PER_CORNER = 2;
const STUDS_PER_OPENING = 2;
/** The fastener rates and box sizes are not verified. Two nails at each end of a stud, and two more into the joists. */
const NAILS_PER_STUD = 6;
const NAILS_PER_BOX = 250;
const ANCHORS_PER_PLATE = 4;
const ANCHORS_PER_BOX = 100;
const SCREWS_PER_SHEET = 32;
const SCREWS_PER_BOX = 1000;

/** Studs, one top plate, a treated bottom plate, headers, sills and fasteners for a wall that carries no load. */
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
  const openingsWidth = toQuantity(
    inputs.openings.reduce((sum, { widthFt, count }) => sum + widthFt * count, 0),
    'ft',
  );
  const headerCount = roundUp((2 * openingsWidth.value) / MIN_LUMBER_FT);
  const headerStep: Step = {
    label: 'Headers and sills',
    value: toQuantity(headerCount, 'piece'),
    formula: richText`2 × ${openingsWidth} of openings ÷ ${toQuantity(MIN_LUMBER_FT, 'ft')}, rounded up`,
  };
  const plateNote = `${plateCount} for the top plate${headerCount > 0 ? ` + ${headerCount} for headers and sills` : ''}`;
  const lumber =
    studLengthFt === MIN_LUMBER_FT
      ? [
          createLumberLineItem(
            framingSize,
            MIN_LUMBER_FT,
            studCount + plateCount + headerCount,
            `${studCount} studs + ${plateNote}`,
          ),
        ]
      : [
          createLumberLineItem(framingSize, studLengthFt, studCount, 'Studs'),
          createLumberLineItem(framingSize, MIN_LUMBER_FT, plateCount + headerCount, plateNote),
        ];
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
      ...(headerCount > 0 ? [headerStep] : []),
    ],
    lineItems: [
      ...lumber,
      {
        productKey: `treated-lumber/${framingSize}/${MIN_LUMBER_FT}`,
        name: `${FRAMING_MEMBERS[framingSize].name} pressure-treated, ${MIN_LUMBER_FT} ft`,
        quantity: plateCount,
        unit: 'piece',
        note: 'Bottom plate, on the slab',
      },
      {
        ...createBoxLineItem('concrete-anchors', 'Concrete anchors', plateCount * ANCHORS_PER_PLATE, ANCHORS_PER_BOX),
        note: `${ANCHORS_PER_PLATE} per piece of bottom plate`,
      },
      {
        ...createBoxLineItem('framing-nails', 'Galvanized framing nails', studCount * NAILS_PER_STUD, NAILS_PER_BOX),
        note: `${NAILS_PER_STUD} per stud; plain steel corrodes in treated wood`,
      },
    ],
  };
}

function createLumberLineItem(size: FramingSize, lengthFt: number, quantity: number, note: string): LineItem {
  return {
    productKey: `lumber/${size}/${lengthFt}`,
    name: `${FRAMING_MEMBERS[size].name} lumber, ${lengthFt} ft`,
    quantity,
    unit: 'piece',
    note,
  };
}

function createBoxLineItem(productKey: string, name: string, count: number, countPerBox: number): LineItem {
  return {
    productKey,
    name: `${name}, box of ${formatNumber(countPerBox, 0)}`,
    quantity: roundUp(count / countPerBox),
    unit: 'box',
  };
}

export function listDrywallLineItems(areaSqFt: number, wastePct: number): LineItem[] {
  const withWaste = toQuantity(addWaste(areaSqFt, wastePct).areaSqFt, 'sqFt');
  const sheetCount = roundUp(withWaste.value / SHEET_AREA_SQ_FT);
  return [
    {
      productKey: 'drywall/0.5',
      name: 'Drywall, ½ in, 4×8',
      quantity: sheetCount,
      unit: 'sheet',
      packageAreaSqFt: SHEET_AREA_SQ_FT,
      note: richText`${withWaste} ÷ ${toQuantity(SHEET_AREA_SQ_FT, 'sqFt')} per sheet`,
    },
    {
      ...createBoxLineItem('drywall-screws', 'Drywall screws', sheetCount * SCREWS_PER_SHEET, SCREWS_PER_BOX),
      note: `${SCREWS_PER_SHEET} per sheet`,
    },
  ];
}
