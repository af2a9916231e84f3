import { useState, type ReactNode } from 'react';
import { Button } from '../../components/controls/Button';
import { ButtonRow } from '../../components/controls/ButtonRow';
import { Sheet } from '../../components/controls/Sheet';
import type { SheetController } from '../../components/controls/useSheet';
import { TextInputField } from '../../components/fields/TextInputField';
import { getNameError } from '../../utils/projects/projectDetails';

interface TemplateNameSheetProps {
  sheet: SheetController;
  title: string;
  /** Held by the caller, so that it survives an accidental dismissal. */
  name: string;
  /** The names of the other templates. */
  takenNames: string[];
  onChangeName(name: string): void;
  /** Runs after the sheet is hidden. */
  onSubmit(name: string): void;
}

export function TemplateNameSheet({
  sheet,
  title,
  name,
  takenNames,
  onChangeName,
  onSubmit,
}: TemplateNameSheetProps): ReactNode {
  const [error, setError] = useState<string>();

  function submitName(): void {
    const trimmedName = name.trim();
    const isTaken = takenNames.some(takenName => takenName.toLowerCase() === trimmedName.toLowerCase());
    const nameError = isTaken ? 'Another template has this name' : getNameError(name);
    setError(nameError);
    if (nameError === undefined) {
      sheet.close(() => onSubmit(trimmedName));
    }
  }

  function clearError(): void {
    setError(undefined);
    sheet.props.onHidden();
  }

  return (
    <Sheet {...sheet.props} title={title} onHidden={clearError}>
      <TextInputField
        label="Template name"
        placeholder="2×6 wall with foam"
        value={name}
        error={error}
        onChangeText={text => {
          setError(undefined);
          onChangeName(text);
        }}
        onSubmitEditing={submitName}
        returnKeyType="done"
        autoFocus
        selectTextOnFocus
      />
      <ButtonRow>
        <Button label="Cancel" onPress={() => sheet.close()} />
        <Button variant="primary" label="Save" onPress={submitName} />
      </ButtonRow>
    </Sheet>
  );
}
