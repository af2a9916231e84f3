import { getZoneNumber, getZoneRowIndex, type ClimateZone } from '../data/climateZones';
import { getCeilingMinimumR, type CodeAssembly, type CodeEdition } from '../data/codeMinimums';
import { richText, toQuantity, type Quantity, type RichText } from '../units/quantity';

export interface CodeNote {
  title: string;
  text: RichText;
  /** True when no source was read for all or part of the rule. */
  isUnverified?: boolean;
}

/** The reduced ceiling R over a raised heel, by the table's R. */
const RAISED_HEEL_R: Record<number, number> = { 38: 30, 49: 38, 60: 49 };
const CATHEDRAL_ALLOWANCE_R = 30;

const toR = (rValue: number): Quantity => toQuantity(rValue, 'r');

/** Returns the footnotes and exceptions that apply to one cell of the code's table. */
export function getCodeNotes(zone: ClimateZone, assembly: CodeAssembly, edition: CodeEdition): CodeNote[] {
  const notes = NOTE_GETTERS[assembly](zone, edition);
  return zone === '4C' ? [{ title: 'Marine zone 4', text: 'Zone 4C follows the row for zone 5.' }, ...notes] : notes;
}

const NOTE_GETTERS: Record<CodeAssembly, (zone: ClimateZone, edition: CodeEdition) => CodeNote[]> = {
  attic: getAtticNotes,
  wall: () => [{ title: 'Wood framing', text: 'Steel-frame and masonry walls have their own minimums.' }],
  floor: getFloorNotes,
  basement: getBasementNotes,
  crawl: getFoundationNotes,
  slab: getSlabNotes,
};

function isZone5OrColder(zone: ClimateZone): boolean {
  return getZoneRowIndex(zone) >= getZoneRowIndex('5A');
}

function getAtticNotes(zone: ClimateZone, edition: CodeEdition): CodeNote[] {
  const notes: CodeNote[] = [];
  const raisedHeelR = RAISED_HEEL_R[getCeilingMinimumR(zone, edition)];
  if (raisedHeelR !== undefined) {
    notes.push(
      {
        title: 'Raised-heel trusses',
        text: richText`${toR(raisedHeelR)} is enough when it covers the whole ceiling and keeps its full depth over the wall top plates.`,
        isUnverified: edition < 2018,
      },
      {
        title: 'Cathedral ceilings',
        text: richText`Where the full amount does not fit, ${toR(CATHEDRAL_ALLOWANCE_R)} is allowed on up to ${toQuantity(500, 'sqFt')} or 20% of the insulated ceiling, whichever is less.`,
        isUnverified: edition < 2021,
      },
    );
  }
  if (edition === 2024) {
    notes.push({
      title: 'Above the roof deck',
      text: richText`Insulation wholly above the deck needs ${toR(getAboveDeckR(zone))} continuous.`,
    });
  }
  return notes;
}

function getAboveDeckR(zone: ClimateZone): number {
  const zoneNumber = getZoneNumber(zone);
  if (zoneNumber <= 3) {
    return 25;
  }
  return zoneNumber <= 6 ? 30 : 35;
}

function getFloorNotes(zone: ClimateZone, edition: CodeEdition): CodeNote[] {
  return edition <= 2018 && isZone5OrColder(zone)
    ? [{ title: 'Shallow joists', text: richText`Filling the joist cavity also complies, at ${toR(19)} or more.` }]
    : [];
}

function getBasementNotes(zone: ClimateZone, edition: CodeEdition): CodeNote[] {
  return zone === '3A'
    ? [
        {
          title: 'Warm-humid counties',
          text: 'Not required in the southern counties that the code marks warm-humid. Confirm with your code office.',
        },
      ]
    : getFoundationNotes(zone, edition);
}

function getFoundationNotes(zone: ClimateZone, edition: CodeEdition): CodeNote[] {
  return edition >= 2012 && edition <= 2018 && isZone5OrColder(zone)
    ? [
        {
          title: 'Combined wall',
          text: richText`${toR(13)} in the cavity plus ${toR(5)} continuous may also comply.`,
          isUnverified: true,
        },
      ]
    : [];
}

function getSlabNotes(zone: ClimateZone, edition: CodeEdition): CodeNote[] {
  const location = edition < 2018 ? 'at the edge' : 'under the whole slab';
  const edgeRule = edition === 2024 && getZoneNumber(zone) <= 2 ? richText`, and ${toR(5)} at the edge` : '';
  const notes: CodeNote[] = [
    {
      title: 'Heated slabs',
      text: richText`Add ${toR(5)} ${location}${edgeRule}.`,
      isUnverified: edition >= 2012 && edition <= 2018,
    },
  ];
  if (edition === 2009 && getZoneNumber(zone) >= 7) {
    notes.push({ title: 'Depth', text: richText`The depth is taken as ${toQuantity(4, 'ft')}.`, isUnverified: true });
  }
  return notes;
}
