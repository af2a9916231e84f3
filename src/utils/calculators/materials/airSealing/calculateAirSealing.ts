import type { HouseLeaksGeometry } from '../../../diagrams/houseLeaks';
import { createAreaValue } from '../../../forms/area';
import { joinRichText, richText, toQuantity, type Quantity } from '../../../units/quantity';
import {
  createEmptyInputError,
  type Estimate,
  type InputError,
  type LineItem,
  type NextStep,
  type Notice,
  type Step,
} from '../../estimate';
import { CLEARANCE_NOTICES } from '../../shared/ceilingAccessories';
import { createSealantLineItem, SEALANTS, type SealantKey } from '../../shared/sealants';
import { addLengthWaste } from '../common/lengthWaste';
import { sumBy } from '../common/sumBy';
import type { AirSealingInputs } from './inputs';
import { listLeaks, type Leak, type SealantRole } from './leaks';
import { createGasketLineItem, listSealingParts } from './listSealingParts';

const SEALANT_NAMES: Record<SealantRole, string> = { foam: 'Foam', caulk: 'Caulk', fire: 'Flue sealant' };

const COMBUSTION_NOTICE: Notice = {
  tone: 'danger',
  title: 'Test fuel-burning appliances afterward',
  body: 'A tighter house can pull exhaust back down a flue. Have draft, spillage and carbon monoxide tested with every fan and the dryer running, and fit a CO alarm.',
};

const FLUE_NOTICE: Notice = {
  tone: 'warning',
  title: 'Never foam around a flue',
  body: 'Close the gap with sheet metal and high-temperature sealant only. Orange “fireblock” foam still burns.',
};

const FOAM_VAPOR_NOTICE: Notice = {
  tone: 'warning',
  title: 'Canned foam gives off flammable gas',
  body: 'Put out pilot lights and ventilate while you spray. Wear gloves and eye protection.',
};

const FOAM_GUN_LINE_ITEMS: LineItem[] = [
  { productKey: 'foam-gun', name: 'Foam gun', quantity: 1, unit: 'each', note: 'Gun cans do not work without one' },
  { productKey: 'foam-gun-cleaner', name: 'Foam gun cleaner', quantity: 1, unit: 'can' },
];

interface SealantTakeoff {
  role: SealantRole;
  steps: Step[];
  lineItem: LineItem;
}

