import type { BattPackage } from '../../../data/batts';
import { roundToDecimals } from '../../../units/rounding';
import type { Spacing } from '../../shared/commonFields';
import { countPackages, type Takeoff } from '../../shared/packages';

/** Acoustic mineral wool has no R rating. Its size and packages are not verified. */
export const ACOUSTIC_BATT_THICKNESS_IN = 3;
export const ACOUSTIC_BATT_PACKAGES: Record<Spacing, BattPackage> = {
  '16': { widthIn: 15.25, areaSqFt: 59.7 },
  '24': { widthIn: 23, areaSqFt: 60.1 },
};

/** `labelAreaSqFt` replaces the stock bag's area. A bag of another size is another product. */
export function takeOffAcousticBatts(
  spacing: Spacing,
  areaSqFt: number,
  labelAreaSqFt?: number,
): Takeoff & { packageCount: number } {
  const { widthIn, areaSqFt: stockAreaSqFt } = ACOUSTIC_BATT_PACKAGES[spacing];
  const packageAreaSqFt = roundToDecimals(labelAreaSqFt ?? stockAreaSqFt, 2);
  const sizeSuffix = packageAreaSqFt === stockAreaSqFt ? '' : `-${packageAreaSqFt}`;
  const { count, step } = countPackages('Batts to buy', areaSqFt, packageAreaSqFt, 'bag');
  return {
    packageCount: count,
    steps: [step],
    lineItems: [
      {
        productKey: `batt/mineral-wool-acoustic${sizeSuffix}/${widthIn}`,
        name: `Acoustic mineral wool batts, ${ACOUSTIC_BATT_THICKNESS_IN} in, for ${spacing} in o.c.`,
        quantity: count,
        unit: 'bag',
        packageAreaSqFt,
      },
    ],
  };
}
