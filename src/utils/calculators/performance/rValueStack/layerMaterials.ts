import type { MaterialColor } from '../../../colors';
import { BATTS, type Batt } from '../../../data/batts';
import { BOARD_TYPES, BOARDS, type BoardType } from '../../../data/boards';
import { BUNDLED_MATERIALS, FIBER_COLORS } from '../../../data/looseFillMaterials';
import { SPRAY_FOAMS } from '../../../data/sprayFoams';
import type { SectionLayer } from '../../../diagrams/layeredSection';

interface BaseMaterial {
  name: string;
  /** Without it the layer is drawn as an air space. */
  color?: MaterialColor;
  texture?: SectionLayer['texture'];
  /** Where it usually sits. Absent for a finish or a structure, which is always continuous. */
  usualPosition?: 'cavity' | 'continuous';
}

export type LayerMaterial = BaseMaterial &
  (
    | { kind: 'typed' }
    | { kind: 'batt'; batts: Batt[] }
    | { kind: 'board'; boardType: BoardType }
    | { kind: 'per-inch'; rPerInch: number; usualThicknessIn?: number }
    | { kind: 'fixed'; rValue: number; thicknessIn: number }
  );

function createSolid(name: string, color: MaterialColor, rPerInch: number, usualThicknessIn: number): LayerMaterial {
  return {
    kind: 'per-inch',
    name,
    color,
    rPerInch,
    usualThicknessIn,
    texture: color === 'concrete' ? 'speckled' : 'solid',
  };
}

function createFinish(name: string, color: MaterialColor, rValue: number, thicknessIn: number): LayerMaterial {
  return { kind: 'fixed', name, color, rValue, thicknessIn };
}

function createBatts(material: Batt['material'], name: string): LayerMaterial {
  const batts = BATTS.filter(batt => batt.material === material);
  return { kind: 'batt', name, batts, color: FIBER_COLORS[material], texture: 'batt', usualPosition: 'cavity' };
}

function createFill(
  name: string,
  color: MaterialColor,
  rPerInch: number,
  texture: SectionLayer['texture'],
): LayerMaterial {
  return { kind: 'per-inch', name, color, rPerInch, texture, usualPosition: 'cavity' };
}

export const SOFTWOOD_R_PER_INCH = 1.25;

/** The keys are stored in drafts and templates. Building materials follow NREL OpenStudio-HPXML. */
export const LAYER_MATERIALS: Record<string, LayerMaterial> = {
  typed: { kind: 'typed', name: 'Known R-value', color: 'film', usualPosition: 'continuous' },
  'fiberglass-batt': createBatts('fiberglass', 'Fiberglass batt'),
  'mineral-wool-batt': createBatts('mineral-wool', 'Mineral wool batt'),
  ...Object.fromEntries(
    BUNDLED_MATERIALS.filter(({ source }) => source === 'generic').map(({ id, name, fiber, rPerInch }) => [
      `blown-${id}`,
      createFill(`Blown ${name.toLowerCase()}`, FIBER_COLORS[fiber], rPerInch, 'loose'),
    ]),
  ),
  ...Object.fromEntries(
    Object.entries(SPRAY_FOAMS).map(([foamType, { name, rPerInch }]) => [
      foamType,
      createFill(name, 'sprayFoam', rPerInch, 'speckled'),
    ]),
  ),
  ...Object.fromEntries(
    BOARD_TYPES.map((boardType): [string, LayerMaterial] => [
      boardType,
      {
        kind: 'board',
        name: `${BOARDS[boardType].name} board`,
        boardType,
        color: 'board',
        usualPosition: 'continuous',
      },
    ]),
  ),
  drywall: createSolid('Drywall', 'drywall', 0.9, 0.5),
  osb: createSolid('OSB sheathing', 'wood', 1.25, 0.5),
  softwood: createSolid('Softwood', 'wood', SOFTWOOD_R_PER_INCH, 1.5),
  'air-space': { kind: 'fixed', name: 'Closed air space', rValue: 1, thicknessIn: 3.5, usualPosition: 'cavity' },
  concrete: createSolid('Poured concrete', 'concrete', 0.08, 8),
  block: createSolid('Concrete block', 'concrete', 0.2, 8),
  brick: createSolid('Brick', 'soil', 0.18, 4),
  stucco: createSolid('Stucco', 'concrete', 0.22, 1),
  'vinyl-siding': createFinish('Vinyl siding', 'metal', 0.6, 0.375),
  'wood-siding': createFinish('Wood siding', 'wood', 1.06, 0.75),
  'fiber-cement': createFinish('Fiber cement siding', 'concrete', 0.21, 0.375),
  shingles: createFinish('Asphalt shingles', 'roofing', 0.22, 0.25),
  carpet: createFinish('Carpet and pad', 'soil', 2.08, 0.5),
};

export function getLayerMaterial(materialId = 'typed'): LayerMaterial {
  const material = LAYER_MATERIALS[materialId];
  if (!material) {
    throw new RangeError(`LAYER_MATERIALS has no material with materialId=${materialId}`);
  }
  return material;
}
