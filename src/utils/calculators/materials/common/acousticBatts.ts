import type { BattPackage } from '../../../data/batts';
import type { Spacing } from '../../shared/commonFields';
import { countPackages, type Takeoff } from '../../shared/packages';

/** Acoustic mineral wool has no R rating. Its size and packages are not verified. */
export const ACOUSTIC_BATT_THICKNESS_IN = 3;
export const ACOUSTIC_BATT_PACKAGES: Record<Spacing, BattPackage> = {
  '16': { widthIn: 15.25, areaSqFt: 59.7 },
  '24': { widthIn: 23, areaSqFt: 60.1 },
};

export function takeOffAcousticBatts(spacing: Spacing, areaSqFt: number): Takeoff & { packageCount: number } {
  const { widthIn, areaSqFt: packageAreaSqFt } = ACOUSTIC_BATT_PACKAGES[spacing];
  const { count, step } = countPackages('Batts to buy', areaSqFt, packageAreaSqFt, 'bag');
  return {
    packageCount: count,
    steps: [step],
    lineItems: [
      {
        productKey: `batt/mineral-wool-acoustic/${widthIn}`,
        name: `Acoustic mineral wool batts, ${ACOUSTIC_BATT_THICKNESS_IN} in, for ${spacing} in o.c.`,
        quantity: count,
        unit: 'bag',
        packageAreaSqFt,
      },
    ],
  };
}
