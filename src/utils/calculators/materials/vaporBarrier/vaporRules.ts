import { getZoneNumber, type ClimateZone } from '../../../data/climateZones';
import type { CodeEdition } from '../../../data/codeMinimums';
import { richText, toQuantity, type RichText } from '../../../units/quantity';
import { isAtLeast } from '../../../units/rounding';
import type { Retarder, VaporBarrierInputs } from './inputs';

/** "traps": it keeps the assembly from drying. "too-open": it passes more vapor than the assembly tolerates. */
export type Verdict = 'allowed' | 'traps' | 'too-open';

export interface VaporRule {
  /** The class that the assembly needs: "Class I or II". */
  requirement: string;
  /** Why, with the code section and edition where the rule is the code's. */
  basis: RichText;
  verdicts: Record<Retarder, Verdict>;
  recommended: Retarder;
  /** True when the rule is trade practice, or is from an edition whose text was not read. */
  needsConfirmation: boolean;
  /** Set when the wall's exterior foam is too thin: the R that it must reach. */
  minFoamR?: number;
}

type RByStudSize = Record<VaporBarrierInputs['studSize'], number>;

/** IRC Table R702.7(3), 2021 and 2024: continuous R that allows Class III, by zone number; 4 is marine 4. */
const CLASS_III_FOAM_R: Record<number, RByStudSize> = {
  4: { '2x4': 2.5, '2x6': 3.75 },
  5: { '2x4': 5, '2x6': 7.5 },
  6: { '2x4': 7.5, '2x6': 11.25 },
  7: { '2x4': 10, '2x6': 15 },
  8: { '2x4': 12.5, '2x6': 20 },
};

/** IRC R702.7, 2021 and 2024: the exterior foam that a wall with a Class II retarder needs, by zone number. */
const CLASS_II_FOAM_R: Record<number, RByStudSize> = {
  3: { '2x4': 2, '2x6': 2 },
  4: { '2x4': 3, '2x6': 5 },
  5: { '2x4': 3, '2x6': 5 },
  6: { '2x4': 3, '2x6': 5 },
  7: { '2x4': 5, '2x6': 7.5 },
  8: { '2x4': 7.5, '2x6': 10 },
};

export const GROUND_RULE: VaporRule = {
  requirement: 'Class I',
  basis: 'IRC R408.3: over all exposed earth, in every zone',
  verdicts: { polyethylene: 'allowed', smart: 'too-open', 'retarder-paint': 'too-open', 'latex-paint': 'too-open' },
  recommended: 'polyethylene',
  needsConfirmation: false,
};

/** Returns the rule for every assembly but the ground, whose rule does not depend on the zone. */
export function getVaporRule(inputs: VaporBarrierInputs, zone: ClimateZone, edition: CodeEdition): VaporRule {
  switch (inputs.assembly) {
    case 'wall':
      return getWallRule(inputs, zone, edition);
    case 'basement':
      return {
        requirement: 'None',
        basis: `Exempt under ${edition} IRC R702.7. Concrete dries inward`,
        verdicts: { polyethylene: 'traps', smart: 'allowed', 'retarder-paint': 'traps', 'latex-paint': 'allowed' },
        recommended: 'latex-paint',
        needsConfirmation: edition < 2021,
      };
    case 'unvented-roof':
      return getUnventedRoofRule(zone, edition);
    default:
      return getVentedRule(zone);
  }
}

function getWallRule(inputs: VaporBarrierInputs, zone: ClimateZone, edition: CodeEdition): VaporRule {
  const { studSize, continuousR } = inputs;
  const zoneNumber = getZoneNumber(zone);
  const isCold = zoneNumber >= 5 || zone === '4C';
  const hasFoam = continuousR > 0;
  const source = `${edition} IRC R702.7, zone ${zone}`;
  const classIiFoamR = CLASS_II_FOAM_R[zoneNumber]?.[studSize] ?? 0;
  const thinFoamMinR = hasFoam && !isAtLeast(continuousR, classIiFoamR) ? classIiFoamR : undefined;
  // Editions before 2021 prohibit no class, but a retarder that traps water does so under any edition.
  const classIiiRule: VaporRule = {
    requirement: 'Class III',
    basis: source,
    verdicts: {
      polyethylene: isCold && !hasFoam ? 'allowed' : 'traps',
      smart: 'allowed',
      'retarder-paint': zoneNumber >= 3 && !hasFoam ? 'allowed' : 'traps',
      'latex-paint': 'allowed',
    },
    recommended: 'latex-paint',
    needsConfirmation: edition < 2018,
    minFoamR: inputs.retarder === 'smart' ? thinFoamMinR : undefined,
  };
  if (!isCold) {
    return zoneNumber === 4 && edition >= 2021 ? classIiiRule : { ...classIiiRule, requirement: 'None' };
  }

  // Before 2021, zone 8 shares the row of zone 7.
  const rowNumber = edition < 2021 ? Math.min(zoneNumber, 7) : zoneNumber;
  const threshold = toQuantity((CLASS_III_FOAM_R[rowNumber] as RByStudSize)[studSize], 'r');
  if (isAtLeast(continuousR, threshold.value)) {
    return {
      ...classIiiRule,
      basis: richText`${source}: ${toQuantity(continuousR, 'r')} of foam reaches ${threshold}`,
    };
  }
  if (inputs.hasVentedCladding && zoneNumber <= 5) {
    return { ...classIiiRule, basis: `${source}: vented cladding` };
  }
  return {
    ...classIiiRule,
    requirement: hasFoam ? 'Smart Class II' : 'Class I or II',
    basis: richText`${source}. Class III takes ${threshold} of foam outside`,
    verdicts: { ...classIiiRule.verdicts, 'latex-paint': 'too-open' },
    // Air conditioning drives vapor inward in zone 5 summers, so polyethylene is recommended only in colder zones.
    recommended: hasFoam || zoneNumber <= 5 ? 'smart' : 'polyethylene',
    minFoamR: thinFoamMinR,
  };
}

function getUnventedRoofRule(zone: ClimateZone, edition: CodeEdition): VaporRule {
  const isCold = getZoneNumber(zone) >= 5;
  return {
    requirement: isCold ? 'Class II' : 'None',
    basis: `${edition} IRC R806.5, zone ${zone}: ${isCold ? 'on the foam, unless it is closed cell' : 'never Class I'}`,
    verdicts: {
      polyethylene: 'traps',
      smart: 'allowed',
      'retarder-paint': isCold ? 'allowed' : 'traps',
      'latex-paint': isCold ? 'too-open' : 'allowed',
    },
    recommended: isCold ? 'retarder-paint' : 'latex-paint',
    needsConfirmation: edition < 2018,
  };
}

/** Ceilings and floors beside a vented space follow trade practice: the IRC table covers walls only. */
function getVentedRule(zone: ClimateZone): VaporRule {
  const zoneNumber = getZoneNumber(zone);
  const isVeryCold = zoneNumber >= 6;
  return {
    requirement: isVeryCold ? 'Class I or II' : 'None',
    basis: `Usual practice in zone ${zone}`,
    verdicts: {
      polyethylene: isVeryCold ? 'allowed' : 'traps',
      smart: 'allowed',
      'retarder-paint': zoneNumber >= 4 ? 'allowed' : 'traps',
      'latex-paint': isVeryCold ? 'too-open' : 'allowed',
    },
    recommended: isVeryCold ? 'polyethylene' : 'latex-paint',
    needsConfirmation: true,
  };
}
