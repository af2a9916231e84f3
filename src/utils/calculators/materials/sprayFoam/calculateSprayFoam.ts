import { LUMBER_SIZES, FRAMING_MEMBERS } from '../../../data/framing';
import { DEFAULT_YIELD_LOSS_PCT, SPRAY_FOAMS, type FoamType } from '../../../data/sprayFoams';
import type { FoamCavityGeometry } from '../../../diagrams/foamCavity';
import { sumSections } from '../../../forms/area';
import { formatCount } from '../../../units/format';
import { richText, toQuantity } from '../../../units/quantity';
import { isAtLeast, roundToDecimals, roundUp } from '../../../units/rounding';
import type { CalculationContext } from '../../context';
import {
  createInputError,
  type ComparisonTable,
  type Estimate,
  type InputError,
  type LineItem,
  type Step,
  type Suggestion,
} from '../../estimate';
import { createTargetStep, getCodeBadge } from '../../shared/codeCheck';
import { createAreaStep } from '../../shared/packages';
import { describeCost } from '../../shared/describeCost';
import { sumBy } from '../common/sumBy';
import { getFramingMember, getTargetR, planFoamLayer, THICKNESS_INCREMENT_IN, type FoamLayer } from './foamLayer';
import { FOAM_LOCATIONS, type SprayFoamInputs } from './inputs';
import { listFoamNotices } from './listFoamNotices';
import { takeOffLayer } from './takeOffLayer';

const FOAM_TYPES: FoamType[] = ['open-cell', 'closed-cell'];

/** Board feet, lifts and whole kits or drum sets, from a thickness or a target R. */
export function calculateSprayFoam(
  inputs: SprayFoamInputs,
  context: CalculationContext,
): Estimate<FoamCavityGeometry> | InputError {
  const { location, pitch } = inputs;
  const area = sumSections(inputs.area.sections.map(section => ({ ...section, pitch })));
  const member = getFramingMember(inputs);
  const layer = planFoamLayer(inputs);
  const thickness = toQuantity(layer.thicknessIn, 'fractionIn');
  const rValue = toQuantity(layer.rValue, 'r');
  if (layer.isLimitedByCavity && inputs.sizing === 'thickness') {
    return createInputError('thicknessIn', richText`A ${member?.name ?? ''} wall holds only ${thickness}`, {
      label: 'Fill the cavity',
      detail: richText`Spray ${thickness}`,
      value: rValue,
      patch: { thicknessIn: layer.thicknessIn },
    });
  }

  const takeoff = takeOffLayer(inputs, layer, area.areaSqFt);
  const packages = toQuantity(
    sumBy(takeoff.lineItems, ({ quantity }) => quantity),
    inputs.foamSupply === 'kits' ? 'kit' : 'set',
  );
  const boardFt = toQuantity(takeoff.boardFt, 'boardFt');
  const { name } = SPRAY_FOAMS[layer.foamType];
  const [cavityR, continuousR] = member ? [layer.rValue, inputs.continuousR] : [0, layer.rValue + inputs.continuousR];
  const suggestions = [...suggestWaysToTarget(inputs, layer), ...suggestDrumSets(inputs, layer, takeoff.boardFt)];
  return {
    kind: 'estimate',
    summary: {
      value: packages,
      caption: `of ${name.toLowerCase()}`,
      detail: richText`${boardFt} · ${rValue}`,
      badge: layer.isLimitedByCavity
        ? { tone: 'warning', text: richText`Short of ${toQuantity(getTargetR(inputs), 'r')}` }
        : getCodeBadge(context, location, cavityR, continuousR),
    },
    synopsis: richText`${rValue} · ${toQuantity(area.areaSqFt, 'sqFt')} · ${boardFt}`,
    steps: [...createThicknessSteps(inputs, layer, context), createAreaStep('Area', area), ...takeoff.steps],
    totals: [
      { label: 'Foam in place', value: boardFt },
      { label: 'Volume', value: toQuantity(takeoff.boardFt / 12, 'cuFt') },
      { label: 'Finished R-value', value: rValue },
      { label: 'Each lift', value: toQuantity(roundToDecimals(layer.thicknessIn / layer.liftCount, 2), 'in') },
    ],
    lineItems: [...takeoff.lineItems, ...listAccessories(inputs, area.areaSqFt)],
    notices: listFoamNotices(inputs, layer, context),
    tables: [compareFoamTypes(inputs, area.areaSqFt, context)],
    suggestions: suggestions.length > 0 ? { title: 'Worth a look', items: suggestions } : undefined,
    installations: [
      {
        part: FOAM_LOCATIONS[location].part,
        product: name,
        areaSqFt: area.areaSqFt,
        rValue: layer.rValue,
        thicknessIn: layer.thicknessIn,
        isFromLabel: false,
      },
    ],
    geometry: {
      surface: location,
      member,
      spacingIn: Number(inputs.spacing),
      isClosedCell: layer.foamType === 'closed-cell',
      thicknessIn: layer.thicknessIn,
      rValue: layer.rValue,
      liftCount: layer.liftCount,
      covering: inputs.covering,
    },
  };
}