/** Turns a checklist of leaks into feet of gap, then into whole cans, tubes and covers. */
export function calculateAirSealing(inputs: AirSealingInputs): Estimate<HouseLeaksGeometry> | InputError {
  const { area, outletCount } = inputs;
  const leaks = listLeaks(inputs);
  if (leaks.length === 0 && outletCount === 0) {
    return createEmptyInputError(inputs.sealsAttic ? 'topPlateFt' : 'sealsHouse', 'Add at least one leak to seal');
  }
  const sealants = [
    ...takeOffSealant(leaks, 'foam', inputs.wastePct, inputs.foamKind, inputs.foamYieldFt),
    ...takeOffSealant(leaks, 'caulk', inputs.wastePct, 'caulk', inputs.caulkYieldFt),
    ...takeOffSealant(leaks, 'fire', inputs.wastePct, 'fire-sealant', inputs.flueSealantYieldFt),
  ];
  const parts = listSealingParts(inputs);
  const partCount = sumBy(parts, ({ quantity }) => quantity);
  const usesFoam = sealants.some(({ role }) => role === 'foam');
  const tools = usesFoam && inputs.foamKind === 'gun-foam' && inputs.needsFoamGun ? FOAM_GUN_LINE_ITEMS : [];
  const lineItems = [...sealants.map(({ lineItem }) => lineItem), ...parts, ...tools];
  const mainPackages = getPackages(lineItems[0] as LineItem);
  const mainName = sealants[0] ? SEALANT_NAMES[sealants[0].role].toLowerCase() : 'gaskets';
  const gapLength = toQuantity(sumBy(leaks, getGapFt), 'overviewFt');
  const outlets = toQuantity(outletCount, 'number');
  const scope = leaks.length > 0 ? richText`${gapLength} of gaps` : richText`${outlets} outlets and switches`;
  const gasketStep: Step = {
    label: 'Gaskets to buy',
    value: getPackages(createGasketLineItem(inputs)),
    formula: richText`${outlets} outlets and switches ÷ ${inputs.gasketsPerPack} per pack, rounded up`,
  };
  return {
    kind: 'estimate',
    summary: { value: mainPackages, caption: `of ${mainName}`, detail: scope },
    synopsis: richText`${scope} · ${mainPackages} of ${mainName}`,
    steps: [...sealants.flatMap(({ steps }) => steps), ...(outletCount > 0 ? [gasketStep] : [])],
    totals:
      leaks.length > 0
        ? [
            { label: 'Gaps to seal', value: gapLength },
            { label: 'Covers and other parts', value: toQuantity(partCount, 'number') },
          ]
        : [],
    lineItems,
    notices: [
      COMBUSTION_NOTICE,
      FLUE_NOTICE,
      ...(usesFoam ? [FOAM_VAPOR_NOTICE] : []),
      ...(inputs.sealsAttic ? CLEARANCE_NOTICES : []),
    ],
    // With `hasCoversElsewhere` an attic estimate exists, and the next step would replace its inputs.
    nextSteps: area && !inputs.hasCoversElsewhere ? [createAtticStep(area.areaSqFt)] : undefined,
    geometry: {
      leaks: [
        ...leaks.map(leak => ({ site: leak.site, name: leak.name, amount: getAmount(leak) })),
        ...(outletCount > 0 ? [{ site: 'outlets' as const, name: 'Outlets', amount: outlets }] : []),
      ],
    },
  };
}

function createAtticStep(areaSqFt: number): NextStep {
  return {
    label: 'Insulate this attic',
    detail: 'Seal first, then blow',
    calculatorKey: 'attic-blown-in',
    values: { area: createAreaValue(areaSqFt) },
  };
}

function getPackages({ quantity, unit }: LineItem): Quantity {
  return toQuantity(quantity, unit);
}

function getAmount({ quantity, isLength }: Leak): Quantity {
  return toQuantity(quantity, isLength ? 'ft' : 'number');
}

function getGapFt({ quantity, gapFt }: Leak): number {
  return quantity * gapFt;
}

/** Returns one takeoff, or none when no leak takes this sealant. */
function takeOffSealant(
  allLeaks: Leak[],
  role: SealantRole,
  wastePct: number,
  productKey: SealantKey,
  yieldFt = SEALANTS[productKey].yieldFt,
): SealantTakeoff[] {
  const leaks = allLeaks.filter(({ sealant }) => sealant === role);
  if (leaks.length === 0) {
    return [];
  }
  const name = SEALANT_NAMES[role];
  const gapFt = sumBy(leaks, getGapFt);
  const waste = addLengthWaste(gapFt, wastePct);
  const lineItem = createSealantLineItem(productKey, waste.lengthFt, yieldFt);
  const terms = leaks.map(leak => {
    const seams = leak.gapFt > 1 ? ` × ${leak.gapFt} seams` : '';
    const amount = leak.isLength
      ? richText`${getAmount(leak)}${seams}`
      : richText`${getAmount(leak)} × ${toQuantity(leak.gapFt, 'ft')}`;
    return richText`${amount} (${leak.name.toLowerCase()})`;
  });
  const steps = [
    { label: `Gaps for ${name.toLowerCase()}`, value: toQuantity(gapFt, 'ft'), formula: joinRichText(terms, ' + ') },
    ...waste.steps,
    { label: `${name} to buy`, value: getPackages(lineItem), formula: richText`${lineItem.note ?? ''}, rounded up` },
  ];
  return [{ role, steps, lineItem }];
}
