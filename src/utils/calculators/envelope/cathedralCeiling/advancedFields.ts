import type { Field, FieldGuidance } from '../../../forms/fields';
import type { CalculationContext } from '../../context';
import { createPackageAreaField } from '../../shared/battFields';
import { getBattPackage } from '../../shared/battFit';
import { BAFFLE_LENGTH_FT, MIN_VENT_GAP_IN } from '../../shared/ceilingAccessories';
import { createWasteField } from '../../shared/commonFields';
import { createBoardWasteField, hasBoard } from '../../shared/continuousBoard';
import { createDensePackFields } from '../../shared/densePackFields';
import { DENSE_PACK_CELLULOSE_LB_PER_CU_FT } from '../../shared/densePackTakeoff';
import { createFoamProductFields } from '../foamProduct';
import { fillBay } from './fillBay';
import { getFoamType, isFoam, isVented, type CathedralInputs } from './inputs';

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

export const ADVANCED_FIELDS: Field<CathedralInputs>[] = [
  {
    kind: 'number',
    key: 'baffleDepthIn',
    label: 'Baffle depth',
    hint: 'A deeper baffle widens the gap',
    unit: 'in',
    layout: 'row',
    defaultValue: MIN_VENT_GAP_IN,
    max: 6,
    isVisible: isVented,
  },
  {
    kind: 'number',
    key: 'baffleLengthFt',
    label: 'Baffle length',
    unit: 'ft',
    layout: 'row',
    defaultValue: BAFFLE_LENGTH_FT,
    min: 1,
    max: 12,
    isVisible: isVented,
  },
  {
    ...createPackageAreaField<CathedralInputs>('packageAreaSqFt', 'Area per bag', BATT_SELECTION_KEYS),
    isVisible: ({ material }) => material === 'fiberglass' || material === 'mineral-wool',
    getGuidance: getBagGuidance,
  },
  ...[{ ...density, min: DENSE_PACK_CELLULOSE_LB_PER_CU_FT }, bagWeight, rPerInch].map(
    (field): Field<CathedralInputs> => ({ ...field, isVisible: ({ material }) => material === 'dense-pack' }),
  ),
  { ...createWasteField<CathedralInputs>(0), isVisible: ({ material }) => !isFoam(material) },
  createBoardWasteField<CathedralInputs>(hasBoard),
  ...createFoamProductFields<CathedralInputs>('material', getFoamType),
];
