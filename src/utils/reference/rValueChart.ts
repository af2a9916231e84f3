import { DEPTH_INCREMENT_IN, findChartRow, getFillDepths } from '../calculators/shared/looseFill';
import type { MaterialColor } from '../colors';
import { BATTS } from '../data/batts';
import { BOARDS, type StockBoard } from '../data/boards';
import { EXISTING_INSULATION } from '../data/existingInsulation';
import { FIBER_COLORS, type LooseFillMaterial } from '../data/looseFillMaterials';
import { SPRAY_FOAMS } from '../data/sprayFoams';
import { richText, toQuantity, type RichText } from '../units/quantity';
import { isAtLeast, roundUp } from '../units/rounding';

export interface DepthRow {
  name: string;
  color: MaterialColor;
  rPerInch: number;
  /** The depth that reaches the target, after any settling. */
  depthIn: number;
  note?: RichText;
}

export interface DepthSection {
  title: string;
  rows: DepthRow[];
}

/** Returns the depth of each material for `targetR`. The makers' charts are left to the material library. */
export function listDepthSections(targetR: number, materials: LooseFillMaterial[]): DepthSection[] {
  const createUniformRow = (name: string, color: MaterialColor, rPerInch: number, note?: string): DepthRow => ({
    name,
    color,
    rPerInch,
    depthIn: roundUp(targetR / rPerInch, DEPTH_INCREMENT_IN),
    note,
  });
  const listBatts = (battMaterial: string): StockBoard[] => BATTS.filter(({ material }) => material === battMaterial);
  return [
    {
      title: 'Blown-in',
      rows: materials
        .filter(({ source }) => source !== 'branded')
        .map(material => createLooseFillRow(material, targetR)),
    },
    {
      title: 'Batts',
      rows: [
        createStockRow('Fiberglass batts', 'fiberglass', listBatts('fiberglass'), targetR),
        createStockRow('Mineral wool batts', 'mineralWool', listBatts('mineral-wool'), targetR),
      ],
    },
    {
      title: 'Spray foam',
      rows: Object.values(SPRAY_FOAMS).map(({ name, rPerInch }) => createUniformRow(name, 'sprayFoam', rPerInch)),
    },
    {
      title: 'Rigid board',
      rows: Object.values(BOARDS).map(({ name, stock }) => createStockRow(name, 'board', stock, targetR)),
    },
    {
      title: 'Already in the attic',
      rows: Object.entries(EXISTING_INSULATION).map(([type, { name, color, rPerInch }]) =>
        createUniformRow(name, color, rPerInch, type === 'vermiculite' ? 'may contain asbestos' : undefined),
      ),
    },
  ];
}

function createLooseFillRow(material: LooseFillMaterial, targetR: number): DepthRow {
  const { rPerInch, settledDepthIn, installedDepthIn } = getFillDepths(
    material,
    targetR,
    findChartRow(material, targetR),
  );
  return {
    name: material.name,
    color: FIBER_COLORS[material.fiber],
    rPerInch,
    depthIn: settledDepthIn,
    note: installedDepthIn > settledDepthIn ? richText`blow to ${toQuantity(installedDepthIn, 'depthIn')}` : undefined,
  };
}

/** Stacks the highest-R product until one more layer can reach `targetR`. `stock` is ordered by R. */
function createStockRow(name: string, color: MaterialColor, stock: StockBoard[], targetR: number): DepthRow {
  const highest = stock.at(-1) as StockBoard;
  const fullLayerCount = roundUp(targetR / highest.rValue) - 1;
  const lastLayer = stock.find(({ rValue }) =>
    isAtLeast(fullLayerCount * highest.rValue + rValue, targetR),
  ) as StockBoard;
  const totalR = fullLayerCount * highest.rValue + lastLayer.rValue;
  const depthIn = fullLayerCount * highest.thicknessIn + lastLayer.thicknessIn;
  const layers = fullLayerCount > 0 ? `${fullLayerCount + 1} layers make` : '1 layer is';
  return { name, color, rPerInch: totalR / depthIn, depthIn, note: richText`${layers} ${toQuantity(totalR, 'r')}` };
}
