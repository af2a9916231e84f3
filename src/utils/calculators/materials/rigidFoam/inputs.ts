import type { CodeAssembly } from '../../../data/codeMinimums';
import type { Area } from '../../../forms/area';
import type { BoardAnchorInputs, BoardTapeInputs, CapFastenerInputs } from '../../shared/boardAccessories';
import type { BoardInputs } from '../../shared/rigidBoard';

interface BoardLocation {
  name: string;
  part: string;
  assembly: CodeAssembly;
  isMasonry: boolean;
}

export const BOARD_LOCATIONS = {
  wall: { name: 'Wall', part: 'Walls', assembly: 'wall', isMasonry: false },
  basement: { name: 'Foundation', part: 'Foundation walls', assembly: 'basement', isMasonry: true },
  ceiling: { name: 'Ceiling', part: 'Ceiling', assembly: 'attic', isMasonry: false },
  floor: { name: 'Floor', part: 'Floor', assembly: 'floor', isMasonry: false },
} satisfies Record<string, BoardLocation>;

export interface RigidFoamInputs extends BoardInputs, BoardTapeInputs, CapFastenerInputs, BoardAnchorInputs {
  area: Area;
  location: keyof typeof BOARD_LOCATIONS;
  layerCount: '1' | '2' | '3';
  designTemperatureF: number;
  /** Insulation between the framing behind the board. It counts toward the code minimum only. */
  cavityR: number;
  wastePct: number;
  /** Fasteners are cap fasteners in framing and anchors in masonry. */
  attachment: 'adhesive' | 'fasteners' | 'both';
}

export function isOnMasonry({ location = 'wall' }: Partial<RigidFoamInputs>): boolean {
  return BOARD_LOCATIONS[location].isMasonry;
}
