import type { BattFacing, BattMaterial } from '../../../data/batts';
import type { BoardType } from '../../../data/boards';
import type { CodeAssembly } from '../../../data/codeMinimums';
import type { FramingSize } from '../../../data/framing';
import type { BuildingPart } from '../../../diagrams/buildingSection';
import type { Area } from '../../../forms/area';
import type { Spacing } from '../../shared/commonFields';
import { getBoard, type Board } from '../../shared/continuousBoard';
import type { WallAreaInputs } from '../../shared/openings';
import type { Requirements } from '../../shared/requirements';
import type { SupportWireInputs } from '../floorBatts/supportWires';

export const PARTS: Record<BuildingPart, { name: string; assembly: CodeAssembly; boardPosition?: string }> = {
  wall: { name: 'Walls', assembly: 'wall', boardPosition: 'over the studs' },
  floor: { name: 'Floor', assembly: 'floor', boardPosition: 'under the joists' },
  kneeWall: { name: 'Knee walls', assembly: 'wall', boardPosition: 'on the attic side' },
  slope: { name: 'Slopes', assembly: 'attic', boardPosition: 'under the rafters' },
  ceiling: { name: 'Ceiling', assembly: 'attic' },
};

/** A board's type and thickness in inches, as one choice value. */
export type BoardChoice = 'none' | `${BoardType}/${number}`;

/** Every part has these fields, keyed by the part: "kneeWallTargetR". Only some parts have the optional ones. */
type PartInputs = Record<`${BuildingPart}Included`, boolean> &
  Record<`${BuildingPart}Framing`, FramingSize> &
  Record<`${BuildingPart}TargetR`, number> &
  Partial<Record<`${BuildingPart}ContinuousR`, number>> &
  Partial<Record<`${BuildingPart}PackageAreaSqFt`, number>> &
  Partial<Record<`${BuildingPart}Board`, BoardChoice>>;

export interface GarageInputs extends PartInputs, WallAreaInputs, SupportWireInputs {
  floorArea: Area;
  ceilingArea: Area;
  kneeWallLengthFt: number;
  kneeWallHeightFt: number;
  roomLengthFt: number;
  slopeLengthFt: number;
  slopeCount: '1' | '2';
  singleDoorCount: number;
  doubleDoorCount: number;
  material: BattMaterial;
  facing: BattFacing;
  spacing: Spacing;
  ventGapIn: number;
  eaveLengthFt?: number;
  crosswisePackageAreaSqFt?: number;
  wastePct: number;
  boardWastePct: number;
}

export function getPartRequirements(inputs: GarageInputs, part: BuildingPart): Requirements {
  return { targetR: inputs[`${part}TargetR`], continuousTargetR: inputs[`${part}ContinuousR`] ?? 0 };
}

export function getPartBoard(inputs: GarageInputs, part: BuildingPart): Board | undefined {
  const [type, thickness] = (inputs[`${part}Board`] ?? 'none').split('/');
  return thickness === undefined ? undefined : getBoard(type as BoardType, thickness);
}

export function toBoardChoice({ type, thicknessIn }: Board): BoardChoice {
  return `${type}/${thicknessIn}`;
}
