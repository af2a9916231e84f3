import { ATTIC_ROLLS, type Batt, type BattFacing, type BattMaterial } from '../../../data/batts';
import { isAtLeast, roundUp } from '../../../units/rounding';
import { listFittingBatts, listStockBatts, type SelectedBatt } from '../../shared/battChoice';
import type { FittedBatt } from '../../shared/battFit';

export type AtticProduct = BattMaterial | 'fiberglass-rolls';

export interface AtticLayerJob {
  product: AtticProduct;
  /** Of the layer between the joists. A crosswise layer is always unfaced. */
  facing: BattFacing;
  /** The joist depth that is still empty. */
  roomIn: number;
  /** Greater than 0. */
  rToAdd: number;
}

export interface AtticLayers {
  /** Undefined when no batt fits between the joists. */
  first?: SelectedBatt;
  /** Undefined when the first layer reaches the target. */
  crosswise?: { batt: Batt; layerCount: number };
  addedR: number;
  /** The depth of loose fill that levels the bays under the crosswise layer, or 0. */
  levelingIn: number;
}

/** A first layer that stops further below the joist tops leaves an air channel under the crosswise layer. */
const MAX_VOID_IN = 1;

/** The form and the calculation ask for the same plan several times a keystroke. */
let lastPlan: { key: string; layers: AtticLayers } | undefined;

/** Returns the layers that reach `job.rToAdd` with the least label R, which stands in for cost. */
export function planAtticLayers(job: AtticLayerJob): AtticLayers {
  const key = `${job.product}/${job.facing}/${job.roomIn}/${job.rToAdd}`;
  if (lastPlan?.key !== key) {
    lastPlan = { key, layers: chooseLayers(job) };
  }
  return lastPlan.layers;
}

function chooseLayers({ product, facing, roomIn, rToAdd }: AtticLayerJob): AtticLayers {
  const material = product === 'fiberglass-rolls' ? 'fiberglass' : product;
  const unfacedBatts = product === 'fiberglass-rolls' ? ATTIC_ROLLS : listStockBatts(material, 'unfaced');
  const rollFits = product === 'fiberglass-rolls' ? listFittingBatts(ATTIC_ROLLS, roomIn, 'floor') : [];
  const fits = rollFits.length > 0 ? rollFits : listFittingBatts(listStockBatts(material, facing), roomIn, 'floor');

  const createPlan = (fit?: FittedBatt): AtticLayers => {
    const firstR = fit?.rValue ?? 0;
    const crosswise = isAtLeast(firstR, rToAdd) ? undefined : chooseCrosswise(unfacedBatts, rToAdd - firstR);
    const voidIn = roomIn - (fit?.batt.thicknessIn ?? 0);
    return {
      first: fit && { kind: 'batt', ...fit, depthIn: Math.min(roomIn, fit.batt.thicknessIn) },
      crosswise,
      addedR: firstR + (crosswise ? crosswise.batt.rValue * crosswise.layerCount : 0),
      levelingIn: crosswise && voidIn > MAX_VOID_IN ? voidIn : 0,
    };
  };
  const soleFit = fits.find(({ rValue }) => isAtLeast(rValue, rToAdd));
  if (soleFit || fits.length === 0) {
    return createPlan(soleFit);
  }
  const minThicknessIn = Math.min(roomIn - MAX_VOID_IN, Math.max(...fits.map(({ batt }) => batt.thicknessIn)));
  return fits
    .filter(({ batt }) => isAtLeast(batt.thicknessIn, minThicknessIn))
    .map(createPlan)
    .sort((first, second) => sumLabelR(first) - sumLabelR(second) || second.addedR - first.addedR)[0] as AtticLayers;
}

/** As few layers as possible of the lowest batt that reaches `rValue`. An open attic needs no high-density batt. */
function chooseCrosswise(batts: Batt[], rValue: number): AtticLayers['crosswise'] {
  const layerCount = roundUp(rValue / Math.max(...batts.map(batt => batt.rValue)));
  const batt = batts
    .filter(candidate => isAtLeast(candidate.rValue, rValue / layerCount))
    .reduce((best, candidate) => (candidate.rValue === best.rValue ? candidate : best));
  return { batt, layerCount };
}

function sumLabelR({ first, crosswise }: AtticLayers): number {
  return (first?.batt.rValue ?? 0) + (crosswise ? crosswise.batt.rValue * crosswise.layerCount : 0);
}
