import type { Field } from '../../forms/fields';
import { createCountField } from './commonFields';
import { createIntegerField, createRowField, showWhen } from './fieldBuilders';
import { hasOpenings } from './openings';
import { createBoxSizeField } from './packageSizes';
import { CONCRETE_ANCHORS, FRAMING_NAILS, MAX_LUMBER_FT, MIN_STUD_FT, type WallFramingInputs } from './wallFraming';

/** The default rates are not verified. */
export function createWallFramingFields<Inputs extends WallFramingInputs>(defaultCornerCount: number): Field<Inputs>[] {
  return [
    createCountField('cornerCount', 'Corners', defaultCornerCount),
    createIntegerField('studsPerCorner', 'Extra studs per corner', {
      defaultValue: 2,
      min: 0,
      max: 6,
      isVisible: ({ cornerCount = 0 }) => cornerCount > 0,
    }),
    ...showWhen<Inputs>(hasOpenings, [
      createIntegerField('studsPerOpening', 'Extra studs per opening', { defaultValue: 2, min: 0, max: 8 }),
    ]),
    createRowField('plateLengthFt', 'Plate lumber length', 'ft', {
      defaultValue: MIN_STUD_FT,
      min: 6,
      max: MAX_LUMBER_FT,
    }),
    createIntegerField('nailsPerStud', 'Nails per stud', {
      hint: 'Top plate included',
      defaultValue: 6,
      min: 0,
      max: 30,
    }),
    createBoxSizeField('nailsPerBox', 'Nails per box', FRAMING_NAILS),
  ];
}

/** For a wall whose bottom plate is on concrete. */
export function createPlateAnchorFields<Inputs extends WallFramingInputs>(): Field<Inputs>[] {
  return [
    createIntegerField('anchorsPerPlate', 'Anchors per bottom plate', { defaultValue: 4, min: 0, max: 20 }),
    createBoxSizeField('plateAnchorsPerBox', 'Plate anchors per box', CONCRETE_ANCHORS),
  ];
}
