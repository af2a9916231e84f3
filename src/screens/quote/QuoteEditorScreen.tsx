import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Store from 'lucide-react-native/icons/store';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProBadge } from '../../components/controls/Badge';
import { Button } from '../../components/controls/Button';
import { Card, ListCard } from '../../components/controls/Card';
import { IconTile } from '../../components/controls/Icon';
import { ListRow } from '../../components/controls/ListRow';
import { Screen } from '../../components/controls/Screen';
import { Text } from '../../components/controls/Text';
import type { ChangeFieldHandler } from '../../components/fields/FieldList';
import { FormGroups } from '../../components/fields/FormGroups';
import { TextInputField } from '../../components/fields/TextInputField';
import { useAppSelector } from '../../context/store/hooks';
import { selectProjectsByRecency } from '../../context/store/projectSelectors';
import { useCalculationContext } from '../../context/store/useCalculationContext';
import { SPACING } from '../../context/theme/tokens';
import { useFormatText } from '../../context/theme/UnitSystemContext';
import { formatDocumentDate } from '../../utils/documents/documentLayout';
import { createQuoteGroups, getQuoteValues, parseQuoteForm } from '../../utils/documents/quoteForm';
import { getExpiryDate } from '../../utils/documents/quoteIssue';
import type { FormValues } from '../../utils/forms/fields';
import { calculateProjectTotals } from '../../utils/pricing/projectTotals';
import { formatCents } from '../../utils/units/format';
import { DiscardGuard } from '../projects/DiscardGuard';
import { useChangeProject } from '../projects/useProject';
import { useAutosave } from './useAutosave';
import { useDocumentContext } from './useDocumentContext';
import { useNextQuoteNumber } from './useNextQuoteNumber';
import type { ProjectScreenProps } from './withProject';

/** Saves every valid field as it is typed. */
export function QuoteEditorScreen({ project }: ProjectScreenProps): ReactNode {
  const navigation = useNavigation();
  const formatText = useFormatText();
  const changeProject = useChangeProject();
  const context = useCalculationContext();
  const nextNumber = useNextQuoteNumber();
  const groups = useMemo(() => createQuoteGroups(nextNumber), [nextNumber]);
  const storedValues = useMemo(() => getQuoteValues(project), [project]);
  const [fallbackValues, setFallbackValues] = useState(storedValues);
  // Untouched fields follow the store, where sharing assigns the number.
  const [edits, setEdits] = useState<FormValues>({});
  const values = { ...storedValues, ...edits };
  const { inputs, issues, changes } = parseQuoteForm(project, groups, values, fallbackValues, context);
  const saveChanges = useAutosave(edits, () => changeProject(project.id, () => changes));
  const changeField: ChangeFieldHandler = useCallback(
    (key, value) => setEdits(current => ({ ...current, [key]: value })),
    [],
  );

  const [issue] = issues;
  const unsavedIssue = issues.find(({ path }) => path in edits);

  function openPreview(): void {
    saveChanges();
    setFallbackValues(values);
    setEdits({});
    navigation.navigate('QuotePreview', { projectId: project.id }, { pop: true });
  }

  const termsIssue = issues.find(({ path }) => path === 'terms');
  const footer = (
    <View style={styles.footer}>
      <View accessible style={styles.total}>
        <Text variant="caption">{issue ? 'Check this field' : 'Quote total'}</Text>
        <Text variant="figure" color={issue ? 'danger' : 'text'}>
          {issue?.label ?? formatCents(calculateProjectTotals({ ...project, ...changes }).totalCents)}
        </Text>
      </View>
      <Button
        variant="primary"
        icon={FileText}
        label="Preview"
        isDisabled={issue !== undefined}
        onPress={openPreview}
        style={styles.previewButton}
      />
    </View>
  );
  return (
    <Screen footer={footer}>
      <FormGroups
        groups={groups}
        form={{ values, inputs, issues, context, showsEmptyIssues: true }}
        onChange={changeField}
      />
      <TermsCard
        terms={String(values.terms)}
        error={termsIssue && formatText(termsIssue.message)}
        projectId={project.id}
        onChange={terms => changeField('terms', terms)}
      />
      <ListCard>
        <IssueDateRow project={project} />
        <BrandingRow />
      </ListCard>
      <DiscardGuard
        hasChanges={unsavedIssue !== undefined}
        title={`${unsavedIssue?.label ?? 'A field'} is not saved`}
        message={`${formatText(unsavedIssue?.message ?? '')}. Your other changes are saved.`}
        confirmLabel="Leave without it"
      />
    </Screen>
  );
}

interface TermsCardProps {
  terms: string;
  error?: string;
  projectId: string;
  onChange(terms: string): void;
}

function TermsCard({ terms, error, projectId, onChange }: TermsCardProps): ReactNode {
  const lastTerms = useAppSelector(
    state =>
      selectProjectsByRecency(state).find(({ id, quote }) => id !== projectId && quote.terms.trim() !== '')?.quote
        .terms,
  );
  return (
    <Card>
      <TextInputField
        label="Terms"
        placeholder="Payment, warranty, what is not included"
        multiline
        value={terms}
        error={error}
        onChangeText={onChange}
      />
      {terms === '' && lastTerms !== undefined && (
        <Button variant="link" label="Use my last terms" onPress={() => onChange(lastTerms)} />
      )}
    </Card>
  );
}

function IssueDateRow({ project: { id, quote } }: ProjectScreenProps): ReactNode {
  const changeProject = useChangeProject();
  const { today } = useDocumentContext();
  const date = quote.issuedOn ?? today;
  const redateQuote = (): void => changeProject(id, current => ({ quote: { ...current.quote, issuedOn: today } }));
  return (
    <ListRow
      title={quote.issuedOn === null ? 'Dated when you share it' : `Dated ${formatDocumentDate(date)}`}
      subtitle={`Valid until ${formatDocumentDate(getExpiryDate(date, quote.validDays))}`}
      trailing={date !== today && <Button variant="link" label="Date it today" onPress={redateQuote} />}
    />
  );
}

function BrandingRow(): ReactNode {
  const navigation = useNavigation();
  const { business } = useDocumentContext();
  return (
    <ListRow
      leading={<IconTile glyph={Store} />}
      title="Business profile"
      subtitle={business?.name || 'Put your logo and details on it'}
      trailing={business === null && <ProBadge />}
      onPress={() => navigation.navigate('BusinessProfile')}
    />
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  total: { flexGrow: 1, flexShrink: 1 },
  previewButton: { flexGrow: 1 },
});
