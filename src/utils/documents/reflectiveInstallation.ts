import type { Field, ParsedInputs } from '../forms/fields';
import type { SavedCalculation } from '../records/savedCalculation';

export const HEAT_FLOW_NAMES = { down: 'Down', up: 'Up', horizontal: 'Horizontal' };

/** What 16 CFR 460.17 asks of reflective insulation. */
export interface ReflectiveRating {
  /** One thickness per air space. */
  airSpacesIn: number[];
  heatFlow: keyof typeof HEAT_FLOW_NAMES;
  rValue: number;
}

/** One row of the printed record's reflective table. */
export interface InstalledFoil {
  calculationLabel: string;
  part: string;
  product: string;
  /** Absent for a radiant barrier that is sold without an R-value. */
  rating?: ReflectiveRating;
}

interface FoilInputs extends Omit<ReflectiveRating, 'airSpacesIn'> {
  product: string;
  isRated: boolean;
  airSpaces: { thicknessIn: number }[];
}

export const FOIL_PART = 'Underside of the roof';
export const FOIL_PRODUCT = 'Radiant barrier';

const isRated = (inputs: ParsedInputs): boolean => inputs.isInstalled === true && inputs.isRated === true;

/** No rating has a default: each figure must come from the label. */
export const FOIL_RATING_FIELDS: Field[] = [
  {
    kind: 'toggle',
    key: 'isRated',
    label: 'Sold with an R-value',
    hint: 'As reflective insulation. Plain foil has none',
    isVisible: ({ isInstalled }) => isInstalled === true,
  },
  { kind: 'number', key: 'rValue', label: 'R-value', unit: 'r', max: 200, layout: 'row', isVisible: isRated },
  {
    kind: 'choice',
    key: 'heatFlow',
    label: 'Direction of heat flow',
    options: Object.entries(HEAT_FLOW_NAMES).map(([value, label]) => ({ value, label })),
    isVisible: isRated,
  },
  {
    kind: 'list',
    key: 'airSpaces',
    label: 'Air spaces',
    rowLabel: 'air space',
    defaultValue: [{}],
    minRowCount: 1,
    fields: [{ kind: 'number', key: 'thicknessIn', label: 'Air space thickness', unit: 'fractionIn', max: 60 }],
    isVisible: isRated,
  },
];

/** The radiant barrier calculator assigns no R-value, so its result lists no `installations`. */
export function installsFoil({ calculatorKey }: SavedCalculation): boolean {
  return calculatorKey === 'radiant-barrier';
}

export function createInstalledFoil(calculationLabel: string, parsedInputs: ParsedInputs): InstalledFoil {
  const inputs = parsedInputs as unknown as FoilInputs;
  const foil = { calculationLabel, part: FOIL_PART, product: inputs.product || FOIL_PRODUCT };
  if (!inputs.isRated) {
    return foil;
  }
  const airSpacesIn = inputs.airSpaces.map(({ thicknessIn }) => thicknessIn);
  return { ...foil, rating: { airSpacesIn, heatFlow: inputs.heatFlow, rValue: inputs.rValue } };
}
