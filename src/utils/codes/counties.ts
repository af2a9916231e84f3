import type { ClimateZone } from '../data/climateZones';
import type { CodeEdition } from '../data/codeMinimums';
import { STATE_CODES, STATES, type StateCode } from '../data/countyZones';

/** The name of the entry that covers every county of a state that the table does not name. */
export const OTHER_COUNTIES = '*';

/** The zone map was redrawn in this edition. */
const NEW_MAP_EDITION = 2021;

export interface County {
  stateCode: StateCode;
  name: string;
}

interface CountyEntry extends County {
  oldMapZone: ClimateZone;
  newMapZone: ClimateZone;
}

function parseCounties(stateCode: StateCode): CountyEntry[] {
  return STATES[stateCode].groups.split(';').flatMap(group => {
    const [zones, names] = group.split(':') as [string, string];
    const [oldMapZone, newMapZone = oldMapZone] = zones.split('>') as [ClimateZone, ClimateZone?];
    return names.split(',').map(name => ({ stateCode, name, oldMapZone, newMapZone }));
  });
}

/** A county that the table does not name takes its state's default. */
export function getCountyZone({ stateCode, name }: County, edition: CodeEdition): ClimateZone {
  const entries = parseCounties(stateCode);
  const findEntry = (entryName: string): CountyEntry | undefined => entries.find(entry => entry.name === entryName);
  const { oldMapZone, newMapZone } = (findEntry(name) ?? findEntry(OTHER_COUNTIES)) as CountyEntry;
  return edition < NEW_MAP_EDITION ? oldMapZone : newMapZone;
}

export function hasSingleZone(stateCode: StateCode): boolean {
  return parseCounties(stateCode).length === 1;
}

/** Returns "Kane, IL", "Other county, IL", or the name of a state that has a single zone. */
export function getCountyLabel({ stateCode, name }: County): string {
  if (name !== OTHER_COUNTIES) {
    return `${name}, ${stateCode}`;
  }
  return hasSingleZone(stateCode) ? STATES[stateCode].name : `Other county, ${stateCode}`;
}

/** Returns a caveat when the county's zone changed between editions, or is uncertain. */
export function getCountyNote(county: County): string | undefined {
  const oldMapZone = getCountyZone(county, 2018);
  const newMapZone = getCountyZone(county, NEW_MAP_EDITION);
  if (county.stateCode === 'VA' && county.name === 'Franklin') {
    return 'From 2021 the code lists one Franklin as 3A. If it means the city, this county is still 4A. Confirm with your code office.';
  }
  return oldMapZone === newMapZone ? undefined : `Moved from ${oldMapZone} to ${newMapZone} in 2021`;
}

/** Matches part of the name, or the whole postal code, which sorts first. */
export function searchStates(query: string): StateCode[] {
  const postalCode = query.trim().toUpperCase();
  const nameMatches = STATE_CODES.filter(code => code !== postalCode && matchesName(STATES[code].name, query));
  return [...STATE_CODES.filter(code => code === postalCode), ...nameMatches];
}

/** Returns the named counties that match `query`, in alphabetical order. */
export function searchCounties(stateCode: StateCode, query: string): County[] {
  return parseCounties(stateCode)
    .filter(({ name }) => name !== OTHER_COUNTIES && matchesName(name, query))
    .map(({ name }) => ({ stateCode, name }))
    .sort((first, second) => (normalizeName(first.name) < normalizeName(second.name) ? -1 : 1));
}

/** A query that extends a name matches too, so that "Kane County" finds Kane and not the state's default. */
function matchesName(name: string, query: string): boolean {
  const normalizedName = normalizeName(name);
  const normalizedQuery = normalizeName(query);
  return normalizedName.includes(normalizedQuery) || normalizedQuery.startsWith(normalizedName);
}

function normalizeName(name: string): string {
  return name
    .toLowerCase()
    .replace(/^saint/, 'st')
    .replace(/ñ/g, 'n')
    .replace(/[^a-z0-9]/g, '');
}
