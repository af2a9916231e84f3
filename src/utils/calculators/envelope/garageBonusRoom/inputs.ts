import type { BattFacing, BattMaterial } from '../../../data/batts';
import type { BoardType } from '../../../data/boards';
import type { CodeAssembly } from '../../../data/codeMinimums';
import type { FramingSize } from '../../../data/framing';
import type { BuildingPart } from '../../../diagrams/buildingSection';
import type { Area } from '../../../forms/area';
import type { Field } from '../../../forms/fields';
import type { Drywall } from '../../shared/ceilingLoad';
import type { Spacing } from '../../shared/commonFields';
import { getBoard, type Board, type BoardOnFramingInputs } from '../../shared/continuousBoard';
import { showWhen } from '../../shared/fieldBuilders';
import type { WallAreaInputs } from '../../shared/openings';
import type { Requirements } from '../../shared/requirements';
import type { FoamCanInputs } from '../../shared/sealants';
import type { BaffleStapleInputs } from '../../shared/staples';
import type { LevelingInputs } from '../atticBatts/levelBays';
import type { SupportWireInputs } from '../floorBatts/supportWires';

interface Part {
  name: string;
  /** Starts the labels of the part's fields. */
  labelPrefix: string;
  assembly: CodeAssembly;
  boardPosition?: string;
}

export const PARTS: Record<BuildingPart, Part> = {
  wall: { name: 'Walls', labelPrefix: 'Wall', assembly: 'wall', boardPosition: 'over the studs' },
  floor: { name: 'Floor', labelPrefix: 'Floor', assembly: 'floor', boardPosition: 'under the joists' },
  kneeWall: { name: 'Knee walls', labelPrefix: 'Knee wall', assembly: 'wall', boardPosition: 'on the attic side' },
  slope: { name: 'Slopes', labelPrefix: 'Slope', assembly: 'attic', boardPosition: 'under the rafters' },
  ceiling: { name: 'Ceiling', labelPrefix: 'Ceiling', assembly: 'attic' },
};

export const PART_KEYS = Object.keys(PARTS) as BuildingPart[];

/** Not verified. */
export const DEFAULT_KITS_PER_DOUBLE_DOOR = 2;

/** A board's type and thickness in inches, as one choice value. */
export type BoardChoice = 'none' | `${BoardType}/${number}`;

/** Every part has these fields, keyed by the part: "kneeWallTargetR". Only some parts have the optional ones. */
type PartInputs = Record<`${BuildingPart}Included`, boolean> &
  Record<`${BuildingPart}Framing`, FramingSize> &
  Record<`${BuildingPart}TargetR`, number> &
  Partial<Record<`${BuildingPart}ContinuousR`, number>> &
  Partial<Record<`${BuildingPart}PackageAreaSqFt`, number>> &
  Partial<Record<`${BuildingPart}Board`, BoardChoice>>;

export interface GarageInputs
  extends
    PartInputs,
    WallAreaInputs,
    SupportWireInputs,
    BoardOnFramingInputs,
    BaffleStapleInputs,
    FoamCanInputs,
    LevelingInputs {
  floorArea: Area;
  ceilingArea: Area;
  kneeWallLengthFt: number;
  kneeWallHeightFt: number;
  roomLengthFt: number;
  slopeLengthFt: number;
  slopeCount: '1' | '2';
  singleDoorCount: number;
  doubleDoorCount: number;
  kitsPerDoubleDoor: number;
  material: BattMaterial;
  facing: BattFacing;
  spacing: Spacing;
  ventGapIn: number;
  baffleLengthFt: number;
  drywall: Drywall;
  eaveLengthFt?: number;
  crosswisePackageAreaSqFt?: number;
  wastePct: number;
}

export function hasBatts(inputs: Partial<GarageInputs>): boolean {
  return PART_KEYS.some(part => inputs[`${part}Included`]);
}

export function showWithPart(part: BuildingPart, fields: Field<GarageInputs>[]): Field<GarageInputs>[] {
  const key = `${part}Included` as const;
  return showWhen(inputs => inputs[key] === true, fields);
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
