import { FRAMING_MEMBERS, FRAMING_THICKNESS_IN, type FramingSize } from '../../data/framing';
import { joinRichText, richText, toQuantity, type RichText } from '../../units/quantity';
import { roundToDecimals, roundUp } from '../../units/rounding';
import { createInputError, type InputError, type LineItem, type Step } from '../estimate';
import type { WallAreaInputs } from './openings';
import { createBoxLineItem, type BoxedProduct } from './packageSizes';
import { countBays, type Takeoff } from './packages';
import type { WallRun } from './wallRuns';

export interface WallFramingInputs extends WallAreaInputs {
  cornerCount: number;
  studsPerCorner: number;
  studsPerOpening: number;
  plateLengthFt: number;
  nailsPerStud: number;
  nailsPerBox: number;
  anchorsPerPlate: number;
  plateAnchorsPerBox: number;
}

/** A wall that carries no load. */
export interface WallFrame {
  studSize: FramingSize;
  /** Also the size of the headers and sills. */
  plateSize: FramingSize;
  /** Within one row of studs. */
  spacingIn: number;
  studRowCount: number;
  /** Staggered rows of studs share one row of plates. */
  plateRowCount: number;
  /** The bottom plate is then treated and anchored. */
  isOnConcrete: boolean;
}

interface Lumber {
  size: FramingSize;
  lengthFt: number;
  count: number;
  /** Follows the count: "studs". */
  purpose: string;
}

export const MIN_STUD_FT = 8;
export const MAX_LUMBER_FT = 20;
const LUMBER_INCREMENT_FT = 2;

/** The box sizes are not verified. */
export const FRAMING_NAILS: BoxedProduct = {
  productKey: 'framing-nails',
  name: 'Galvanized framing nails',
  unit: 'box',
  stockCount: 250,
};
export const CONCRETE_ANCHORS: BoxedProduct = {
  productKey: 'concrete-anchors',
  name: 'Concrete anchors',
  unit: 'box',
  stockCount: 100,
};

/** Studs, one top plate, a bottom plate, headers, sills and fasteners. The steps leave out `run.steps`. */
export function takeOffWallFraming(
  frame: WallFrame,
  run: WallRun,
  inputs: WallFramingInputs,
): (Takeoff & { kind: 'framing' }) | InputError {
  const studLengthFt = Math.max(
    MIN_STUD_FT,
    roundUp(run.heightFt - (2 * FRAMING_THICKNESS_IN) / 12, LUMBER_INCREMENT_FT),
  );
  if (studLengthFt > MAX_LUMBER_FT) {
    return createInputError(
      'area',
      richText`A wall ${toQuantity(run.heightFt, 'ft')} high is taller than the longest stud, ${toQuantity(MAX_LUMBER_FT, 'ft')}. Check the height.`,
    );
  }

  const { isOnConcrete } = frame;
  const { nailsPerStud } = inputs;
  const studs = countStuds(frame, run, inputs);
  const { plateCount, headerCount, steps: plateSteps } = countPlates(frame, run, inputs);
  const plate = { size: frame.plateSize, lengthFt: roundToDecimals(inputs.plateLengthFt, 1) };
  const nailNote = `${nailsPerStud} per stud${isOnConcrete ? '; plain steel corrodes in treated wood' : ''}`;
  return {
    kind: 'framing',
    steps: [...studs.steps, ...plateSteps],
    lineItems: [
      ...listLumberLineItems([
        { size: frame.studSize, lengthFt: studLengthFt, count: studs.count, purpose: 'studs' },
        { ...plate, count: plateCount, purpose: 'for the top plate' },
        { ...plate, count: isOnConcrete ? 0 : plateCount, purpose: 'for the bottom plate' },
        { ...plate, count: headerCount, purpose: 'for headers and sills' },
      ]),
      ...(isOnConcrete ? listTreatedPlateLineItems({ ...plate, count: plateCount }, inputs) : []),
      createBoxLineItem(FRAMING_NAILS, studs.count * nailsPerStud, inputs.nailsPerBox, nailNote),
    ],
  };
}

function multiplyByRows(formula: RichText, rowCount: number): RichText {
  return rowCount > 1 ? richText`(${formula}) × ${rowCount} rows` : formula;
}

