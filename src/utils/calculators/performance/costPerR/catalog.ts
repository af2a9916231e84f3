import type { MaterialColor } from '../../../colors';
import { BATTS, type BattMaterial } from '../../../data/batts';
import { BOARD_TYPES, BOARDS, SHEET_AREA_SQ_FT, type BoardType } from '../../../data/boards';
import { FIBER_COLORS, type LooseFillMaterial } from '../../../data/looseFillMaterials';
import { SPRAY_FOAMS, type FoamSupply, type FoamType } from '../../../data/sprayFoams';
import { richText, toQuantity, type RichText } from '../../../units/quantity';
import type { LineItem } from '../../estimate';
import { getBattPackage, takeOffBatts } from '../../shared/battFit';
import { createBagLineItem } from '../../shared/looseFill';
import { createSheetLineItem } from '../../shared/rigidBoard';
import { takeOffSprayFoam } from '../../shared/sprayFoamTakeoff';

/** One package, as the line item that the other calculators create, so that one price serves all. */
interface BaseProduct extends LineItem {
  /** Tells it from the other products of its material. */
  size: RichText;
}

export interface LooseFillProduct extends BaseProduct {
  kind: 'loose-fill';
  material: LooseFillMaterial;
}

/** Batts and boards, which reach a target in whole layers. */
export interface LayerProduct extends BaseProduct {
  kind: 'layer';
  rValue: number;
  thicknessIn: number;
  packageAreaSqFt: number;
}

export interface FoamProduct extends BaseProduct {
  kind: 'foam';
  supply: FoamSupply;
  foamType: FoamType;
  boardFt: number;
}

export type Product = LooseFillProduct | LayerProduct | FoamProduct;

export interface CatalogMaterial {
  id: string;
  name: string;
  color: MaterialColor;
  isBranded?: boolean;
  products: Product[];
}

const catalogCache = new WeakMap<LooseFillMaterial[], CatalogMaterial[]>();

/** Returns every material with its stock products: generic and own loose fill, batts, boards, foam, then branded fill. */
export function getCatalog(looseFills: LooseFillMaterial[]): CatalogMaterial[] {
  const catalog = catalogCache.get(looseFills) ?? [
    ...looseFills.filter(({ source }) => source !== 'branded').map(listLooseFill),
    listBatts('fiberglass', 'Fiberglass batts'),
    listBatts('mineral-wool', 'Mineral wool batts'),
    ...BOARD_TYPES.map(listBoards),
    listFoam('open-cell'),
    listFoam('closed-cell'),
    ...looseFills.filter(({ source }) => source === 'branded').map(listLooseFill),
  ];
  catalogCache.set(looseFills, catalog);
  return catalog;
}

function listLooseFill(material: LooseFillMaterial): CatalogMaterial {
  const lineItem = createBagLineItem(material, 1);
  const size = richText`${toQuantity(material.bagWeightLb, 'lb')} bag`;
  return {
    id: material.id,
    name: material.source === 'generic' ? `Blown ${material.name.toLowerCase()}` : material.name,
    color: FIBER_COLORS[material.fiber],
    isBranded: material.source === 'branded',
    products: [{ ...lineItem, kind: 'loose-fill', size, material }],
  };
}

function listBatts(material: BattMaterial, name: string): CatalogMaterial {
  const products = BATTS.filter(batt => batt.material === material).flatMap(batt =>
    [16, 24].map((spacingIn): LayerProduct => {
      const lineItem = takeOffBatts(batt, spacingIn, 1, 0).lineItems[0] as LineItem;
      const { widthIn, areaSqFt } = getBattPackage(batt, spacingIn);
      const { rValue, thicknessIn } = batt;
      const size = richText`${toQuantity(rValue, 'r')}, ${toQuantity(thicknessIn, 'fractionIn')} × ${toQuantity(widthIn, 'fractionIn')}`;
      return { ...lineItem, kind: 'layer', size, rValue, thicknessIn, packageAreaSqFt: areaSqFt };
    }),
  );
  return { id: `${material}-batts`, name, color: FIBER_COLORS[material], products };
}

function listBoards(boardType: BoardType): CatalogMaterial {
  const products = BOARDS[boardType].stock.map(({ thicknessIn, rValue }): LayerProduct => {
    const lineItem = createSheetLineItem(boardType, thicknessIn, 1);
    const size = richText`${toQuantity(rValue, 'r')}, ${toQuantity(thicknessIn, 'fractionIn')}, 4×8`;
    return { ...lineItem, kind: 'layer', size, rValue, thicknessIn, packageAreaSqFt: SHEET_AREA_SQ_FT };
  });
  return { id: boardType, name: `${BOARDS[boardType].name} board`, color: 'board', products };
}

function listFoam(foamType: FoamType): CatalogMaterial {
  const { name, smallKitBoardFt, largeKitBoardFt, drumSetBoardFt } = SPRAY_FOAMS[foamType];
  const createProduct = (supply: FoamSupply, boardFt: number): FoamProduct => {
    const job = { foamType, supply, areaSqFt: boardFt, thicknessIn: 1, yieldLossPct: 0 };
    const lineItem = takeOffSprayFoam(job).lineItems[0] as LineItem;
    const size = richText`${toQuantity(boardFt, 'boardFt')} ${supply === 'kits' ? 'kit' : 'drum set'}`;
    return { ...lineItem, kind: 'foam', size, supply, foamType, boardFt };
  };
  return {
    id: foamType,
    name,
    color: 'sprayFoam',
    products: [
      createProduct('kits', largeKitBoardFt),
      createProduct('kits', smallKitBoardFt),
      createProduct('drums', drumSetBoardFt),
    ],
  };
}
