import { useNavigation } from '@react-navigation/native';
import { nanoid } from '@reduxjs/toolkit';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback, useMemo, useRef, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Banner } from '../../../components/controls/Banner';
import { Button } from '../../../components/controls/Button';
import { Screen } from '../../../components/controls/Screen';
import { useShowToast } from '../../../components/controls/Toast';
import type { ChangeFieldHandler } from '../../../components/fields/FieldList';
import { FieldError } from '../../../components/fields/FieldText';
import { FormGroups } from '../../../components/fields/FormGroups';
import { useAppDispatch } from '../../../context/store/hooks';
import { deleteMaterial, saveMaterial } from '../../../context/store/materialsSlice';
import { useCalculationContext } from '../../../context/store/useCalculationContext';
import { useFormatText, useUnitSystem } from '../../../context/theme/UnitSystemContext';
import type { LooseFillMaterial } from '../../../utils/data/looseFillMaterials';
import type { FieldIssue, FormValues } from '../../../utils/forms/fields';
import { setFieldValue } from '../../../utils/forms/setFieldValue';
import { getWeightWarning } from '../../../utils/materials/chartChecks';
import { createMaterialGroups, getCoverageKey, type CoverageKey } from '../../../utils/materials/materialFields';
import { parseMaterialForm, switchCoverageKey } from '../../../utils/materials/materialForm';
import { richText, type RichText } from '../../../utils/units/quantity';
import { DiscardGuard } from '../../projects/DiscardGuard';

interface MaterialFormProps {
  initialValues: FormValues;
  /** The stored material that the form edits. Without it, saving adds one. */
  savedMaterial?: LooseFillMaterial;
}

export function MaterialForm({ initialValues, savedMaterial }: MaterialFormProps): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const formatText = useFormatText();
  const unitSystem = useUnitSystem();
  const context = useCalculationContext();
  const [id] = useState(() => savedMaterial?.id ?? nanoid());
  const [values, setValues] = useState(initialValues);
  const [showsEmptyIssues, setShowsEmptyIssues] = useState(false);
  const isSavedRef = useRef(false);

  const coverageKey = getCoverageKey(values);
  const hasDepths = values.hasDepths === true;
  const groups = useMemo(
    () => createMaterialGroups(coverageKey, hasDepths, unitSystem),
    [coverageKey, hasDepths, unitSystem],
  );
  const fields = useMemo(() => groups.flatMap(group => group.fields), [groups]);
  const { inputs, issues, material } = parseMaterialForm(id, fields, values, context);
  const weightWarning = material && getWeightWarning(material);

  const changeField: ChangeFieldHandler = useCallback(
    (path, value) =>
      setValues(current =>
        path === 'coverageKey'
          ? switchCoverageKey(current, value as CoverageKey)
          : setFieldValue(fields, current, path, value),
      ),
    [fields],
  );

  function closeScreen(): void {
    isSavedRef.current = true;
    navigation.goBack();
  }

  function saveForm(): void {
    if (!material) {
      Keyboard.dismiss();
      setShowsEmptyIssues(true);
      return;
    }
    dispatch(saveMaterial(material));
    showToast({
      message: weightWarning
        ? `Saved ${material.name}. Its weight looks unusual, so check your bag.`
        : `Saved ${material.name}`,
    });
    closeScreen();
  }

  function deleteSavedMaterial(deleted: LooseFillMaterial): void {
    dispatch(deleteMaterial(deleted.id));
    showToast({
      message: `Deleted ${deleted.name}`,
      action: { label: 'Undo', onPress: () => dispatch(saveMaterial(deleted)) },
    });
    closeScreen();
  }

  const footer = (
    <>
      {showsEmptyIssues && issues[0] && <FieldError message={formatText(describeIssue(issues[0]))} />}
      <Button variant="primary" label="Save material" onPress={saveForm} />
    </>
  );
  return (
    <Screen footer={footer}>
      <FormGroups groups={groups} form={{ values, inputs, issues, context, showsEmptyIssues }} onChange={changeField} />
      {weightWarning ? (
        <Banner tone="warning" title="This weight looks unusual" body={formatText(weightWarning)} />
      ) : null}
      {savedMaterial && (
        <Button
          variant="danger"
          icon={Trash}
          label="Delete material"
          onPress={() => deleteSavedMaterial(savedMaterial)}
        />
      )}
      <DiscardGuard hasChanges={JSON.stringify(values) !== JSON.stringify(initialValues)} isSavedRef={isSavedRef} />
    </Screen>
  );
}

/** Returns "Row 2, Coverage: Type a value", because the field itself may be off screen. */
function describeIssue({ path, label, message }: FieldIssue): RichText {
  const rowIndex = path.split('.')[1];
  return richText`${rowIndex === undefined ? '' : `Row ${Number(rowIndex) + 1}, `}${label}: ${message}`;
}
