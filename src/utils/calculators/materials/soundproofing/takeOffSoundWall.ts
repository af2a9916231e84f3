import { SHEET_AREA_SQ_FT, SHEETS } from '../../../data/boards';
import { richText, toQuantity } from '../../../units/quantity';
import { roundUp } from '../../../units/rounding';
import type { LineItem } from '../../estimate';
import { createDrywallLineItem } from '../../shared/drywall';
import { measureOpeningPerimeterFt } from '../../shared/openings';
import { createLinearLineItem } from '../../shared/packageSizes';
import { addWaste, countPackages, type Takeoff } from '../../shared/packages';
import { createSealantLineItem } from '../../shared/sealants';
import { takeOffWallFraming, type WallFrame } from '../../shared/wallFraming';
import { measureWallRun, type WallRun } from '../../shared/wallRuns';
import { takeOffAcousticBatts } from '../common/acousticBatts';
import { STOCK_CHANNEL_LENGTH_FT, type SoundAssembly, type SoundproofingInputs } from './inputs';

export interface SoundWallTakeoff extends Takeoff {
  sheetCount: number;
  /** True when the assembly needs new framing that no stock stud is long enough for. It is then not counted. */
  isTooTallToFrame: boolean;
}

/** Counts the framing, batts, drywall, channel, clips, compound, sealant and putty pads of one assembly. */
export function takeOffSoundWall(
  inputs: SoundproofingInputs,
  assembly: SoundAssembly,
  netSqFt: number,
): SoundWallTakeoff {
  const wall = measureWallRun(inputs);
  const frame = planNewFrame(inputs, assembly);
  const framing = frame && takeOffWallFraming(frame, wall, inputs);
  const drywall = takeOffDrywall(inputs, assembly, netSqFt);
  const parts = [
    ...(framing?.kind === 'framing' ? [framing] : []),
    takeOffCavity(inputs, assembly, netSqFt),
    ...takeOffChannel(inputs, assembly, wall),
    drywall,
  ];
  const perimeterFt = 2 * (wall.lengthFt + wall.heightFt) + measureOpeningPerimeterFt(inputs.openings);
  const lineItems: LineItem[] = [
    ...parts.flatMap(part => part.lineItems),
    {
      productKey: 'damping-compound',
      name: 'Damping compound, 28 oz',
      quantity: assembly.isDamped ? roundUp(((2 * netSqFt) / SHEET_AREA_SQ_FT) * inputs.compoundTubesPerSheet) : 0,
      unit: 'tube',
      note: `${inputs.compoundTubesPerSheet} per 4×8 sheet of the face layer, both sides`,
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
    isTooTallToFrame: framing?.kind === 'input-error',
    steps: [...wall.steps, ...parts.flatMap(part => part.steps)],
    lineItems: lineItems.filter(({ quantity }) => quantity > 0),
  };
}

/** Undefined for an assembly that goes on one row of existing studs. */
function planNewFrame(
  { spacing, hasFirstStudRow, isOnConcrete }: SoundproofingInputs,
  { framing }: SoundAssembly,
): WallFrame | undefined {
  const frame = { studSize: '2x4', spacingIn: Number(spacing), isOnConcrete } as const;
  switch (framing) {
    case 'single':
      return undefined;
    case 'staggered':
      return { ...frame, plateSize: '2x6', studRowCount: 2, plateRowCount: 1 };
    case 'double': {
      const rowCount = hasFirstStudRow ? 1 : 2;
      return { ...frame, plateSize: '2x4', studRowCount: rowCount, plateRowCount: rowCount };
    }
  }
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

function takeOffChannel(inputs: SoundproofingInputs, { decoupling }: SoundAssembly, wall: WallRun): Takeoff[] {
  if (!decoupling) {
    return [];
  }
  const length = toQuantity(wall.lengthFt, 'ft');
  const rowCount = roundUp((wall.heightFt * 12) / inputs.channelSpacingIn) + 1;
  const lapIn = inputs.channelLapIn;
  const pieceLength = toQuantity(inputs.channelLengthFt, 'ft');
  const channels = toQuantity(roundUp((rowCount * wall.lengthFt) / (pieceLength.value - lapIn / 12)), 'piece');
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
    lineItems: [
      createLinearLineItem(
        { productKey, name, unit: 'piece', stockLengthFt: STOCK_CHANNEL_LENGTH_FT },
        channels.value,
        pieceLength.value,
      ),
    ],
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
  const { count, step } = countPackages('Drywall to buy', waste.areaSqFt, SHEETS[inputs.drywallSize].areaSqFt, 'sheet');
  const note = 'Screws, tape and joint compound are not counted';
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
    lineItems: [createDrywallLineItem(Number(inputs.drywallThickness), inputs.drywallSize, count, note)],
  };
}
