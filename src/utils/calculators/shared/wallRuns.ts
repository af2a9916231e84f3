import type { Area } from '../../forms/area';
import type { NumberField } from '../../forms/fields';
import { joinRichText, richText, toQuantity } from '../../units/quantity';
import type { Step } from '../estimate';

export const DEFAULT_WALL_HEIGHT_FT = 8;

export interface WallRunInputs {
  area: Area;
  /** The height of the sections that were entered as a total area. */
  wallHeightFt: number;
}

export interface WallRun {
  lengthFt: number;
  /** The tallest section's. */
  heightFt: number;
  /** Empty when the length is one typed number. */
  steps: Step[];
}

export function createWallHeightField<Inputs extends WallRunInputs>(): NumberField<Inputs> {
  return {
    kind: 'number',
    key: 'wallHeightFt',
    label: 'Wall height',
    hint: 'Turns the total area into a length',
    unit: 'ft',
    layout: 'row',
    defaultValue: DEFAULT_WALL_HEIGHT_FT,
    min: 1,
    max: 40,
    isVisible: ({ area }) => area?.sections.some(({ shape }) => shape === 'known') === true,
  };
}

/** Adds up the lengths of the added sections. A subtracted section is a hole in a wall and shortens nothing. */
export function measureWallRun({ area, wallHeightFt }: WallRunInputs): WallRun {
  const walls = area.sections
    .filter(({ operation }) => operation === 'add')
    .map(({ shape, lengthFt, widthFt, areaSqFt }) =>
      shape === 'known'
        ? {
            lengthFt: areaSqFt / wallHeightFt,
            heightFt: wallHeightFt,
            term: richText`${toQuantity(areaSqFt, 'sqFt')} ÷ ${toQuantity(wallHeightFt, 'ft')} high`,
          }
        : { lengthFt, heightFt: widthFt, term: toQuantity(lengthFt, 'ft') },
    );
  const lengthFt = walls.reduce((sum, wall) => sum + wall.lengthFt, 0);
  const isSingleLength = walls.length === 1 && area.sections.every(({ shape }) => shape !== 'known');
  const formula = joinRichText(
    walls.map(({ term }) => term),
    ' + ',
  );
  return {
    lengthFt,
    heightFt: Math.max(...walls.map(wall => wall.heightFt)),
    steps: isSingleLength ? [] : [{ label: 'Wall length', value: toQuantity(lengthFt, 'ft'), formula }],
  };
}
