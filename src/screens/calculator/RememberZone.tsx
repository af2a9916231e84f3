import MapPin from 'lucide-react-native/icons/map-pin';
import { memo, useEffect, type ReactNode } from 'react';
import { Button } from '../../components/controls/Button';
import { Card } from '../../components/controls/Card';
import { Text } from '../../components/controls/Text';
import { useSheet } from '../../components/controls/useSheet';
import { useAppDispatch, useAppSelector } from '../../context/store/hooks';
import { chooseCounty, chooseZone } from '../../context/store/settingsSlice';
import { CLIMATE_ZONES, type ClimateZone } from '../../utils/data/climateZones';
import { CountySheet } from '../reference/zones/CountySheet';
import type { FormAccessoryProps } from './formAccessories';

/**
 * Remembers the first zone chosen in a form, or found by county, so that the next calculator has it.
 * Replacing a remembered zone takes a tap.
 */
export function RememberZone({ values }: FormAccessoryProps): ReactNode {
  return <ZoneControls zone={CLIMATE_ZONES.find(candidate => candidate === values.zone)} />;
}

const ZoneControls = memo(function ZoneControls({ zone }: { zone: ClimateZone | undefined }): ReactNode {
  const dispatch = useAppDispatch();
  const { zone: rememberedZone, codeEdition } = useAppSelector(state => state.settings);
  const countySheet = useSheet();

  useEffect(() => {
    if (zone && rememberedZone === null) {
      dispatch(chooseZone(zone));
    }
  }, [dispatch, rememberedZone, zone]);

  return (
    <>
      {!zone && !rememberedZone && <Button icon={MapPin} label="Find my zone by county" onPress={countySheet.open} />}
      {zone && rememberedZone && zone !== rememberedZone && (
        <Card>
          <Text color="secondaryText">{`Your other calculators still use zone ${rememberedZone}.`}</Text>
          <Button icon={MapPin} label={`Use zone ${zone} everywhere`} onPress={() => dispatch(chooseZone(zone))} />
        </Card>
      )}
      <CountySheet sheet={countySheet} edition={codeEdition} onChoose={county => dispatch(chooseCounty(county))} />
    </>
  );
});
