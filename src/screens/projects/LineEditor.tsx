import Ruler from 'lucide-react-native/icons/ruler';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback, useMemo, useState, type Dispatch, type ReactNode, type SetStateAction } from 'react';
import { Keyboard, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { ButtonRow } from '../../components/controls/ButtonRow';
import { Divider } from '../../components/controls/Card';
import { FieldList, type ChangeFieldHandler } from '../../components/fields/FieldList';
import { FieldError } from '../../components/fields/FieldText';
import { describeIssue } from '../../components/results/ResultBar';
import { useCalculationContext } from '../../context/store/useCalculationContext';
import { useFormatText } from '../../context/theme/UnitSystemContext';
import { describeFields } from '../../utils/forms/describeFields';
import type { FormValues, ParsedInputs } from '../../utils/forms/fields';
import { parseForm } from '../../utils/forms/parseForm';
import type { LineForm } from '../../utils/projects/lineForms';
import type { SavedCalculation } from '../../utils/records/savedCalculation';
import { AmountRow } from './AmountRow';

interface LineEditorProps<Line> {
  form: LineForm<Line>;
  /** The source of the quantity offers. */
  calculations: SavedCalculation[];
  values: FormValues;
  onChangeValues: Dispatch<SetStateAction<FormValues>>;
  onSave(inputs: ParsedInputs): void;
  onCancel(): void;
  onDelete?(): void;
}

/** The content of the sheet for one labor line or custom line. */
export function LineEditor<Line>({
  form,
  calculations,
  values,
  onChangeValues,
  onSave,
  onCancel,
  onDelete,
}: LineEditorProps<Line>): ReactNode {
  const context = useCalculationContext();
  const formatText = useFormatText();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { inputs, issues } = parseForm([...form.fields, ...form.trailingFields], values, context);
  const formState = { values, inputs, issues, context, showsEmptyIssues: hasSubmitted };
  const [firstIssue] = issues;
  const { basis } = inputs;
  const offers = useMemo(
    () => form.listOffers?.(basis, calculations, context) ?? [],
    [form, basis, calculations, context],
  );
  const unusedOffers = offers.filter(({ key, quantity }) => inputs[key] !== quantity);
  const changeField: ChangeFieldHandler = useCallback(
    (key, value) => onChangeValues(current => ({ ...current, [key]: value })),
    [onChangeValues],
  );

  function submitLine(): void {
    Keyboard.dismiss();
    setHasSubmitted(true);
    if (!firstIssue) {
      onSave(inputs);
    }
  }

  return (
    <>
      <FieldList views={describeFields(form.fields, formState)} onChange={changeField} />
      {unusedOffers.length > 0 && (
        <View>
          {unusedOffers.map(({ label, key, quantity }, index) => (
            <Button
              key={index}
              variant="link"
              icon={Ruler}
              label={formatText(label)}
              onPress={() => changeField(key, quantity)}
            />
          ))}
        </View>
      )}
      {form.trailingFields.length > 0 && (
        <FieldList views={describeFields(form.trailingFields, formState)} onChange={changeField} />
      )}
      <Divider />
      {hasSubmitted && firstIssue ? (
        <FieldError message={describeIssue(firstIssue)} />
      ) : (
        <AmountRow
          label="Line total"
          cents={firstIssue ? 0 : form.describeLine(form.createLine('', inputs)).totalCents}
          isTotal
        />
      )}
      <ButtonRow>
        <Button label="Cancel" onPress={onCancel} />
        <Button variant="primary" label="Save" onPress={submitLine} />
      </ButtonRow>
      {onDelete && <Button variant="danger" icon={Trash} label="Delete line" onPress={onDelete} />}
    </>
  );
}
