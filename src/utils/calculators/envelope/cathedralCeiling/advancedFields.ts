import type { Field, FieldGroup, FieldGuidance } from '../../../forms/fields';
import type { CalculationContext } from '../../context';
import { createPackageAreaField, hasFacedBatts } from '../../shared/battFields';
import { getBattPackage } from '../../shared/battFit';
import { createBaffleLengthField, MIN_VENT_GAP_IN } from '../../shared/ceilingAccessories';
import { createWasteField } from '../../shared/commonFields';
import { createBoardOnFramingGroup, hasBoard } from '../../shared/continuousBoard';
import { createDensePackFields } from '../../shared/densePackFields';
import { DENSE_PACK_CELLULOSE_LB_PER_CU_FT } from '../../shared/densePackTakeoff';
import { createRowField, showWhen } from '../../shared/fieldBuilders';
import { createBaffleStapleField, createFlangeStapleField, createStapleBoxField } from '../../shared/staples';
import { createFoamProductFields } from '../foamProduct';
import { fillBay } from './fillBay';
import { getFoamType, isFoam, isVented, STOCK_FURRING_LENGTH_FT, type CathedralInputs } from './inputs';

/** A typed package area belongs to one batt, so it resets with anything that selects the batt. */
const BATT_SELECTION_KEYS = [
  'rafterSize',
  'measuredDepthIn',
  'spacing',
  'roofType',
  'ventGapIn',
  'baffleDepthIn',
  'material',
  'facing',
  'deckFoamIn',
  'allowsCompression',
  'furringIn',
];

const { density, bagWeight, rPerInch } = createDensePackFields<CathedralInputs>('material');

/** An incomplete depth leaves no batt that fits, and so no prefill. */
function getBagGuidance(inputs: Partial<CathedralInputs>, { zone }: CalculationContext): FieldGuidance {
  const bay = fillBay(inputs as CathedralInputs, zone);
  const batt = bay.kind === 'bay' ? bay.fittedBatt?.batt : undefined;
  return { prefill: batt && getBattPackage(batt, Number(inputs.spacing)).areaSqFt };
}

/** The batts of an unvented roof are unfaced, so only a vented one takes staples. */
const VENTED_ROOF_FIELDS: Field<CathedralInputs>[] = [
  createRowField('baffleDepthIn', 'Baffle depth', 'in', {
    hint: 'A deeper baffle widens the gap',
    defaultValue: MIN_VENT_GAP_IN,
    max: 6,
  }),
  createBaffleLengthField(),
  createBaffleStapleField(),
  ...showWhen<CathedralInputs>(hasFacedBatts, [createFlangeStapleField()]),
  createStapleBoxField(),
];

const FILL_FIELDS: Field<CathedralInputs>[] = [
  {
    ...createPackageAreaField<CathedralInputs>('packageAreaSqFt', 'Area per bag', BATT_SELECTION_KEYS),
    isVisible: ({ material }) => material === 'fiberglass' || material === 'mineral-wool',
    getGuidance: getBagGuidance,
  },
  ...showWhen<CathedralInputs>(
    ({ material }) => material === 'dense-pack',
    [{ ...density, min: DENSE_PACK_CELLULOSE_LB_PER_CU_FT }, bagWeight, rPerInch],
  ),
  { ...createWasteField<CathedralInputs>(0), isVisible: ({ material }) => !isFoam(material) },
  ...createFoamProductFields<CathedralInputs>('material', getFoamType),
  createRowField('furringLengthFt', 'Furring length', 'ft', {
    defaultValue: STOCK_FURRING_LENGTH_FT,
    min: 4,
    max: 20,
    isVisible: ({ furringIn = 0 }) => furringIn > 0,
  }),
];

export const ADVANCED_GROUPS: FieldGroup<CathedralInputs>[] = [
  { isAdvanced: true, title: 'Baffles and staples', fields: showWhen(isVented, VENTED_ROOF_FIELDS) },
  { isAdvanced: true, title: 'In the bays', fields: FILL_FIELDS },
  createBoardOnFramingGroup<CathedralInputs>(hasBoard),
];
