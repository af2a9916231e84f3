import { nanoid } from '@reduxjs/toolkit';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/controls/Button';
import { Card, ListCard } from '../../components/controls/Card';
import { ListRow } from '../../components/controls/ListRow';
import { SectionHeader } from '../../components/controls/SectionHeader';
import { Sheet } from '../../components/controls/Sheet';
import { Text } from '../../components/controls/Text';
import { useShowToast } from '../../components/controls/Toast';
import { useSheet } from '../../components/controls/useSheet';
import { useFormatText } from '../../context/theme/UnitSystemContext';
import type { FormValues } from '../../utils/forms/fields';
import { MAX_LIST_ROWS } from '../../utils/limits';
import type { LineForm } from '../../utils/projects/lineForms';
import { LINE_LIMIT_MESSAGE, removeById, upsertById } from '../../utils/projects/projectChanges';
import type { Project } from '../../utils/records/project';
import { formatCents } from '../../utils/units/format';
import { LineEditor } from './LineEditor';
import { useChangeProject } from './useProject';

/** A project's labor lines or custom lines, with the sheet that adds and edits them. */
export function LinesSection<Line extends { id: string }>({
  project,
  form,
}: {
  project: Project;
  form: LineForm<Line>;
}): ReactNode {
  const changeProject = useChangeProject();
  const formatText = useFormatText();
  const showToast = useShowToast();
  const sheet = useSheet();
  /** Undefined while adding a line. */
  const [editedLine, setEditedLine] = useState<Line>();
  const [values, setValues] = useState<FormValues>({});
  const lines = form.getLines(project);

  function changeLines(getLines: (currentLines: Line[]) => Line[]): void {
    changeProject(project.id, current => form.toChanges(getLines(form.getLines(current))));
  }

  /** Reopening the same line keeps the text that was typed before a tap on the backdrop closed the sheet. */
  function openEditor(line?: Line): void {
    if (!line && lines.length >= MAX_LIST_ROWS) {
      showToast({ message: LINE_LIMIT_MESSAGE });
      return;
    }
    if (line !== editedLine) {
      setEditedLine(line);
      setValues(line ? form.toValues(line) : {});
    }
    sheet.open();
  }

  function closeEditor(afterHidden?: () => void): void {
    sheet.close(() => {
      setEditedLine(undefined);
      setValues({});
      afterHidden?.();
    });
  }

  function deleteWithUndo(line: Line): void {
    const index = lines.findIndex(({ id }) => id === line.id);
    changeLines(current => removeById(current, line.id));
    showToast({
      message: `Deleted ${form.describeLine(line).title}`,
      action: { label: 'Undo', onPress: () => changeLines(current => upsertById(current, line, index)) },
    });
  }

  const addButton = (
    <Button
      variant="link"
      icon={Plus}
      label="Add"
      accessibilityLabel={`Add ${form.noun}`}
      onPress={() => openEditor()}
    />
  );
  return (
    <>
      <SectionHeader title={form.sectionTitle} action={addButton} />
      {lines.length === 0 ? (
        <Card>
          <Text variant="caption">{form.emptyMessage}</Text>
        </Card>
      ) : (
        <ListCard>
          {lines.map(line => {
            const { title, formula, totalCents } = form.describeLine(line);
            return (
              <ListRow
                key={line.id}
                title={title}
                subtitle={formatText(formula)}
                trailing={<Text variant="strong">{formatCents(totalCents)}</Text>}
                hasChevron={false}
                onPress={() => openEditor(line)}
              />
            );
          })}
        </ListCard>
      )}
      <Sheet {...sheet.props} title={`${editedLine ? 'Edit' : 'Add'} ${form.noun}`}>
        <LineEditor
          form={form}
          calculations={project.calculations}
          values={values}
          onChangeValues={setValues}
          onSave={inputs =>
            closeEditor(() =>
              changeLines(current => upsertById(current, form.createLine(editedLine?.id ?? nanoid(), inputs))),
            )
          }
          onCancel={() => closeEditor()}
          onDelete={editedLine && (() => closeEditor(() => deleteWithUndo(editedLine)))}
        />
      </Sheet>
    </>
  );
}
