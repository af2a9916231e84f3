import { useNavigation } from '@react-navigation/native';
import { nanoid } from '@reduxjs/toolkit';
import Calculator from 'lucide-react-native/icons/calculator';
import Copy from 'lucide-react-native/icons/copy';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { ActionSheet, type SheetAction } from '../../components/controls/ActionSheet';
import { useShowToast } from '../../components/controls/Toast';
import { useSheet, type SheetController } from '../../components/controls/useSheet';
import { useServices } from '../../context/services/ServicesContext';
import {
  CALCULATION_LIMIT_MESSAGE,
  canAddCalculation,
  duplicateCalculation,
  isBlocked,
  isOnShoppingList,
  putCalculation,
  removeCalculation,
  restoreCalculation,
} from '../../utils/projects/projectChanges';
import type { Project } from '../../utils/records/project';
import type { SavedCalculation } from '../../utils/records/savedCalculation';
import { RenameSheet } from './RenameSheet';
import { useChangeProject } from './useProject';

interface CalculationMenuProps {
  sheet: SheetController;
  project: Project;
  calculation: SavedCalculation;
  onOpen(calculation: SavedCalculation): void;
}

export function CalculationMenu({ sheet, project, calculation, onOpen }: CalculationMenuProps): ReactNode {
  const navigation = useNavigation();
  const changeProject = useChangeProject();
  const showToast = useShowToast();
  const { clock } = useServices();
  const renameSheet = useSheet();
  const projectId = project.id;

  function addDuplicate(): void {
    if (!canAddCalculation(project)) {
      showToast({ message: CALCULATION_LIMIT_MESSAGE });
      return;
    }
    const copy = duplicateCalculation(project, calculation, nanoid(), clock.getNow());
    changeProject(projectId, current => putCalculation(current, copy));
    showToast({
      message: isBlocked(copy) ? 'The copy is on hold until its hazard is cleared' : `Added ${copy.label}`,
      action: { label: 'Open', onPress: () => onOpen(copy) },
    });
  }

  function addToList(): void {
    changeProject(projectId, current => putCalculation(current, calculation, { shouldAddToList: true }));
    showToast({
      message: 'Added to the shopping list',
      action: { label: 'View', onPress: () => navigation.navigate('ShoppingList', { projectId }) },
    });
  }

  function deleteWithUndo(): void {
    changeProject(projectId, current => removeCalculation(current, calculation.id));
    showToast({
      message: `Deleted ${calculation.label}`,
      action: {
        label: 'Undo',
        onPress: () => changeProject(projectId, current => restoreCalculation(current, project, calculation)),
      },
    });
  }

  const canAddToList =
    calculation.lineItems.length > 0 && !isBlocked(calculation) && !isOnShoppingList(project, calculation.id);
  const actions: SheetAction[] = [
    { label: 'Open and edit', icon: Calculator, onPress: () => onOpen(calculation) },
    ...(canAddToList ? [{ label: 'Add to shopping list', icon: ListChecks, onPress: addToList }] : []),
    { label: 'Rename', icon: Pencil, onPress: renameSheet.open },
    { label: 'Duplicate', icon: Copy, onPress: addDuplicate },
    { label: 'Delete', icon: Trash, onPress: deleteWithUndo, isDestructive: true },
  ];
  return (
    <>
      <ActionSheet sheet={sheet} title={calculation.label} actions={actions} />
      <RenameSheet
        sheet={renameSheet}
        initialLabel={calculation.label}
        onRename={label => changeProject(projectId, current => putCalculation(current, { ...calculation, label }))}
      />
    </>
  );
}
