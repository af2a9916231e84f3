import { abbreviateAlternative } from '../codes/targetOptions';
import { getZoneRowIndex, ZONE_ROWS, type ClimateZone } from '../data/climateZones';
import {
  ASSEMBLY_NAMES,
  getCodeAlternatives,
  type CodeAlternative,
  type CodeAssembly,
  type CodeEdition,
} from '../data/codeMinimums';
import { formatText } from '../units/format';
import type { UnitSystem } from '../units/units';
import { DIAGRAM_WIDTH, estimateTextWidth, type Diagram, type Shape } from './shapes';

const ROW_HEIGHT = 21;
const BAR_HEIGHT = 14;
const BAR_X = 72;
const LABEL_GAP = 6;

export interface ZoneMinimumsGeometry {
  assembly: CodeAssembly;
  edition: CodeEdition;
  /** The zone to emphasize. */
  zone: ClimateZone | null;
}

/** One bar per row of the code's table, for the row's first alternative: cavity R, then continuous R. */
export function drawZoneMinimums({ assembly, edition, zone }: ZoneMinimumsGeometry, unitSystem: UnitSystem): Diagram {
  const rows = ZONE_ROWS.map(row => {
    const alternative = getCodeAlternatives(row.zone, assembly, edition)[0] as CodeAlternative;
    return {
      ...alternative,
      name: `Zone ${row.label}`,
      text: formatText(abbreviateAlternative(alternative), unitSystem),
    };
  });
  const maxR = Math.max(...rows.map(row => row.cavityR + row.continuousR));
  const maxTextWidth = Math.max(...rows.map(row => estimateTextWidth(row.text)));
  const widthPerR = (DIAGRAM_WIDTH - BAR_X - 2 * LABEL_GAP - maxTextWidth) / maxR;

  const shapes = rows.flatMap(({ name, text, cavityR, continuousR }, rowIndex): Shape[] => {
    const isSelected = zone !== null && getZoneRowIndex(zone) === rowIndex;
    const y = rowIndex * ROW_HEIGHT + (ROW_HEIGHT - BAR_HEIGHT) / 2;
    const label = {
      kind: 'text',
      y: y + 11.5,
      color: isSelected ? 'accentText' : 'secondaryText',
      isBold: isSelected,
    } as const;
    const bar = {
      kind: 'rect',
      y,
      height: BAR_HEIGHT,
      radius: 3,
      opacity: isSelected || zone === null ? 1 : 0.45,
    } as const;
    const cavityWidth = cavityR * widthPerR;
    const totalWidth = (cavityR + continuousR) * widthPerR;
    return [
      { ...label, x: 0, text: name },
      { ...bar, x: BAR_X, width: cavityWidth, fill: 'fiberglass' },
      { ...bar, x: BAR_X + cavityWidth, width: totalWidth - cavityWidth, fill: 'board' },
      { ...label, x: BAR_X + totalWidth + (totalWidth > 0 ? LABEL_GAP : 0), text },
    ];
  });
  return {
    height: rows.length * ROW_HEIGHT,
    shapes,
    description: `${ASSEMBLY_NAMES[assembly]} minimums in the ${edition} IECC. ${rows.map(({ name, text }) => `${name}: ${text}.`).join(' ')}`,
  };
}
