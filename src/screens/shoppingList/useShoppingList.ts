import { nanoid } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { useShowToast } from '../../components/controls/Toast';
import { useServices } from '../../context/services/ServicesContext';
import {
  addAllCalculationsToList,
  addManualItem,
  restoreListItem,
  type ManualItem,
} from '../../utils/projects/shoppingList';
import type { Project } from '../../utils/records/project';
import type { ShoppingItem } from '../../utils/records/shoppingItem';
import { useChangeProject } from '../projects/useProject';

interface ShoppingListActions {
  checkItem(item: ShoppingItem, isChecked: boolean): void;
  deleteItem(item: ShoppingItem): void;
  addItem(item: ManualItem): void;
  addAllCalculations(): void;
}

/** Stable actions on one project's shopping list. */
export function useShoppingList(projectId: string): ShoppingListActions {
  const changeProject = useChangeProject();
  const showToast = useShowToast();
  const { haptics } = useServices();
  return useMemo(() => {
    const changeItems = (getItems: (project: Project) => ShoppingItem[]): void =>
      changeProject(projectId, project => ({ shoppingItems: getItems(project) }));
    return {
      checkItem: ({ id }, isChecked) => {
        haptics.play('selection');
        changeItems(({ shoppingItems }) => shoppingItems.map(item => (item.id === id ? { ...item, isChecked } : item)));
      },
      deleteItem: item => {
        let index = 0;
        changeItems(({ shoppingItems }) => {
          index = shoppingItems.findIndex(({ id }) => id === item.id);
          return shoppingItems.filter(({ id }) => id !== item.id);
        });
        const undo = (): void => changeItems(({ shoppingItems }) => restoreListItem(shoppingItems, item, index));
        showToast({ message: `Deleted “${item.name}”`, action: { label: 'Undo', onPress: undo } });
      },
      addItem: item => {
        changeItems(({ shoppingItems }) => addManualItem(shoppingItems, nanoid(), item));
        showToast({ message: `Added “${item.name}”` });
      },
      addAllCalculations: () => {
        changeItems(addAllCalculationsToList);
        showToast({ message: 'Added this job’s materials' });
      },
    };
  }, [projectId, changeProject, showToast, haptics]);
}
