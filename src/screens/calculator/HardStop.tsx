import { useNavigation } from '@react-navigation/native';
import { memo, useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Card } from '../../components/controls/Card';
import { CheckRow } from '../../components/controls/CheckRow';
import { Sheet } from '../../components/controls/Sheet';
import { Text } from '../../components/controls/Text';
import { useSheet } from '../../components/controls/useSheet';
import { HardStopNotice } from '../../components/results/HardStopNotice';
import { useServices } from '../../context/services/ServicesContext';
import { HAZARD_TEXT, type Hazard } from '../../utils/data/hazards';

interface HardStopProps {
  /** The hazards that stop the calculation; empty when there is no stop. */
  hazards: Hazard[];
  onClear(hazard: Hazard): void;
}

/** Shows the safety text inline while a stop is in force, and opens the sheet when one begins. */
export const HardStop = memo(function HardStop({ hazards, onClear }: HardStopProps): ReactNode {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const sheet = useSheet();
  const [page, setPage] = useState<{ hazard: Hazard; isClearing: boolean }>({
    hazard: 'vermiculite',
    isClearing: false,
  });

  const previousHazards = useRef(hazards);
  useEffect(() => {
    const newHazard = hazards.find(hazard => !previousHazards.current.includes(hazard));
    previousHazards.current = hazards;
    if (newHazard) {
      Keyboard.dismiss();
      haptics.play('warning');
      setPage({ hazard: newHazard, isClearing: false });
      sheet.open();
    }
  }, [hazards, haptics, sheet]);

  const openGuide = (hazard: Hazard): void => navigation.navigate('SafetyGuide', { hazard });

  function requestClearance(hazard: Hazard): void {
    setPage({ hazard, isClearing: true });
    sheet.open();
  }

  function confirmClearance(): void {
    haptics.play('success');
    onClear(page.hazard);
    sheet.close();
  }

  return (
    <>
      {hazards.map(hazard => (
        <Card key={hazard} testID="hard-stop">
          <HardStopNotice
            hazard={hazard}
            onOpenGuide={() => openGuide(hazard)}
            onRequestClearance={() => requestClearance(hazard)}
          />
        </Card>
      ))}
      <Sheet {...sheet.props}>
        {page.isClearing ? (
          <ClearanceForm hazard={page.hazard} onConfirm={confirmClearance} />
        ) : (
          <HardStopNotice
            hazard={page.hazard}
            onOpenGuide={() => sheet.close(() => openGuide(page.hazard))}
            onRequestClearance={() => requestClearance(page.hazard)}
          />
        )}
        <Button variant="plain" label="Close" onPress={() => sheet.close()} />
      </Sheet>
    </>
  );
});

function ClearanceForm({ hazard, onConfirm }: { hazard: Hazard; onConfirm(): void }): ReactNode {
  const [isChecked, setIsChecked] = useState(false);
  return (
    <>
      <Text variant="display" role="heading">
        Has it been made safe?
      </Text>
      <Text color="secondaryText">
        Your statement appears on this result, on the saved calculation and on every PDF made from it.
      </Text>
      <CheckRow isChecked={isChecked} onChange={setIsChecked}>
        <Text variant="label">{HAZARD_TEXT[hazard].acknowledgement}</Text>
      </CheckRow>
      <Button variant="primary" label="Confirm and continue" isDisabled={!isChecked} onPress={onConfirm} />
    </>
  );
}