function countStuds(
  { spacingIn, studRowCount }: WallFrame,
  { lengthFt }: WallRun,
  { cornerCount, studsPerCorner, studsPerOpening, openings }: WallFramingInputs,
): { count: number; steps: Step[] } {
  const bays = toQuantity(countBays(lengthFt, spacingIn), 'bay');
  const openingCount = openings.reduce((sum, opening) => sum + opening.count, 0);
  const count = (bays.value + 1 + studsPerCorner * cornerCount + studsPerOpening * openingCount) * studRowCount;
  const terms = [
    richText`${bays} + 1`,
    ...(cornerCount > 0 ? [`${cornerCount} × ${studsPerCorner} at corners`] : []),
    ...(openingCount > 0 ? [`${openingCount} × ${studsPerOpening} at openings`] : []),
  ];
  return {
    count,
    steps: [
      {
        label: 'Stud bays',
        value: bays,
        formula: richText`${toQuantity(lengthFt, 'ft')} ÷ ${toQuantity(spacingIn, 'in')}, rounded up`,
      },
      {
        label: 'Studs',
        value: toQuantity(count, 'piece'),
        formula: multiplyByRows(joinRichText(terms, ' + '), studRowCount),
      },
    ],
  };
}

/** `plateCount` is the pieces of the top plate, and equally of the bottom one. */
function countPlates(
  { plateRowCount, isOnConcrete }: WallFrame,
  { lengthFt }: WallRun,
  { plateLengthFt, openings }: WallFramingInputs,
): { plateCount: number; headerCount: number; steps: Step[] } {
  const plateLength = toQuantity(plateLengthFt, 'ft');
  const openingsWidthFt = openings.reduce((sum, { widthFt, count }) => sum + widthFt * count, 0);
  const plateCount = roundUp(lengthFt / plateLengthFt) * plateRowCount;
  const headerCount = roundUp((2 * openingsWidthFt) / plateLengthFt) * plateRowCount;
  const plateFormula = multiplyByRows(
    richText`${toQuantity(lengthFt, 'ft')} ÷ ${plateLength}, rounded up`,
    plateRowCount,
  );
  const steps: Step[] = [
    {
      label: 'Each plate',
      value: toQuantity(plateCount, 'piece'),
      formula: richText`${plateFormula}; ${isOnConcrete ? 'the bottom one treated' : 'top and bottom'}`,
    },
  ];
  if (headerCount > 0) {
    const formula = richText`2 × ${toQuantity(openingsWidthFt, 'ft')} of openings ÷ ${plateLength}, rounded up`;
    steps.push({
      label: 'Headers and sills',
      value: toQuantity(headerCount, 'piece'),
      formula: multiplyByRows(formula, plateRowCount),
    });
  }
  return { plateCount, headerCount, steps };
}

/** Puts lumber of one size and length on one line. */
function listLumberLineItems(lumber: Lumber[]): LineItem[] {
  const lineItems = new Map<string, LineItem & { note: string }>();
  for (const { size, lengthFt, count, purpose } of lumber.filter(entry => entry.count > 0)) {
    const productKey = `lumber/${size}/${lengthFt}`;
    const previous = lineItems.get(productKey);
    lineItems.set(productKey, {
      productKey,
      name: `${FRAMING_MEMBERS[size].name} lumber, ${lengthFt} ft`,
      quantity: (previous?.quantity ?? 0) + count,
      unit: 'piece',
      note: `${previous ? `${previous.note} + ` : ''}${count} ${purpose}`,
    });
  }
  return [...lineItems.values()];
}

function listTreatedPlateLineItems(
  { size, lengthFt, count }: Omit<Lumber, 'purpose'>,
  { anchorsPerPlate, plateAnchorsPerBox }: WallFramingInputs,
): LineItem[] {
  const anchorNote = `${anchorsPerPlate} per piece of bottom plate`;
  return [
    {
      productKey: `treated-lumber/${size}/${lengthFt}`,
      name: `${FRAMING_MEMBERS[size].name} pressure-treated, ${lengthFt} ft`,
      quantity: count,
      unit: 'piece',
      note: 'Bottom plate, on the slab',
    },
    createBoxLineItem(CONCRETE_ANCHORS, count * anchorsPerPlate, plateAnchorsPerBox, anchorNote),
  ];
}
