import Copy from 'lucide-react-native/icons/copy';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/controls/Button';
import { ButtonRow } from '../../components/controls/ButtonRow';
import { CardList } from '../../components/controls/CardList';
import { EmptyState } from '../../components/controls/EmptyState';
import { Screen } from '../../components/controls/Screen';
import { SectionHeader } from '../../components/controls/SectionHeader';
import { useShowToast } from '../../components/controls/Toast';
import { ShoppingListDrawing } from '../../components/shopping/ShoppingListDrawing';
import { ShoppingProgress } from '../../components/shopping/ShoppingProgress';
import { ShoppingRow } from '../../components/shopping/ShoppingRow';
import { useServices } from '../../context/services/ServicesContext';
import { formatShoppingList, hasUnlistedLines } from '../../utils/projects/shoppingList';
import type { Project } from '../../utils/records/project';
import { NotFound } from '../navigation/NotFound';
import type { ScreenProps } from '../navigation/routes';
import { useProject } from '../projects/useProject';
import { ManualItemSheet } from './ManualItemSheet';
import { useShoppingList } from './useShoppingList';

export function ShoppingListScreen({ route }: ScreenProps<'ShoppingList'>): ReactNode {
  const { project } = useProject(route.params.projectId);
  const { checkItem, deleteItem, addItem, addAllCalculations } = useShoppingList(route.params.projectId);
  const [isAddingItem, setIsAddingItem] = useState(false);
  if (!project) {
    return <NotFound subject="Project" />;
  }

  const items = project.shoppingItems;
  const canAddAll = hasUnlistedLines(project);
  const openItemSheet = (): void => setIsAddingItem(true);
  const addAllProps = { label: 'Add all from this job', icon: ListPlus, onPress: addAllCalculations };
  const header = (
    <>
      <ShoppingProgress
        projectName={project.name}
        checkedCount={items.filter(item => item.isChecked).length}
        itemCount={items.length}
      />
      {canAddAll && <Button {...addAllProps} />}
      <SectionHeader
        title="To buy"
        action={<Button variant="link" icon={Plus} label="Add an item" onPress={openItemSheet} />}
      />
    </>
  );
  return (
    <>
      {items.length === 0 ? (
        <Screen>
          <EmptyState
            illustration={<ShoppingListDrawing />}
            title="Nothing to buy yet"
            message={
              canAddAll
                ? `Put the materials for ${project.name} on one list to take to the store.`
                : 'Choose “Add to shopping list” on any result, or type your own items.'
            }
          >
            {canAddAll && <Button {...addAllProps} variant="primary" />}
            <Button
              label="Add an item"
              icon={Plus}
              variant={canAddAll ? 'secondary' : 'primary'}
              onPress={openItemSheet}
            />
          </EmptyState>
        </Screen>
      ) : (
        <Screen isScrollable={false} footer={<ShareButtons project={project} />}>
          <CardList
            items={items}
            getKey={item => item.id}
            header={header}
            renderRow={item => <ShoppingRow item={item} onCheck={checkItem} onDelete={deleteItem} />}
          />
        </Screen>
      )}
      {isAddingItem && <ManualItemSheet onAdd={addItem} onHidden={() => setIsAddingItem(false)} />}
    </>
  );
}

function ShareButtons({ project }: { project: Project }): ReactNode {
  const { clipboard, share } = useServices();
  const showToast = useShowToast();

  function copyList(): void {
    clipboard.copyText(formatShoppingList(project));
    showToast({ message: 'List copied' });
  }

  function shareList(): void {
    share
      .shareText(formatShoppingList(project))
      .catch(() =>
        showToast({ message: 'The list couldn’t be shared', action: { label: 'Retry', onPress: shareList } }),
      );
  }

  return (
    <ButtonRow>
      <Button label="Copy" icon={Copy} onPress={copyList} />
      <Button label="Share list" icon={Share} variant="primary" onPress={shareList} />
    </ButtonRow>
  );
}
