import MapPin from 'lucide-react-native/icons/map-pin';
import { useEffect, type ReactNode } from 'react';
import { Button } from '../../components/controls/Button';
import { Card } from '../../components/controls/Card';
import { Text } from '../../components/controls/Text';
import { useAppDispatch, useAppSelector } from '../../context/store/hooks';
import { updateSettings } from '../../context/store/settingsSlice';
import { CLIMATE_ZONES } from '../../utils/data/climateZones';
import type { FormAccessoryProps } from './formAccessories';

/** Remembers the first zone chosen in a form, so that the next calculator has it. Replacing a remembered zone takes a tap. */
export function RememberZone({ values }: FormAccessoryProps): ReactNode {
  const dispatch = useAppDispatch();
  const rememberedZone = useAppSelector(state => state.settings.zone);
  const zone = CLIMATE_ZONES.find(candidate => candidate === values.zone);

  useEffect(() => {
    if (zone && rememberedZone === null) {
      dispatch(updateSettings({ zone }));
    }
  }, [dispatch, rememberedZone, zone]);

  if (!zone || rememberedZone === null || zone === rememberedZone) {
    return null;
  }
  return (
    <Card>
      <Text color="secondaryText">{`Your other calculators still use zone ${rememberedZone}.`}</Text>
      <Button icon={MapPin} label={`Use zone ${zone} everywhere`} onPress={() => dispatch(updateSettings({ zone }))} />
    </Card>
  );
}
