import { BATTS } from '../../../data/batts';
import { BOARDS } from '../../../data/boards';
import { getAirImpermeableMinimumR, type ClimateZone } from '../../../data/climateZones';
import type { FormValues } from '../../../forms/fields';
import { richText, toQuantity, type RichText } from '../../../units/quantity';
import { isAtLeast, roundUp } from '../../../units/rounding';
import type { Suggestion } from '../../estimate';
import { getFoamRPerInch } from '../foamProduct';
import { fillBay, getMinimumDeckFoamIn, type Bay } from './fillBay';
import { isFoam, MATERIAL_NAMES, type BayInputs, type CathedralMaterial } from './inputs';

export const MAX_FURRING_IN = 12;
const FURRING_INCREMENT_IN = 0.25;
const FOAM_INCREMENT_IN = 0.5;

/** A typed R per inch belongs to the material it was typed for. */
const STOCK_R_PER_INCH: Partial<BayInputs> = { rPerInch: undefined, foamRPerInch: undefined };

interface Proposal {
  label: RichText;
  detail: RichText;
  changes: Partial<BayInputs>;
}

interface BayAndTarget {
  inputs: BayInputs;
  bay: Bay;
  targetR: number;
  zone: ClimateZone | null;
}

/** Lists changes that reach a target that the bay misses. */
export function listWaysToTarget(job: BayAndTarget): Suggestion[] {
  return verifyProposals(job, [
    proposeCompression(job),
    proposeBoard(job),
    proposeFurring(job) ?? proposeFurringWithBoard(job),
    ...proposeMaterials(job),
    ...proposeUnventedRoofs(job),
  ]);
}

/** Offers the least depth of spray foam that still reaches a target that the bay exceeds. */
export function suggestLessFoam(job: BayAndTarget): Suggestion[] {
  const { inputs, bay, targetR, zone } = job;
  if (!isFoam(inputs.material)) {
    return [];
  }
  const minimumR = inputs.roofType === 'unvented' && zone !== null ? getAirImpermeableMinimumR(zone) : 1;
  const foamR = Math.max(targetR - (bay.board?.rValue ?? 0), minimumR);
  const foamDepthIn = getFoamDepthIn(foamR, getFoamRPerInch(inputs, inputs.material));
  const savedPct = Math.round(100 * (1 - foamDepthIn / bay.fillDepthIn));
  const proposal: Proposal = {
    label: richText`Spray ${toQuantity(foamDepthIn, 'fractionIn')}`,
    detail: richText`${toQuantity(savedPct, 'percent')} less foam`,
    changes: { foamDepthIn },
  };
  return savedPct > 0 ? verifyProposals(job, [proposal]) : [];
}

/** `rValue` is first rounded up to 0.1, since a fill's R is rounded down to 0.1. */
function getFoamDepthIn(rValue: number, rPerInch: number): number {
  return roundUp(roundUp(rValue, 0.1) / rPerInch, FOAM_INCREMENT_IN);
}

/** Keeps the proposals that reach the target when the bay is filled again with them applied. */
function verifyProposals({ inputs, targetR, zone }: BayAndTarget, proposals: (Proposal | undefined)[]): Suggestion[] {
  return proposals.flatMap(proposal => {
    const bay = proposal && fillBay({ ...inputs, ...proposal.changes }, zone);
    if (!proposal || bay?.kind !== 'bay' || !isAtLeast(bay.totalR, targetR)) {
      return [];
    }
    return [
      {
        label: proposal.label,
        detail: proposal.detail,
        value: toQuantity(bay.totalR, 'r'),
        patch: toPatch(proposal.changes),
      },
    ];
  });
}

/** An undefined input is an empty field. */
function toPatch(changes: Partial<BayInputs>): FormValues {
  return Object.fromEntries(Object.entries(changes).map(([key, value]) => [key, value ?? null]));
}

function proposeCompression({ inputs }: BayAndTarget): Proposal | undefined {
  return inputs.material === 'fiberglass' && !inputs.allowsCompression
    ? {
        label: 'Compress a thicker batt',
        detail: 'Behind rigid baffles, at its reduced R',
        changes: { allowsCompression: true },
      }
    : undefined;
}

function proposeBoard({ inputs, bay, targetR }: BayAndTarget): Proposal | undefined {
  const boardType = inputs.roofType === 'vented' ? 'polyiso' : 'xps';
  const cavityR = bay.deckFoamR + bay.fillR;
  const board = BOARDS[boardType].stock.find(({ rValue }) => isAtLeast(cavityR + rValue, targetR));
  return (
    board && {
      label: `Add ${boardType === 'xps' ? 'XPS' : 'polyiso'} under the rafters`,
      detail: richText`${toQuantity(board.thicknessIn, 'fractionIn')} of board${cavityR > 0 ? richText` below the ${toQuantity(cavityR, 'r')} bay` : ''}`,
      changes: { boardType, boardThickness: String(board.thicknessIn) },
    }
  );
}

