import { nanoid } from '@reduxjs/toolkit';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Lock from 'lucide-react-native/icons/lock';
import { memo, useState, type ReactNode } from 'react';
import { ProBadge } from '../../components/controls/Badge';
import { Button } from '../../components/controls/Button';
import { ButtonRow } from '../../components/controls/ButtonRow';
import { Card } from '../../components/controls/Card';
import { useShowToast } from '../../components/controls/Toast';
import { useSheet } from '../../components/controls/useSheet';
import { useStableCallback } from '../../components/controls/useStableCallback';
import { FieldTitle } from '../../components/fields/FieldText';
import { useAppDispatch, useAppSelector } from '../../context/store/hooks';
import { deleteTemplate, saveTemplate, selectTemplatesByName } from '../../context/store/templatesSlice';
import { useCalculationContext } from '../../context/store/useCalculationContext';
import { describeLayers } from '../../utils/calculators/performance/rValueStack/describeLayers';
import type { FormValues } from '../../utils/forms/fields';
import type { Template } from '../../utils/records/template';
import { formatCount } from '../../utils/units/format';
import type { FormAccessoryProps } from '../calculator/formAccessories';
import { useRequirePro } from '../purchases/UpgradePrompt';
import { TemplateListSheet } from './TemplateListSheet';
import { TemplateNameSheet } from './TemplateNameSheet';

/** Saves the R-value stack's layers as a template, and loads, renames and deletes templates. Needs Pro. */
export function TemplatesCard({ values, onApplyPatch }: FormAccessoryProps): ReactNode {
  const getLayers = useStableCallback(() => (Array.isArray(values.layers) ? values.layers : [{}]));
  return <TemplateControls getLayers={getLayers} onApplyPatch={onApplyPatch} />;
}

interface TemplateControlsProps extends Pick<FormAccessoryProps, 'onApplyPatch'> {
  /** Read on a press, so that a keystroke in a layer does not render the controls. */
  getLayers(): FormValues[];
}

const TemplateControls = memo(function TemplateControls({ getLayers, onApplyPatch }: TemplateControlsProps): ReactNode {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const requirePro = useRequirePro();
  const context = useCalculationContext();
  const isPro = useAppSelector(state => state.entitlement.pro);
  const templates = useAppSelector(selectTemplatesByName);
  const listSheet = useSheet();
  const saveSheet = useSheet();
  const renameSheet = useSheet();
  const [newName, setNewName] = useState('');
  const [renamedTemplate, setRenamedTemplate] = useState<Template>();
  const listOtherNames = (id?: string): string[] =>
    templates.filter(template => template.id !== id).map(({ name }) => name);

  function openSaveSheet(): void {
    if (describeLayers(getLayers(), context) === undefined) {
      showToast({ message: 'Finish every layer, then save' });
    } else {
      saveSheet.open();
    }
  }

  function saveLayers(name: string): void {
    dispatch(saveTemplate({ id: nanoid(), name, layers: getLayers() }));
    setNewName('');
    showToast({ message: `Saved “${name}”` });
  }

  function loadTemplate(template: Template): void {
    const layers = getLayers();
    onApplyPatch({ layers: template.layers });
    showToast({
      message: `Loaded “${template.name}”`,
      action: { label: 'Undo', onPress: () => onApplyPatch({ layers }) },
    });
  }

  function openRenameSheet(template: Template): void {
    setRenamedTemplate(template);
    renameSheet.open();
  }

  function renameTemplate(name: string): void {
    if (renamedTemplate) {
      dispatch(saveTemplate({ ...renamedTemplate, name }));
      showToast({ message: `Renamed to “${name}”` });
    }
  }

  function removeTemplate(template: Template): void {
    dispatch(deleteTemplate(template.id));
    showToast({
      message: `Deleted “${template.name}”`,
      action: { label: 'Undo', onPress: () => dispatch(saveTemplate(template)) },
    });
  }

  return (
    <Card>
      <FieldTitle
        label="Templates"
        hint={
          templates.length > 0
            ? `${formatCount(templates.length, 'assembly', 'assemblies')} saved`
            : 'Reuse your assemblies'
        }
        accessory={!isPro && <ProBadge />}
      />
      <ButtonRow>
        <Button
          icon={isPro ? BookmarkPlus : Lock}
          label="Save as template"
          onPress={() => requirePro('templates', openSaveSheet)}
        />
        {templates.length > 0 && (
          <Button
            icon={isPro ? FolderOpen : Lock}
            label="Load"
            accessibilityLabel="Load a template"
            onPress={() => requirePro('templates', listSheet.open)}
          />
        )}
      </ButtonRow>
      <TemplateListSheet
        sheet={listSheet}
        templates={templates}
        onLoad={loadTemplate}
        onRename={openRenameSheet}
        onDelete={removeTemplate}
      />
      <TemplateNameSheet
        sheet={saveSheet}
        title="Save as template"
        name={newName}
        takenNames={listOtherNames()}
        onChangeName={setNewName}
        onSubmit={saveLayers}
      />
      <TemplateNameSheet
        sheet={renameSheet}
        title="Rename template"
        name={renamedTemplate?.name ?? ''}
        takenNames={listOtherNames(renamedTemplate?.id)}
        onChangeName={name => setRenamedTemplate(template => template && { ...template, name })}
        onSubmit={renameTemplate}
      />
    </Card>
  );
});
