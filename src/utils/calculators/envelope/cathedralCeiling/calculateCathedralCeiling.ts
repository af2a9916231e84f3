import type { MaterialColor } from '../../../colors';
import { BOARDS } from '../../../data/boards';
import { getCeilingMinimumR } from '../../../data/codeMinimums';
import { FRAMING_MEMBERS } from '../../../data/framing';
import type { RafterBayGeometry } from '../../../diagrams/rafterBay';
import { joinRichText, richText, toQuantity, type RichText } from '../../../units/quantity';
import { isAtLeast } from '../../../units/rounding';
import type { CalculationContext } from '../../context';
import type { Estimate, InputError, Step } from '../../estimate';
import { describeBatt } from '../../shared/battChoice';
import { getCodeBadge } from '../../shared/codeCheck';
import { createBoardStep } from '../../shared/continuousBoard';
import { createShortfallStep, createSumSteps } from '../../shared/requirements';
import { getFoamRPerInch } from '../foamProduct';
import { fillBay, type Bay } from './fillBay';
import { isFoam, MATERIAL_NAMES, type CathedralInputs, type CathedralMaterial } from './inputs';
import { listCeilingNotices } from './listCeilingNotices';
import { measureCeiling } from './measureCeiling';
import { listInstallations, takeOffCeiling } from './takeOffCeiling';
import { listWaysToTarget, suggestLessFoam } from './waysToTarget';

const MATERIAL_COLOR_NAMES: Record<CathedralMaterial, MaterialColor> = {
  fiberglass: 'fiberglass',
  'mineral-wool': 'mineralWool',
  'dense-pack': 'cellulose',
  'open-cell': 'sprayFoam',
  'closed-cell': 'sprayFoam',
};

/** The R-value that fits a rafter bay after the vent gap (IRC R806.3) or in an unvented roof (R806.5), and what to buy. */
export function calculateCathedralCeiling(
  inputs: CathedralInputs,
  context: CalculationContext,
): Estimate<RafterBayGeometry> | InputError {
  const bay = fillBay(inputs, context.zone);
  if (bay.kind === 'input-error') {
    return bay;
  }
  const ceiling = measureCeiling(inputs);
  if (ceiling.kind === 'input-error') {
    return ceiling;
  }

  const { targetR } = inputs;
  const { zone, codeEdition } = context;
  const target = toQuantity(targetR, 'r');
  const totalR = toQuantity(bay.totalR, 'r');
  const area = toQuantity(ceiling.areaSqFt, 'sqFt');
  const reachesTarget = isAtLeast(bay.totalR, targetR);
  const shortfall = richText`${toQuantity(targetR - bay.totalR, 'r')} short of target`;
  const codeMinimumR = zone === null ? 0 : getCeilingMinimumR(zone, codeEdition);
  // Less foam must not take a ceiling that meets the code below it.
  const sufficientR = isAtLeast(bay.totalR, codeMinimumR) ? Math.max(targetR, codeMinimumR) : targetR;
  const suggestions = reachesTarget
    ? {
        title: richText`Enough for ${toQuantity(sufficientR, 'r')}`,
        items: suggestLessFoam({ inputs, bay, targetR: sufficientR, zone }),
      }
    : { title: richText`Ways to reach ${target}`, items: listWaysToTarget({ inputs, bay, targetR, zone }) };
  const takeoff = takeOffCeiling(inputs, bay, ceiling, context);
  return {
    kind: 'estimate',
    summary: {
      value: bay.totalR > 0 ? totalR : 'Nothing',
      caption: isFoam(inputs.material) && bay.fillDepthIn < bay.roomIn ? 'as sprayed' : 'fits',
      detail: reachesTarget ? richText`Reaches your ${target} target` : shortfall,
      badge:
        getCodeBadge(context, 'attic', bay.totalR) ??
        (reachesTarget ? undefined : { tone: 'warning', text: shortfall }),
    },
    synopsis: richText`${totalR} · ${area} · ${inputs.roofType}`,
    steps: [
      ...createBaySteps(inputs, bay),
      ...createSumSteps([bay.deckFoamR, bay.fillR, bay.board?.rValue ?? 0]),
      reachesTarget
        ? { label: 'Target reached', value: target, formula: richText`${totalR} is ${target} or more` }
        : createShortfallStep(targetR, bay.totalR),
      ...ceiling.steps,
      ...takeoff.steps,
    ],
    totals: [
      zone === null
        ? { label: 'Sloped area', value: area }
        : { label: 'Code minimum', value: toQuantity(codeMinimumR, 'r') },
      { label: 'Headroom lost', value: toQuantity(inputs.furringIn + (bay.board?.thicknessIn ?? 0), 'fractionIn') },
    ],
    lineItems: takeoff.lineItems,
    notices: listCeilingNotices(inputs, bay, context),
    suggestions: suggestions.items.length > 0 ? suggestions : undefined,
    installations: listInstallations(inputs, bay, ceiling),
    geometry: {
      rafterName: inputs.rafterSize === 'measured' ? undefined : FRAMING_MEMBERS[inputs.rafterSize].name,
      rafterDepthIn: bay.rafterDepthIn,
      spacingIn: Number(inputs.spacing),
      furringIn: inputs.furringIn,
      gapIn: bay.gapIn,
      deckFoamIn: bay.deckFoamIn,
      roomIn: bay.roomIn,
      fill: {
        name: MATERIAL_NAMES[inputs.material],
        depthIn: bay.fillDepthIn,
        rValue: bay.fillR,
        color: MATERIAL_COLOR_NAMES[inputs.material],
        isBatt: bay.fillRPerInch === undefined,
      },
      board: bay.board && { name: BOARDS[bay.board.type].name, thicknessIn: bay.board.thicknessIn },
    },
  };
}

