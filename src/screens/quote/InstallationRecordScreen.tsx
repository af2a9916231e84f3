import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import { useCallback, useMemo, useState, type Dispatch, type ReactNode, type SetStateAction } from 'react';
import { Keyboard, View } from 'react-native';
import { Banner } from '../../components/controls/Banner';
import { Button } from '../../components/controls/Button';
import { Card } from '../../components/controls/Card';
import { EmptyState } from '../../components/controls/EmptyState';
import { Screen } from '../../components/controls/Screen';
import { Text } from '../../components/controls/Text';
import { DocumentDrawing } from '../../components/diagrams/DocumentDrawing';
import { FieldList, type ChangeFieldHandler } from '../../components/fields/FieldList';
import { FieldError } from '../../components/fields/FieldText';
import { useCalculationContext } from '../../context/store/useCalculationContext';
import { useFormatText } from '../../context/theme/UnitSystemContext';
import {
  EMPTY_INSTALLATION_ENTRIES,
  INSTALLATION_DETAIL_FIELDS,
  listInstallationParts,
  parseInstallationForm,
  type InstallationPart,
} from '../../utils/documents/installationForm';
import { describeFields, type FormState } from '../../utils/forms/describeFields';
import { setFieldValue } from '../../utils/forms/setFieldValue';
import type { InstallationEntries } from '../../utils/records/quoteOptions';
import { formatCount } from '../../utils/units/format';
import { richText, toQuantity } from '../../utils/units/quantity';
import { useChangeProject } from '../projects/useProject';
import { useAutosave } from './useAutosave';
import type { ProjectScreenProps } from './withProject';

/** Collects the label figures and bag counts of the installation record, and saves them as typed. */
export function InstallationRecordScreen({ project }: ProjectScreenProps): ReactNode {
  const navigation = useNavigation();
  const changeProject = useChangeProject();
  const context = useCalculationContext();
  const parts = useMemo(() => listInstallationParts(project.calculations), [project.calculations]);
  const storedEntries = project.quote.installation ?? EMPTY_INSTALLATION_ENTRIES;
  const [entries, setEntries] = useState(storedEntries);
  const [showsEmptyIssues, setShowsEmptyIssues] = useState(false);
  // Sharing stores the date, so it comes from the store until the user types one.
  const datedEntries = { ...entries, details: { ...storedEntries.details, ...entries.details } };
  const saveEntries = useAutosave(entries, () =>
    changeProject(project.id, ({ quote }) => ({ quote: { ...quote, installation: datedEntries } })),
  );
  const changeDetail: ChangeFieldHandler = useCallback(
    (key, value) => setEntries(current => ({ ...current, details: { ...current.details, [key]: value } })),
    [],
  );
  const { details, partForms, record } = parseInstallationForm(parts, datedEntries, context);

  function openPreview(): void {
    Keyboard.dismiss();
    setShowsEmptyIssues(true);
    if (record) {
      saveEntries();
      navigation.navigate('InstallationPreview', { projectId: project.id });
    }
  }

  if (parts.length === 0) {
    return (
      <Screen>
        <EmptyState
          illustration={<DocumentDrawing />}
          title="No insulation to record"
          message="Save an attic, wall, floor or ceiling calculation to this project, and its record starts filled in."
        >
          <Button
            variant="primary"
            label="Open the project"
            onPress={() => navigation.navigate('Project', { projectId: project.id }, { pop: true })}
          />
        </EmptyState>
      </Screen>
    );
  }
  const [invalidLabel] = [
    ...partForms.flatMap(({ part, form }) => form.issues.map(({ label }) => `${part.name}, ${label}`)),
    ...details.issues.map(({ label }) => label),
  ];
  const problem = invalidLabel === undefined ? 'Turn on at least one part' : `Check this field: ${invalidLabel}`;
  const footer = (
    <>
      <FieldError message={showsEmptyIssues && !record ? problem : undefined} />
      <Button variant="primary" icon={FileText} label="Preview" onPress={openPreview} />
    </>
  );
  return (
    <Screen footer={footer}>
      <Text color="secondaryText">
        The FTC’s R-value Rule requires installers to give the customer this signed receipt.
      </Text>
      {partForms.map(({ part, form }) => (
        <PartCard key={part.key} part={part} form={{ ...form, showsEmptyIssues }} onChangeEntries={setEntries} />
      ))}
      <Card>
        <FieldList
          views={describeFields(INSTALLATION_DETAIL_FIELDS, { ...details, showsEmptyIssues })}
          onChange={changeDetail}
        />
      </Card>
    </Screen>
  );
}

interface PartCardProps {
  part: InstallationPart;
  form: FormState;
  onChangeEntries: Dispatch<SetStateAction<InstallationEntries>>;
}

function PartCard({
  part: { key, calculationLabel, name, installation, fields },
  form,
  onChangeEntries,
}: PartCardProps): ReactNode {
  const formatText = useFormatText();
  const changeField: ChangeFieldHandler = useCallback(
    (path, value) =>
      onChangeEntries(entries => ({
        ...entries,
        parts: { ...entries.parts, [key]: setFieldValue(fields, entries.parts[key] ?? {}, path, value) },
      })),
    [key, fields, onChangeEntries],
  );
  const { isFromLabel, bagCount = 0 } = installation ?? {};
  const plan = installation
    ? richText` · ${toQuantity(installation.areaSqFt, 'sqFt')} · planned ${toQuantity(installation.rValue, 'r')}`
    : '';
  const isInstalled = form.inputs.isInstalled === true;
  const missingBagCount = bagCount - Number(form.inputs.bagCount ?? bagCount);
  return (
    <Card>
      <View>
        <Text variant="heading" role="heading">
          {name}
        </Text>
        <Text variant="caption">{formatText(richText`${calculationLabel}${plan}`)}</Text>
      </View>
      {isInstalled && installation && (
        <Text variant="caption" color={isFromLabel ? 'secondaryText' : 'info'}>
          {isFromLabel
            ? 'R-value and thickness are the product’s printed figures. Check them against the label.'
            : 'Type R-value and thickness from the product’s label or chart. The rule does not allow calculated figures.'}
        </Text>
      )}
      <FieldList views={describeFields(fields, form)} onChange={changeField} />
      {isInstalled && missingBagCount > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(missingBagCount, 'bag')} fewer than calculated`}
          body="Loose fill reaches its R-value only with the label’s bag count. Check the chart before you sign."
        />
      )}
    </Card>
  );
}