function createThicknessSteps(inputs: SprayFoamInputs, layer: FoamLayer, context: CalculationContext): Step[] {
  const thickness = toQuantity(layer.thicknessIn, 'fractionIn');
  const rPerInch = toQuantity(layer.rPerInch, 'rPerIn');
  const steps: Step[] = [];
  if (inputs.sizing === 'target') {
    const targetR = getTargetR(inputs);
    steps.push(createTargetStep(context, inputs.location, targetR), {
      label: 'Required thickness',
      value: toQuantity(layer.requiredIn, 'fractionIn'),
      formula: richText`${toQuantity(targetR, 'r')} ÷ ${rPerInch}, up to the next ${toQuantity(THICKNESS_INCREMENT_IN, 'fractionIn')}`,
    });
  }
  if (layer.isLimitedByCavity) {
    steps.push({
      label: 'The wall holds',
      value: thickness,
      formula: `${getFramingMember(inputs)?.name} cavity, filled`,
    });
  }
  return [
    ...steps,
    { label: 'R-value', value: toQuantity(layer.rValue, 'r'), formula: richText`${thickness} × ${rPerInch}` },
    {
      label: 'Lifts',
      value: toQuantity(layer.liftCount, 'number'),
      formula: richText`${thickness} ÷ ${toQuantity(layer.maxLiftIn, 'fractionIn')} per lift, rounded up`,
    },
  ];
}

function listAccessories({ covering, coatingSqFtPerPail, crewCount }: SprayFoamInputs, areaSqFt: number): LineItem[] {
  const gearNote = 'One per person';
  return [
    {
      productKey: 'foam-fire-coating',
      name: 'Intumescent coating, 5 gal',
      quantity: covering === 'coating' ? roundUp(areaSqFt / coatingSqFtPerPail) : 0,
      unit: 'pail',
      note: richText`${toQuantity(areaSqFt, 'sqFt')} ÷ ${toQuantity(coatingSqFtPerPail, 'sqFt')} per pail`,
    },
    { productKey: 'coveralls', name: 'Hooded coveralls and gloves', quantity: crewCount, unit: 'set', note: gearNote },
    {
      productKey: 'respirator-cartridges',
      name: 'Organic vapor and P100 cartridges',
      quantity: crewCount,
      unit: 'pack',
      note: gearNote,
    },
  ];
}

function compareFoamTypes(inputs: SprayFoamInputs, areaSqFt: number, context: CalculationContext): ComparisonTable {
  const rows = FOAM_TYPES.map(foamType => {
    const layer = planFoamLayer(inputs, foamType);
    const { lineItems } = takeOffLayer(inputs, layer, areaSqFt);
    return {
      label: SPRAY_FOAMS[foamType].name,
      isSelected: foamType === inputs.foamType,
      patch: { foamType },
      cells: [
        toQuantity(layer.thicknessIn, 'fractionIn'),
        toQuantity(layer.rValue, 'r'),
        toQuantity(
          sumBy(lineItems, ({ quantity }) => quantity),
          'number',
        ),
        describeCost(lineItems, context),
      ],
    };
  });
  return {
    title: 'Open or closed cell',
    columns: ['Thickness', 'R-value', inputs.foamSupply === 'kits' ? 'Kits' : 'Sets', 'Cost'],
    rows,
    footnote: 'Tap a foam to switch. Closed cell also resists water and vapor. Costs come from your price book.',
  };
}

function suggestWaysToTarget(inputs: SprayFoamInputs, layer: FoamLayer): Suggestion[] {
  if (!layer.isLimitedByCavity) {
    return [];
  }
  const suggestions: Suggestion[] = [];
  const closedCell = planFoamLayer(inputs, 'closed-cell');
  if (!closedCell.isLimitedByCavity) {
    suggestions.push({
      label: 'Switch to closed cell',
      detail: richText`${toQuantity(closedCell.thicknessIn, 'fractionIn')} reaches the target`,
      value: toQuantity(closedCell.rValue, 'r'),
      patch: { foamType: 'closed-cell' },
    });
  }
  const framingSize = LUMBER_SIZES.find(size => isAtLeast(FRAMING_MEMBERS[size].depthIn, layer.requiredIn));
  if (framingSize) {
    suggestions.push({
      label: `Frame with ${FRAMING_MEMBERS[framingSize].name}`,
      detail: richText`Holds the ${toQuantity(layer.requiredIn, 'fractionIn')} needed`,
      value: toQuantity(planFoamLayer({ ...inputs, framingSize }).rValue, 'r'),
      patch: { framingSize },
    });
  }
  return suggestions;
}

/** Offers drum sets once a job in kits would use most of one. */
function suggestDrumSets(inputs: SprayFoamInputs, { foamType }: FoamLayer, boardFt: number): Suggestion[] {
  const lossPct = inputs.yieldLossPct ?? DEFAULT_YIELD_LOSS_PCT.drums;
  const setShare = boardFt / (1 - lossPct / 100) / SPRAY_FOAMS[foamType].drumSetBoardFt;
  if (inputs.foamSupply === 'drums' || setShare < 0.5) {
    return [];
  }
  return [
    {
      label: 'Price it as drum sets',
      detail: 'A job this size usually goes to a spray rig',
      value: formatCount(roundUp(setShare), 'set'),
      patch: { foamSupply: 'drums' },
    },
  ];
}
