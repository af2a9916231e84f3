import { BOARDS } from '../data/boards';
import { richText, toQuantity } from '../units/quantity';
import type { UnitSystem } from '../units/units';
import { drawFlowArrow, type Point } from './annotations';
import { drawLayeredSection, type LayeredSection, type SectionLayer } from './layeredSection';
import type { Box, Diagram, Shape } from './shapes';

export type VaporAssembly = 'wall' | 'ceiling' | 'floor' | 'unvented-roof' | 'basement' | 'ground';

export interface VaporSectionGeometry {
  assembly: VaporAssembly;
  studDepthIn: number;
  continuousR: number;
  lapIn: number;
  retarder: { name: string; className: string; isPaint: boolean; isRefused: boolean };
}

const FILM_IN = 0.4;
const ARROW_SPACE_IN = 3.5;
const DRYWALL: SectionLayer = { thicknessIn: 0.5, color: 'drywall' };
/** The space that the vapor comes from, drawn as a layer so that it holds the arrows. */
const VAPOR_SOURCE: SectionLayer = { thicknessIn: ARROW_SPACE_IN, label: 'Indoor vapor', labelColor: 'info' };

/** Section with the retarder in its place and the vapor that it stops. */
export function drawVaporSection(geometry: VaporSectionGeometry, unitSystem: UnitSystem): Diagram {
  const section = describeSection(geometry);
  const sourceIndex = geometry.assembly === 'floor' ? 0 : section.layers.length - 1;
  return drawLayeredSection(section, unitSystem, ({ boxes }) => ({
    shapes: drawVaporArrows(boxes[sourceIndex] as Box, geometry.assembly),
    callouts: [],
  }));
}

function describeSection({
  assembly,
  studDepthIn,
  continuousR,
  lapIn,
  retarder,
}: VaporSectionGeometry): LayeredSection {
  // A refused product is drawn as a gap, so that the drawing never shows it installed.
  const film: SectionLayer = retarder.isRefused
    ? { thicknessIn: 0, label: `No ${retarder.name.toLowerCase()}`, labelColor: 'danger' }
    : {
        thicknessIn: FILM_IN,
        color: 'film',
        label: retarder.name,
        detail: retarder.className,
        labelColor: 'accentText',
      };
  const lining = retarder.isPaint ? [DRYWALL, film, VAPOR_SOURCE] : [film, DRYWALL, VAPOR_SOURCE];
  const createBatt = (thicknessIn: number): SectionLayer => ({
    thicknessIn,
    color: 'fiberglass',
    texture: 'batt',
    label: 'Insulation',
    framing: { spacingIn: 16 },
  });
  const foam: SectionLayer = {
    thicknessIn: continuousR / BOARDS.xps.rPerInch,
    color: 'board',
    label: richText`${toQuantity(continuousR, 'r')} foam`,
  };
  const deck: SectionLayer = { thicknessIn: 0.625, color: 'wood' };
  const sections: Record<VaporAssembly, Omit<LayeredSection, 'title'>> = {
    wall: {
      orientation: 'wall',
      sideLabels: ['Outside', 'Warm side'],
      layers: [...(continuousR > 0 ? [foam] : []), { ...deck, label: 'Sheathing' }, createBatt(studDepthIn), ...lining],
    },
    basement: {
      orientation: 'wall',
      sideLabels: ['Soil', 'Warm side'],
      layers: [
        { thicknessIn: 8, color: 'concrete', texture: 'speckled', label: 'Damp concrete' },
        { thicknessIn: 2, color: 'board', label: 'Foam board' },
        createBatt(3.5),
        ...lining,
      ],
    },
    ceiling: { orientation: 'floor', sideLabels: ['Vented attic', 'Warm side'], layers: [createBatt(9.25), ...lining] },
    'unvented-roof': {
      orientation: 'floor',
      sideLabels: ['Outside', 'Warm side'],
      layers: [
        { ...deck, label: 'Roof deck' },
        { ...createBatt(7.25), color: 'sprayFoam', texture: 'speckled', label: 'Spray foam' },
        film,
        DRYWALL,
        VAPOR_SOURCE,
      ],
    },
    floor: {
      orientation: 'floor',
      sideLabels: ['Warm side', 'Unheated'],
      layers: [VAPOR_SOURCE, ...(retarder.isPaint ? [film, deck] : [deck, film]), createBatt(9.25)],
    },
    ground: {
      orientation: 'floor',
      sideLabels: ['Crawl space', 'Damp side'],
      layers: [
        { thicknessIn: 2.5 },
        { ...film, detail: richText`${toQuantity(lapIn, 'in')} taped laps` },
        { thicknessIn: 4.5, color: 'soil', texture: 'speckled', label: 'Ground vapor', labelColor: 'info' },
      ],
    },
  };
  return { title: 'Vapor retarder section', ...sections[assembly] };
}

/** Draws arrows across `source` toward the assembly. */
function drawVaporArrows({ x, y, width, height }: Box, assembly: VaporAssembly): Shape[] {
  const isWall = assembly === 'wall' || assembly === 'basement';
  return [0.15, 0.4, 0.65].flatMap(position => {
    const points: Point[] = isWall
      ? [x + width - 3, x + 5].map(pointX => [pointX, y + height * position])
      : [y + height - 5, y + 5].map(pointY => [x + width * (position + 0.1), pointY]);
    return drawFlowArrow(assembly === 'floor' ? points.reverse() : points, assembly === 'ground' ? 'board' : 'info');
  });
}
