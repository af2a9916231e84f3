import { SHEET_AREA_SQ_FT } from '../../../data/boards';
import type { Area } from '../../../forms/area';
import { formatTradeSize } from '../../../units/format';
import { richText, toQuantity } from '../../../units/quantity';
import { roundUp } from '../../../units/rounding';
import type { LineItem } from '../../estimate';
import { addWaste, countPackages, type Takeoff } from '../../shared/packages';
import { createSealantLineItem } from '../../shared/sealants';
import { takeOffAcousticBatts } from '../common/acousticBatts';
import { sumBy } from '../common/sumBy';
import type { SoundAssembly, SoundproofingInputs } from './inputs';

const CHANNEL_LENGTH_FT = 12;
const ASSUMED_WALL_HEIGHT_FT = 8;

interface WallSize {
  lengthFt: number;
  heightFt: number;
}

/** Counts the batts, drywall, channel, clips, compound, sealant and putty pads of one assembly. */
export function takeOffSoundWall(
  inputs: SoundproofingInputs,
  assembly: SoundAssembly,
  netSqFt: number,
): Takeoff & { sheetCount: number } {
  const wall = measureWall(inputs.area);
  const drywall = takeOffDrywall(inputs, assembly, netSqFt);
  const parts = [takeOffCavity(inputs, assembly, netSqFt), ...takeOffChannel(inputs, assembly, wall), drywall];
  const perimeterFt =
    2 * (wall.lengthFt + wall.heightFt) +
    sumBy(inputs.openings, ({ widthFt, heightFt, count }) => 2 * (widthFt + heightFt) * count);
  const lineItems: LineItem[] = [
    ...parts.flatMap(part => part.lineItems),
    {
      productKey: 'damping-compound',
      name: 'Damping compound, 28 oz',
      quantity: assembly.isDamped ? roundUp(((2 * netSqFt) / SHEET_AREA_SQ_FT) * inputs.compoundTubesPerSheet) : 0,
      unit: 'tube',
      note: `${inputs.compoundTubesPerSheet} per sheet of the face layer, both sides`,
    },
    createSealantLineItem('acoustic-sealant', roundUp(2 * perimeterFt), inputs.sealantYieldFt),
    {
      productKey: 'putty-pad',
      name: 'Acoustic putty pad',
      quantity: inputs.boxCount,
      unit: 'each',
      note: 'One per electrical box',
    },
  ];
  return {
    sheetCount: drywall.sheetCount,
    steps: parts.flatMap(part => part.steps),
    lineItems: lineItems.filter(({ quantity }) => quantity > 0),
  };
}

/** Returns one wall with the same gross area and the greatest height entered. */
function measureWall({ areaSqFt, sections }: Area): WallSize {
  const heightsFt = sections
    .filter(({ operation }) => operation === 'add')
    .map(({ shape, widthFt }) => (shape === 'known' ? ASSUMED_WALL_HEIGHT_FT : widthFt));
  const heightFt = Math.max(...heightsFt);
  return { lengthFt: areaSqFt / heightFt, heightFt };
}

function takeOffCavity(
  { spacing, packageAreaSqFt }: SoundproofingInputs,
  { framing }: SoundAssembly,
  netSqFt: number,
): Takeoff {
  if (framing !== 'double') {
    return takeOffAcousticBatts(spacing, netSqFt, packageAreaSqFt);
  }
  const { steps, lineItems } = takeOffAcousticBatts(spacing, 2 * netSqFt, packageAreaSqFt);
  const bothRows = {
    label: 'Both stud rows',
    value: toQuantity(2 * netSqFt, 'sqFt'),
    formula: richText`${toQuantity(netSqFt, 'sqFt')} × 2`,
  };
  return { steps: [bothRows, ...steps], lineItems };
}

function takeOffChannel(inputs: SoundproofingInputs, { decoupling }: SoundAssembly, wall: WallSize): Takeoff[] {
  if (!decoupling) {
    return [];
  }
  const length = toQuantity(wall.lengthFt, 'ft');
  const rowCount = roundUp((wall.heightFt * 12) / inputs.channelSpacingIn) + 1;
  const lapIn = inputs.channelLapIn;
  const channels = toQuantity(roundUp((rowCount * wall.lengthFt) / (CHANNEL_LENGTH_FT - lapIn / 12)), 'piece');
  const pieceLength = toQuantity(CHANNEL_LENGTH_FT, 'ft');
  const netLength = lapIn > 0 ? richText`(${pieceLength} − ${toQuantity(lapIn, 'in')} lap)` : pieceLength;
  const clipsPerRow = roundUp((wall.lengthFt * 12) / inputs.clipSpacingIn) + 1;
  const clipCount = rowCount * clipsPerRow;
  const [productKey, name] =
    decoupling === 'clips' ? ['hat-channel', 'Hat channel'] : ['resilient-channel', 'Resilient channel'];
  const channel: Takeoff = {
    steps: [
      {
        label: 'Channel rows',
        value: toQuantity(rowCount, 'number'),
        formula: richText`${toQuantity(wall.heightFt, 'ft')} high ÷ ${toQuantity(inputs.channelSpacingIn, 'in')}, rounded up, + 1`,
      },
      {
        label: name,
        value: channels,
        formula: richText`${rowCount} rows × ${length} ÷ ${netLength}, rounded up`,
      },
    ],
    lineItems: [{ productKey, name: `${name}, ${CHANNEL_LENGTH_FT} ft`, quantity: channels.value, unit: 'piece' }],
  };
  const clips: Takeoff = {
    steps: [
      {
        label: 'Clips',
        value: toQuantity(clipCount, 'number'),
        formula: richText`${rowCount} rows × ${clipsPerRow}, every ${toQuantity(inputs.clipSpacingIn, 'in')} and at both ends`,
      },
    ],
    lineItems: [{ productKey: 'isolation-clip', name: 'Sound isolation clip', quantity: clipCount, unit: 'each' }],
  };
  return decoupling === 'clips' ? [channel, clips] : [channel];
}

function takeOffDrywall(
  inputs: SoundproofingInputs,
  assembly: SoundAssembly,
  netSqFt: number,
): Takeoff & { sheetCount: number } {
  const keepsFarLayer = inputs.hasFarDrywall && assembly.framing === 'single';
  const layerCount = 2 * assembly.drywallLayerCount - (keepsFarLayer ? 1 : 0);
  const waste = addWaste(netSqFt * layerCount, inputs.wastePct);
  const { count, step } = countPackages('Drywall to buy', waste.areaSqFt, SHEET_AREA_SQ_FT, 'sheet');
  const thickness = formatTradeSize(Number(inputs.drywallThickness));
  return {
    sheetCount: count,
    steps: [
      {
        label: 'Drywall',
        value: toQuantity(netSqFt * layerCount, 'sqFt'),
        formula: richText`${toQuantity(netSqFt, 'sqFt')} × ${layerCount} new ${layerCount === 1 ? 'layer' : 'layers'}`,
      },
      ...waste.steps,
      step,
    ],
    lineItems: [
      {
        productKey: `drywall/${inputs.drywallThickness}`,
        name: `Drywall, ${thickness}, 4×8`,
        quantity: count,
        unit: 'sheet',
        packageAreaSqFt: SHEET_AREA_SQ_FT,
        note: 'Screws, tape and joint compound are not counted',
      },
    ],
  };
}
