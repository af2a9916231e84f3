import type { VaporAssembly } from '../../../diagrams/vaporSection';
import type { Area } from '../../../forms/area';
import type { ZoneInputs } from '../../shared/zoneField';
import type { Spacing } from '../../shared/commonFields';
import type { PolyethyleneRollSize, SheetingTapeInputs } from '../../shared/sheeting';
import type { StapleInputs } from '../../shared/staples';

export const VAPOR_ASSEMBLIES: Record<VaporAssembly, { name: string; description: string; side: string }> = {
  wall: { name: 'Framed wall', description: 'Above grade', side: 'On the room side of the studs' },
  ceiling: { name: 'Ceiling', description: 'Below a vented attic or roof', side: 'Below the insulation' },
  floor: { name: 'Floor', description: 'Over an unheated space', side: 'Above the insulation' },
  'unvented-roof': { name: 'Unvented roof', description: 'Foam against the deck', side: 'Below the foam' },
  basement: { name: 'Basement wall', description: 'Below grade', side: 'On the room side of the studs' },
  ground: { name: 'Crawl space ground', description: 'Bare earth', side: 'On the soil' },
};

/** Classes are those of IRC R702.7. A responsive membrane opens to vapor when the cavity is damp. */
export const RETARDERS = {
  polyethylene: { name: 'Polyethylene', className: 'Class I', description: 'Class I, 0.1 perm or less' },
  smart: { name: 'Smart membrane', className: 'Class II', description: 'Class II that opens to dry' },
  'retarder-paint': { name: 'Retarder paint', className: 'Class II', description: 'Class II, up to 1 perm' },
  'latex-paint': { name: 'Latex paint', className: 'Class III', description: 'Class III, the ordinary finish' },
};

export type Retarder = keyof typeof RETARDERS;

export interface VaporBarrierInputs extends ZoneInputs, SheetingTapeInputs, StapleInputs {
  assembly: VaporAssembly;
  area: Area;
  studSize: '2x4' | '2x6';
  /** Foam outside the studs. */
  continuousR: number;
  hasVentedCladding: boolean;
  retarder: Retarder | 'recommended';
  /** In mils, as a choice value. */
  thickness: string;
  rollSize: PolyethyleneRollSize;
  membraneRollWidthFt: number;
  membraneRollLengthFt: number;
  paintSqFtPerGallon: number;
  spacing: Spacing;
  /** Crawl space ground only. The wall length defaults to the area's perimeter. */
  wallLengthFt?: number;
  turnUpIn: number;
  lapIn: number;
  wastePct: number;
}
