import type { ReactNode } from 'react';
import { ListCard } from '../../../components/controls/Card';
import type { Option } from '../../../components/controls/Chips';
import { OptionSheet } from '../../../components/controls/OptionSheet';
import { useSheet } from '../../../components/controls/useSheet';
import { useAppDispatch, useAppSelector } from '../../../context/store/hooks';
import { chooseCodeEdition, chooseCounty, chooseZone } from '../../../context/store/settingsSlice';
import { getCountyLabel, getCountyNote } from '../../../utils/codes/counties';
import { CLIMATE_ZONES, ZONE_CLIMATES, type ClimateZone } from '../../../utils/data/climateZones';
import { CODE_EDITIONS, type CodeEdition } from '../../../utils/data/codeMinimums';
import { CountySheet } from './CountySheet';
import { ValueRow } from './ValueRow';

const NO_ZONE = 'none';

const ZONE_OPTIONS: Option<ClimateZone | typeof NO_ZONE>[] = [
  ...CLIMATE_ZONES.map(zone => ({ value: zone, label: `Zone ${zone}`, description: ZONE_CLIMATES[zone] })),
  { value: NO_ZONE, label: 'No zone', description: 'Results are not checked against the code' },
];

export const EDITION_OPTIONS: Option[] = CODE_EDITIONS.map(edition => ({
  value: String(edition),
  label: `${edition} IECC`,
}));

/** The county, climate zone and code edition that every calculator reads. */
export function ZoneSettings(): ReactNode {
  const dispatch = useAppDispatch();
  const { county, zone, codeEdition } = useAppSelector(state => state.settings);
  const countySheet = useSheet();
  const zoneSheet = useSheet();
  const editionSheet = useSheet();
  return (
    <>
      <ListCard>
        <ValueRow title="State and county" value={county && getCountyLabel(county)} onPress={countySheet.open} />
        <ValueRow
          title="Climate zone"
          subtitle={county && getCountyNote(county)}
          value={zone ?? undefined}
          onPress={zoneSheet.open}
        />
        <ValueRow title="Code edition" value={`${codeEdition} IECC`} onPress={editionSheet.open} />
      </ListCard>
      <CountySheet
        sheet={countySheet}
        edition={codeEdition}
        onChoose={chosenCounty => dispatch(chooseCounty(chosenCounty))}
      />
      <OptionSheet
        sheet={zoneSheet}
        title="Climate zone"
        options={ZONE_OPTIONS}
        value={zone ?? NO_ZONE}
        onChange={value => dispatch(chooseZone(value === NO_ZONE ? null : value))}
      />
      <OptionSheet
        sheet={editionSheet}
        title="Code edition"
        options={EDITION_OPTIONS}
        value={String(codeEdition)}
        onChange={value => dispatch(chooseCodeEdition(Number(value) as CodeEdition))}
      />
    </>
  );
}