function proposeFurring({ inputs, bay, targetR }: BayAndTarget): Proposal | undefined {
  const neededR = targetR - bay.deckFoamR - (bay.board?.rValue ?? 0);
  if (bay.fillRPerInch !== undefined) {
    return createFurringProposal(inputs, bay, roundUp(neededR, 0.1) / bay.fillRPerInch, 'and fill the bay');
  }
  const thicknesses = BATTS.filter(batt => batt.material === inputs.material && batt.rValue >= neededR).map(
    batt => batt.thicknessIn,
  );
  return createFurringProposal(inputs, bay, Math.min(...thicknesses), 'for a thicker batt');
}

/** For a target above the thickest batt: the least furring at which a stock board makes up the rest. */
function proposeFurringWithBoard(job: BayAndTarget): Proposal | undefined {
  const { inputs, bay } = job;
  for (const batt of BATTS.filter(({ material, rValue }) => material === inputs.material && rValue > bay.fillR)) {
    const board = proposeBoard({ ...job, bay: { ...bay, fillR: batt.rValue } });
    const furring = board && createFurringProposal(inputs, bay, batt.thicknessIn, richText`and add ${board.detail}`);
    if (board && furring) {
      return {
        label: 'Deepen the rafters and add board',
        detail: furring.detail,
        changes: { ...furring.changes, ...board.changes },
      };
    }
  }
  return undefined;
}

function createFurringProposal(
  inputs: BayInputs,
  bay: Bay,
  neededRoomIn: number,
  purpose: RichText,
): Proposal | undefined {
  const furringIn = roundUp(inputs.furringIn + neededRoomIn - bay.roomIn, FURRING_INCREMENT_IN);
  if (furringIn <= inputs.furringIn || furringIn > MAX_FURRING_IN) {
    return undefined;
  }
  return {
    label: 'Deepen the rafters',
    detail: richText`Fur down ${toQuantity(furringIn, 'fractionIn')} ${purpose}`,
    changes: { furringIn, foamDepthIn: undefined },
  };
}

function proposeMaterials({ inputs }: BayAndTarget): Proposal[] {
  const materials = Object.keys(MATERIAL_NAMES) as CathedralMaterial[];
  return materials
    .filter(material => material !== inputs.material || inputs.foamDepthIn !== undefined)
    .map(material => ({
      label: material === inputs.material ? 'Fill the bay' : `Switch to ${MATERIAL_NAMES[material].toLowerCase()}`,
      detail: inputs.roofType === 'vented' ? 'Keeps the vent gap' : 'In the same rafters',
      changes: { material, foamDepthIn: undefined, ...(material !== inputs.material && STOCK_R_PER_INCH) },
    }));
}

function proposeUnventedRoofs({ inputs, bay, targetR, zone }: BayAndTarget): Proposal[] {
  if (zone === null || inputs.roofType === 'unvented') {
    return [];
  }
  const keptBoard = bay.board && !BOARDS[bay.board.type].isFoilFaced ? bay.board : undefined;
  const foamRPerInch = inputs.material === 'closed-cell' ? inputs.foamRPerInch : undefined;
  const rPerInch = getFoamRPerInch({ foamRPerInch }, 'closed-cell');
  const unvented: Partial<BayInputs> = { roofType: 'unvented', boardType: keptBoard?.type ?? 'none', foamRPerInch };
  const foamR = Math.max(targetR - (keptBoard?.rValue ?? 0), getAirImpermeableMinimumR(zone));
  const bayDepthIn = bay.roomIn + bay.gapIn;
  const foamDepthIn = Math.min(getFoamDepthIn(foamR, rPerInch), bayDepthIn);
  const deckFoamIn = getMinimumDeckFoamIn(zone, rPerInch);
  const fullFoam: Proposal = {
    label: 'Closed-cell foam, unvented',
    detail: richText`${toQuantity(foamDepthIn, 'fractionIn')} against the roof deck`,
    changes: { ...unvented, material: 'closed-cell', foamDepthIn },
  };
  const foamWithFiber: Proposal = {
    label: 'Foam plus fiber, unvented',
    detail: richText`${toQuantity(deckFoamIn, 'fractionIn')} of closed-cell, then ${MATERIAL_NAMES[inputs.material].toLowerCase()}`,
    changes: { ...unvented, deckFoamIn },
  };
  return isFoam(inputs.material) ? [fullFoam] : [foamWithFiber, fullFoam];
}
