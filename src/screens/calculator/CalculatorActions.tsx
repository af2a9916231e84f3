import ListChecks from 'lucide-react-native/icons/list-checks';
import { memo, type ReactNode } from 'react';
import { Button } from '../../components/controls/Button';
import { ButtonRow } from '../../components/controls/ButtonRow';

interface CalculatorActionsProps {
  saveLabel: string;
  hasListButton: boolean;
  onSave(shouldAddToList: boolean): void;
}

export const CalculatorActions = memo(function CalculatorActions({
  saveLabel,
  hasListButton,
  onSave,
}: CalculatorActionsProps): ReactNode {
  return (
    <ButtonRow>
      {hasListButton && <Button icon={ListChecks} label="Add to shopping list" onPress={() => onSave(true)} />}
      <Button variant="primary" label={saveLabel} onPress={() => onSave(false)} />
    </ButtonRow>
  );
});
