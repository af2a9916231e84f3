import type { Area } from '../../forms/area';
import type { AreaField, ListField } from '../../forms/fields';
import { joinRichText, richText, toQuantity } from '../../units/quantity';
import { isAtLeast, removeFloatError } from '../../units/rounding';
import { createInputError, type InputError, type Step } from '../estimate';
import { createAreaStep } from './packages';

export interface Opening {
  widthFt: number;
  heightFt: number;
  count: number;
}

export interface WallAreaInputs {
  area: Area;
  openings: Opening[];
}

export interface NetWall {
  kind: 'net-wall';
  /** Net of openings. */
  areaSqFt: number;
  openingsSqFt: number;
  steps: Step[];
}

const DOOR_HEIGHT_FT = 80 / 12;

/** An area whose sections are a length and a height. */
export function createWallAreaField<Inputs>(label = 'Walls'): AreaField<Inputs> {
  return {
    kind: 'area',
    key: 'area',
    label,
    hint: 'Add their lengths together',
    dimensionLabels: ['Length', 'Height'],
  };
}

/** Parses to `Opening[]` under the key "openings". */
export function createOpeningsField<Inputs>(extraPresets: ListField['rowPresets'] = []): ListField<Inputs> {
  return {
    kind: 'list',
    key: 'openings',
    label: 'Windows and doors',
    rowLabel: 'opening',
    fields: [
      { kind: 'number', key: 'widthFt', label: 'Opening width', unit: 'ft', isHalfWidth: true, max: 100 },
      { kind: 'number', key: 'heightFt', label: 'Opening height', unit: 'ft', isHalfWidth: true, max: 40 },
      {
        kind: 'number',
        key: 'count',
        label: 'How many',
        unit: 'number',
        layout: 'stepper',
        isInteger: true,
        defaultValue: 1,
        min: 1,
        max: 999,
      },
    ],
    rowPresets: [
      { label: 'Window', values: { widthFt: 3, heightFt: 4 } },
      { label: 'Door', values: { widthFt: 3, heightFt: DOOR_HEIGHT_FT } },
      { label: 'Patio door', values: { widthFt: 6, heightFt: DOOR_HEIGHT_FT } },
      { label: 'Garage door', values: { widthFt: 9, heightFt: 7 } },
      ...extraPresets,
    ],
  };
}

export function hasOpenings({ openings = [] }: Partial<WallAreaInputs>): boolean {
  return openings.length > 0;
}

export function measureOpeningPerimeterFt(openings: Opening[]): number {
  return openings.reduce((sum, { widthFt, heightFt, count }) => sum + 2 * (widthFt + heightFt) * count, 0);
}

/** Subtracts the openings from the wall, and refuses openings that the wall cannot hold. */
export function measureNetWall({ area, openings }: WallAreaInputs): NetWall | InputError {
  const wallStep = createAreaStep('Wall area', area);
  if (openings.length === 0) {
    return { kind: 'net-wall', areaSqFt: area.areaSqFt, openingsSqFt: 0, steps: [wallStep] };
  }
  const grossArea = toQuantity(area.areaSqFt, 'sqFt');
  const openingsArea = toQuantity(
    removeFloatError(openings.reduce((sum, { widthFt, heightFt, count }) => sum + widthFt * heightFt * count, 0)),
    'sqFt',
  );
  if (isAtLeast(openingsArea.value, grossArea.value)) {
    return createInputError(
      'openings',
      richText`The openings, ${openingsArea}, must be smaller than the wall, ${grossArea}`,
    );
  }
  const sizeError = checkOpeningSizes({ area, openings });
  if (sizeError) {
    return sizeError;
  }

  const areaSqFt = removeFloatError(grossArea.value - openingsArea.value);
  const terms = openings.map(
    ({ widthFt, heightFt, count }) =>
      richText`${count > 1 ? `${count} × ` : ''}${toQuantity(widthFt, 'ft')} × ${toQuantity(heightFt, 'ft')}`,
  );
  return {
    kind: 'net-wall',
    areaSqFt,
    openingsSqFt: openingsArea.value,
    steps: [
      wallStep,
      { label: 'Openings', value: openingsArea, formula: joinRichText(terms, ' + ') },
      { label: 'Net area', value: toQuantity(areaSqFt, 'sqFt'), formula: richText`${grossArea} − ${openingsArea}` },
    ],
  };
}

/** Sections may stack or adjoin, so an opening is compared with the sum of their dimensions. */
function checkOpeningSizes({ area, openings }: WallAreaInputs): InputError | undefined {
  const walls = area.sections.filter(({ operation }) => operation === 'add');
  if (walls.some(({ shape }) => shape === 'known')) {
    return undefined;
  }
  const length = toQuantity(
    walls.reduce((sum, { lengthFt }) => sum + lengthFt, 0),
    'ft',
  );
  const height = toQuantity(
    walls.reduce((sum, { widthFt }) => sum + widthFt, 0),
    'ft',
  );
  for (const [index, { widthFt, heightFt }] of openings.entries()) {
    if (!isAtLeast(length.value, widthFt)) {
      return createInputError(`openings.${index}.widthFt`, richText`The wall is only ${length} long`);
    }
    if (!isAtLeast(height.value, heightFt)) {
      return createInputError(`openings.${index}.heightFt`, richText`The wall is only ${height} high`);
    }
  }
  return undefined;
}