function createBaySteps(inputs: CathedralInputs, bay: Bay): Step[] {
  const rafterDepth = toQuantity(bay.rafterDepthIn, 'fractionIn');
  const deckFoam = toQuantity(bay.deckFoamIn, 'fractionIn');
  const roomTerms: RichText[] = [rafterDepth];
  if (inputs.furringIn > 0) {
    roomTerms.push(richText`+ ${toQuantity(inputs.furringIn, 'fractionIn')} furring`);
  }
  if (bay.gapIn > 0) {
    roomTerms.push(
      richText`− ${toQuantity(bay.gapIn, 'fractionIn')} ${bay.gapIn > inputs.ventGapIn ? 'baffle' : 'vent gap'}`,
    );
  } else {
    roomTerms.push(bay.deckFoamIn > 0 ? richText`− ${deckFoam} foam` : 'with no vent gap');
  }

  const steps: Step[] = [
    {
      label: 'Rafter depth',
      value: rafterDepth,
      formula:
        inputs.rafterSize === 'measured' ? 'As measured' : `${FRAMING_MEMBERS[inputs.rafterSize].name}, actual size`,
    },
    {
      label: 'Room for insulation',
      value: toQuantity(bay.roomIn, 'fractionIn'),
      formula: joinRichText(roomTerms, ' '),
    },
  ];
  if (bay.deckFoamIn > 0) {
    steps.push({
      label: 'Closed-cell on the deck',
      value: toQuantity(bay.deckFoamR, 'r'),
      formula: richText`${deckFoam} × ${toQuantity(getFoamRPerInch(inputs, 'closed-cell'), 'rPerIn')}, rounded down`,
    });
  }
  steps.push(createFillStep(inputs.material, bay));
  if (bay.board) {
    steps.push(createBoardStep('Board under the rafters', bay.board));
  }
  return steps;
}

function createFillStep(material: CathedralMaterial, { fillR, fillDepthIn, fillRPerInch, fittedBatt }: Bay): Step {
  const value = toQuantity(fillR, 'r');
  const depth = toQuantity(fillDepthIn, 'fractionIn');
  if (fillRPerInch !== undefined) {
    return {
      label: MATERIAL_NAMES[material],
      value,
      formula: richText`${depth} × ${toQuantity(fillRPerInch, 'rPerIn')}, rounded down`,
    };
  }
  if (!fittedBatt) {
    return { label: 'Best batt that fits', value: 'None', formula: 'Every stock batt is thicker' };
  }
  const product = describeBatt(fittedBatt.batt);
  return {
    label: 'Best batt that fits',
    value,
    formula: fittedBatt.isCompressed ? richText`${product}, compressed to ${depth}` : product,
  };
}
