import type { Area } from '../../../forms/area';

export interface Footprint {
  /** Along the ridge. */
  lengthFt: number;
  /** From eave to eave. */
  spanFt: number;
  /** False when a section has no length and width, and the plan is taken as a square. */
  isMeasured: boolean;
}

/** Assumes that each added rectangle has a ridge along its longer side. */
export function getFootprint({ areaSqFt, sections }: Area): Footprint {
  const added = sections.filter(({ operation }) => operation === 'add');
  if (added.some(({ shape }) => shape !== 'rectangle')) {
    const sideFt = Math.max(1, Math.round(Math.sqrt(areaSqFt)));
    return { lengthFt: sideFt, spanFt: sideFt, isMeasured: false };
  }
  return {
    lengthFt: added.reduce((sum, { lengthFt, widthFt }) => sum + Math.max(lengthFt, widthFt), 0),
    spanFt: Math.max(...added.map(({ lengthFt, widthFt }) => Math.min(lengthFt, widthFt))),
    isMeasured: true,
  };
}

/** Returns the perimeter of the footprint, which takes the added rectangles as joined end to end. */
export function measurePerimeterFt(area: Area): number {
  const { lengthFt, spanFt } = getFootprint(area);
  return 2 * (lengthFt + spanFt);
}
