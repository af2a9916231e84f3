import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState, type ReactNode } from 'react';
import { Banner } from '../../components/controls/Banner';
import { Button } from '../../components/controls/Button';
import { CalculatorRow } from '../../components/controls/CalculatorRow';
import { ListCard } from '../../components/controls/Card';
import { SectionHeader } from '../../components/controls/SectionHeader';
import { Text } from '../../components/controls/Text';
import { useShowToast } from '../../components/controls/Toast';
import { useSheet } from '../../components/controls/useSheet';
import { atticBlownIn } from '../../utils/calculators/envelope/atticBlownIn';
import { CALCULATION_LIMIT_MESSAGE, canAddCalculation, listAllCalculations } from '../../utils/projects/projectChanges';
import type { Project } from '../../utils/records/project';
import type { SavedCalculation } from '../../utils/records/savedCalculation';
import { formatCount } from '../../utils/units/format';
import { CalculationMenu } from './CalculationMenu';
import { CalculationRow } from './CalculationRow';
import { CalculatorPicker } from './CalculatorPicker';

export function CalculationsSection({
  project,
  unpricedLineCount,
}: {
  project: Project;
  unpricedLineCount: number;
}): ReactNode {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const pickerSheet = useSheet();
  const menuSheet = useSheet();
  const [selectedId, setSelectedId] = useState<string>();
  const projectId = project.id;
  const calculations = listAllCalculations(project);
  const selectedCalculation = calculations.find(({ id }) => id === selectedId);

  const openCalculation = useCallback(
    ({ id, calculatorKey }: SavedCalculation) =>
      navigation.navigate('Calculator', { calculatorKey, projectId, calculationId: id }),
    [navigation, projectId],
  );
  const openMenu = useCallback(
    ({ id }: SavedCalculation) => {
      setSelectedId(id);
      menuSheet.open();
    },
    [menuSheet],
  );
  const startCalculation = (calculatorKey: string): void =>
    navigation.navigate('Calculator', { calculatorKey, projectId });
  const openPicker = (): void =>
    canAddCalculation(project) ? pickerSheet.open() : showToast({ message: CALCULATION_LIMIT_MESSAGE });

  return (
    <>
      <SectionHeader
        title="Calculations"
        action={
          <Button variant="link" icon={Plus} label="Add" accessibilityLabel="Add a calculation" onPress={openPicker} />
        }
      />
      {calculations.length === 0 ? (
        <>
          <Text variant="caption">Nothing measured yet. Start with the attic, or add any calculator.</Text>
          <ListCard>
            <CalculatorRow calculator={atticBlownIn} onPress={() => startCalculation(atticBlownIn.key)} />
          </ListCard>
        </>
      ) : (
        <ListCard>
          {calculations.map(calculation => (
            <CalculationRow
              key={calculation.id}
              calculation={calculation}
              onOpen={openCalculation}
              onOpenMenu={openMenu}
            />
          ))}
        </ListCard>
      )}
      {unpricedLineCount > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(unpricedLineCount, 'line has', 'lines have')} no price`}
          body="The total leaves out what has no price. Open the calculation and tap Add price."
        />
      )}
      <CalculatorPicker sheet={pickerSheet} onPick={startCalculation} />
      {selectedCalculation && (
        <CalculationMenu
          key={selectedId}
          sheet={menuSheet}
          project={project}
          calculation={selectedCalculation}
          onOpen={openCalculation}
        />
      )}
    </>
  );
}
