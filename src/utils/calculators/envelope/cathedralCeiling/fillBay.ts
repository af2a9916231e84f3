import { BOARDS } from '../../../data/boards';
import { getAirImpermeableMinimumR, getZoneName, type ClimateZone } from '../../../data/climateZones';
import { FRAMING_MEMBERS } from '../../../data/framing';
import { richText, toQuantity } from '../../../units/quantity';
import { isAtLeast, removeFloatError, roundDown, roundUp } from '../../../units/rounding';
import { createInputError, type InputError } from '../../estimate';
import { findBestBatt, type FittedBatt } from '../../shared/battFit';
import { getOptionalBoard, type Board } from '../../shared/continuousBoard';
import { getDensePackRPerInch } from '../../shared/densePackFields';
import { getFoamRPerInch } from '../foamProduct';
import { isFoam, type BayInputs } from './inputs';

/** The layers of one rafter bay, from the deck down. */
export interface Bay {
  kind: 'bay';
  rafterDepthIn: number;
  /** 0 in an unvented roof. */
  gapIn: number;
  deckFoamIn: number;
  deckFoamR: number;
  /** The depth left for the material. */
  roomIn: number;
  /** 0 when no stock batt fits. */
  fillDepthIn: number;
  fillR: number;
  /** Set for the materials that fill a depth; batts have `fittedBatt` instead. */
  fillRPerInch?: number;
  fittedBatt?: FittedBatt;
  board?: Board;
  totalR: number;
}

function getRafterDepthIn({ rafterSize, measuredDepthIn }: BayInputs): number {
  return rafterSize === 'measured' ? measuredDepthIn : FRAMING_MEMBERS[rafterSize].depthIn;
}

/** Returns the closed-cell depth, in half inches, that meets the zone's air-impermeable minimum. */
export function getMinimumDeckFoamIn(zone: ClimateZone, rPerInch: number): number {
  return roundUp(getAirImpermeableMinimumR(zone) / rPerInch, 0.5);
}

/** Fills the bay with the best product that fits, and refuses assemblies that cannot be built or would rot the deck. */
export function fillBay(inputs: BayInputs, zone: ClimateZone | null): Bay | InputError {
  const { material, roofType, furringIn } = inputs;
  const rafterDepthIn = getRafterDepthIn(inputs);
  const gapIn = roofType === 'vented' ? Math.max(inputs.ventGapIn, inputs.baffleDepthIn) : 0;
  if (gapIn >= rafterDepthIn) {
    const path = inputs.baffleDepthIn > inputs.ventGapIn ? 'baffleDepthIn' : 'ventGapIn';
    return createInputError(
      path,
      richText`The gap must be less than the rafter’s ${toQuantity(rafterDepthIn, 'fractionIn')} to leave room for insulation`,
    );
  }
  const deckFoamIn = roofType === 'unvented' && !isFoam(material) ? inputs.deckFoamIn : 0;
  const roomIn = removeFloatError(rafterDepthIn + furringIn - gapIn - deckFoamIn);
  if (roomIn <= 0) {
    return createInputError('deckFoamIn', 'That fills the bay. Choose closed-cell foam as the material instead.');
  }
  if (isFoam(material) && inputs.foamDepthIn !== undefined && inputs.foamDepthIn > roomIn) {
    return createInputError('foamDepthIn', richText`The bay has room for ${toQuantity(roomIn, 'fractionIn')}`);
  }

  const { fillDepthIn, fillR, fillRPerInch, fittedBatt } = chooseFill(inputs, roomIn);
  const deckFoamR = roundDown(deckFoamIn * getFoamRPerInch(inputs, 'closed-cell'), 0.1);
  const board = getOptionalBoard(inputs);
  const totalR = removeFloatError(deckFoamR + fillR + (board?.rValue ?? 0));
  const bay: Bay = {
    kind: 'bay',
    rafterDepthIn,
    gapIn,
    deckFoamIn,
    deckFoamR,
    roomIn,
    fillDepthIn,
    fillR,
    fillRPerInch,
    fittedBatt,
    board,
    totalR,
  };
  return (roofType === 'unvented' && checkUnventedRoof(inputs, bay, zone)) || bay;
}

/** Dense-pack, spray foam and a compressed batt press on the baffles. */
export function needsRigidBaffles({ gapIn, fittedBatt, fillRPerInch }: Bay): boolean {
  return gapIn > 0 && (fittedBatt?.isCompressed === true || fillRPerInch !== undefined);
}

function chooseFill(
  inputs: BayInputs,
  roomIn: number,
): Pick<Bay, 'fillDepthIn' | 'fillR' | 'fillRPerInch' | 'fittedBatt'> {
  const { material } = inputs;
  if (material === 'fiberglass' || material === 'mineral-wool') {
    // A facing below closed-cell foam would enclose the batt between two vapor retarders.
    const facing = inputs.roofType === 'unvented' ? 'unfaced' : inputs.facing;
    const fittedBatt = findBestBatt(material, roomIn, inputs.allowsCompression, facing);
    return {
      fittedBatt,
      fillDepthIn: Math.min(fittedBatt?.batt.thicknessIn ?? 0, roomIn),
      fillR: fittedBatt?.rValue ?? 0,
    };
  }
  const fillRPerInch = isFoam(material) ? getFoamRPerInch(inputs, material) : getDensePackRPerInch(inputs);
  const fillDepthIn = isFoam(material) ? (inputs.foamDepthIn ?? roomIn) : roomIn;
  return { fillRPerInch, fillDepthIn, fillR: roundDown(fillDepthIn * fillRPerInch, 0.1) };
}

/** IRC R806.5. */
function checkUnventedRoof(inputs: BayInputs, bay: Bay, zone: ClimateZone | null): InputError | undefined {
  const { material } = inputs;
  if (zone === null) {
    return createInputError(
      'roofType',
      'An unvented roof needs foam against the deck, and how much depends on your climate zone. Tap “Look up my zone” below.',
    );
  }
  if (bay.board && BOARDS[bay.board.type].isFoilFaced) {
    return createInputError(
      'boardType',
      'Foil-faced board is a Class I vapor retarder and traps moisture in an unvented roof. Use another board.',
      { label: 'Switch to XPS', detail: 'It has no foil facing', patch: { boardType: 'xps' } },
    );
  }
  const minimumR = toQuantity(getAirImpermeableMinimumR(zone), 'r');
  if (isAtLeast(isFoam(material) ? bay.fillR : bay.deckFoamR, minimumR.value)) {
    return undefined;
  }
  const requirement = richText`An unvented roof in ${getZoneName(zone)} needs ${minimumR} of foam against the deck`;
  if (isFoam(material)) {
    return createInputError('foamDepthIn', richText`${requirement}; this gives ${toQuantity(bay.fillR, 'r')}.`);
  }
  const deckFoamIn = getMinimumDeckFoamIn(zone, getFoamRPerInch(inputs, 'closed-cell'));
  const hasRoom = deckFoamIn < bay.roomIn + bay.deckFoamIn;
  return createInputError(
    'deckFoamIn',
    richText`${bay.deckFoamIn === 0 ? 'Fiber alone lets moisture rot the deck. ' : ''}${requirement}.`,
    hasRoom
      ? {
          label: richText`Spray ${toQuantity(deckFoamIn, 'fractionIn')} of closed-cell first`,
          detail: 'The fiber goes directly below it',
          patch: { deckFoamIn },
        }
      : undefined,
  );
}
