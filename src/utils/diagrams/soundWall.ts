import { FRAMING_MEMBERS } from '../data/framing';
import { richText, toQuantity } from '../units/quantity';
import type { UnitSystem } from '../units/units';
import { drawLayeredSection, type SectionLayer, type SectionLayout } from './layeredSection';
import { drawSolid } from './materialFills';
import type { Box, Diagram, Shape } from './shapes';

export interface SoundWallConstruction {
  framing: 'single' | 'staggered' | 'double';
  /** On each side. */
  drywallLayerCount: 1 | 2;
  decoupling?: 'channel' | 'clips';
  isDamped: boolean;
}

export interface SoundWallGeometry extends SoundWallConstruction {
  spacingIn: number;
  drywallIn: number;
}

const STUD_DEPTH_IN = FRAMING_MEMBERS['2x4'].depthIn;
const STAGGERED_PLATE_IN = FRAMING_MEMBERS['2x6'].depthIn;
const DOUBLE_WALL_GAP_IN = 1;
const CLIP_GAP: SectionLayer = { thicknessIn: 0.75, label: 'Isolation clips', labelColor: 'accentText' };
const DECOUPLING_LAYERS: Record<'channel' | 'clips', SectionLayer[]> = {
  channel: [{ thicknessIn: 0.5, color: 'metal', label: 'Resilient channel', labelColor: 'accentText' }],
  clips: [CLIP_GAP, { thicknessIn: 0.875, color: 'metal', label: 'Hat channel' }],
};

/** Returns the wall's layers from the far side to the near side. */
export function listSoundWallLayers(geometry: SoundWallGeometry): SectionLayer[] {
  const { drywallIn, drywallLayerCount, decoupling } = geometry;
  const sheet: SectionLayer = { thicknessIn: drywallIn, color: 'drywall' };
  const face = {
    ...sheet,
    label: richText`${drywallLayerCount > 1 ? '2 × ' : ''}${toQuantity(drywallIn, 'fractionIn')} drywall`,
  };
  const compound: SectionLayer[] = geometry.isDamped ? [{ thicknessIn: 0, color: 'film' }] : [];
  const labeledCompound = compound.map((layer): SectionLayer => ({
    ...layer,
    label: 'Compound',
    labelColor: 'accentText',
  }));
  const innerSheet = drywallLayerCount > 1 ? [sheet] : [];
  return [
    face,
    ...compound,
    ...innerSheet,
    ...listCavityLayers(geometry),
    ...(decoupling ? DECOUPLING_LAYERS[decoupling] : []),
    ...innerSheet,
    ...labeledCompound,
    face,
  ];
}

/** Section through the wall, seen from above. */
export function drawSoundWall(geometry: SoundWallGeometry, unitSystem: UnitSystem): Diagram {
  const layers = listSoundWallLayers(geometry);
  const clipIndex = layers.indexOf(CLIP_GAP);
  return drawLayeredSection(
    { title: 'Sound wall section', orientation: 'floor', layers, sideLabels: ['Far side', 'Your side'] },
    unitSystem,
    layout => ({ shapes: clipIndex < 0 ? [] : drawClips(layout, clipIndex, geometry.spacingIn), callouts: [] }),
  );
}

function listCavityLayers({ framing, spacingIn }: SoundWallGeometry): SectionLayer[] {
  const batts: SectionLayer = {
    thicknessIn: STUD_DEPTH_IN,
    color: 'mineralWool',
    texture: 'batt',
    framing: { spacingIn },
  };
  const labeledBatts: SectionLayer = { ...batts, label: 'Acoustic batts', labelColor: 'text' };
  if (framing === 'double') {
    const gapLabel = richText`${toQuantity(DOUBLE_WALL_GAP_IN, 'fractionIn')} air gap`;
    return [labeledBatts, { thicknessIn: DOUBLE_WALL_GAP_IN, label: gapLabel, labelColor: 'accentText' }, batts];
  }
  if (framing === 'staggered') {
    return [
      {
        thicknessIn: STAGGERED_PLATE_IN - STUD_DEPTH_IN,
        framing: { spacingIn, depthIn: STUD_DEPTH_IN },
        label: 'Staggered studs',
        labelColor: 'accentText',
      },
      { ...labeledBatts, framing: { spacingIn, offsetIn: spacingIn / 2 } },
    ];
  }
  return [labeledBatts];
}

/** Draws a clip below each of the two studs in view, which are centered in the section. */
function drawClips({ boxes, scale }: SectionLayout, clipIndex: number, spacingIn: number): Shape[] {
  const { x, y, width, height } = boxes[clipIndex] as Box;
  const clipWidth = 1.25 * scale;
  return [-1, 1].flatMap(side =>
    drawSolid({ x: x + (width + side * spacingIn * scale - clipWidth) / 2, y, width: clipWidth, height }, 'film'),
  );
}
