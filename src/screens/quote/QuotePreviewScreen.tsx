import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/controls/Badge';
import { Button } from '../../components/controls/Button';
import { Chips, type Option } from '../../components/controls/Chips';
import { EmptyState } from '../../components/controls/EmptyState';
import { Screen } from '../../components/controls/Screen';
import { Text } from '../../components/controls/Text';
import { useShowToast } from '../../components/controls/Toast';
import { DocumentDrawing } from '../../components/diagrams/DocumentDrawing';
import { updateBusinessProfile } from '../../context/store/businessProfileSlice';
import { useAppDispatch, useAppSelector } from '../../context/store/hooks';
import { SPACING } from '../../context/theme/tokens';
import { buildQuoteHtml } from '../../utils/documents/buildQuoteHtml';
import { formatDocumentDate } from '../../utils/documents/documentLayout';
import { getExpiryDate, issueQuote } from '../../utils/documents/quoteIssue';
import { hasScopeChanged } from '../../utils/documents/quoteScope';
import { calculateProjectTotals } from '../../utils/pricing/projectTotals';
import type { QuoteLayout } from '../../utils/records/businessProfile';
import type { Project } from '../../utils/records/project';
import { formatCents, formatCount } from '../../utils/units/format';
import { useChangeProject } from '../projects/useProject';
import { DocumentPreview, type ShareWarning } from './DocumentPreview';
import { useDocumentContext } from './useDocumentContext';
import { useNextQuoteNumber } from './useNextQuoteNumber';
import type { ProjectScreenProps } from './withProject';

const MAX_LISTED_NAME_COUNT = 5;

const LAYOUT_OPTIONS: Option<QuoteLayout>[] = [
  { value: 'show-markup', label: 'Show markup' },
  { value: 'prices-only', label: 'Prices only' },
];

const LAYOUT_HINTS: Record<QuoteLayout, string> = {
  'show-markup': 'The customer sees your costs and markup.',
  'prices-only': 'Your costs and markup stay private.',
};

export function QuotePreviewScreen({ project }: ProjectScreenProps): ReactNode {
  const navigation = useNavigation();
  const { calculations, laborLines, customLines } = project;
  const openProject = (): void => navigation.navigate('Project', { projectId: project.id }, { pop: true });
  if (calculations.some(({ lineItems }) => lineItems.length > 0) || laborLines.length + customLines.length > 0) {
    return <QuotePreview project={project} onOpenProject={openProject} />;
  }
  return (
    <Screen>
      <EmptyState
        illustration={<DocumentDrawing />}
        title="Nothing to quote yet"
        message="Add a calculation, labor or a custom line to this project, and its quote is ready."
      >
        <Button variant="primary" label="Open the project" onPress={openProject} />
      </EmptyState>
    </Screen>
  );
}

function QuotePreview({ project, onOpenProject }: ProjectScreenProps & { onOpenProject(): void }): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const changeProject = useChangeProject();
  const showToast = useShowToast();
  const context = useDocumentContext();
  const nextNumber = useNextQuoteNumber();
  const { quoteLayout, lastQuoteNumber } = useAppSelector(state => state.businessProfile);
  const { sentTotalCents, sentLayout } = project.quote;
  // A quote sent without markup must not reopen with it because another quote changed the default.
  const [layout, setLayout] = useState(sentLayout ?? quoteLayout);
  const issued = useMemo(
    () => issueQuote(project, nextNumber, context.today, layout),
    [project, nextNumber, context.today, layout],
  );
  const html = useMemo(
    () => buildQuoteHtml({ ...project, ...issued }, layout, context),
    [project, issued, layout, context],
  );
  const { totalCents, unpricedLineCount } = calculateProjectTotals(project);
  const isScopeChanged = useMemo(() => hasScopeChanged(project), [project]);
  const { number, issuedOn, validDays } = issued.quote;
  const expiresOn = getExpiryDate(issuedOn ?? context.today, validDays);
  const openEditor = (): void => navigation.navigate('QuoteEditor', { projectId: project.id }, { pop: true });

  function recordIssue(): void {
    const { id, status, sentScopeHash, quote: previous } = project;
    const isUnchanged =
      sentTotalCents === totalCents && sentLayout === layout && sentScopeHash === issued.sentScopeHash;
    if (isUnchanged && previous.number !== '' && status !== 'draft') {
      return;
    }
    changeProject(id, current => issueQuote(current, number, context.today, layout));
    if (previous.issuedOn === null) {
      dispatch(updateBusinessProfile({ lastQuoteNumber: number }));
    }
    const undoIssue = (): void => {
      changeProject(id, ({ quote }) => ({
        status,
        sentScopeHash,
        quote: { ...quote, number: previous.number, issuedOn: previous.issuedOn, sentTotalCents, sentLayout },
      }));
      dispatch(updateBusinessProfile({ lastQuoteNumber }));
    };
    showToast({ message: `Quote ${number} marked as sent`, action: { label: 'Undo', onPress: undoIssue } });
  }

  function changeLayout(nextLayout: QuoteLayout): void {
    setLayout(nextLayout);
    dispatch(updateBusinessProfile({ quoteLayout: nextLayout }));
  }

  function getWarning(): ShareWarning | undefined {
    const blockedCount = project.blockedCalculations?.length ?? 0;
    if (blockedCount > 0) {
      return {
        title: `${formatCount(blockedCount, 'calculation is', 'calculations are')} on hold`,
        message: 'The quote leaves out work with a hazard until you confirm that it has been cleared.',
        fixLabel: 'Open the project',
        onFix: onOpenProject,
      };
    }
    if (unpricedLineCount > 0) {
      return {
        title: `${formatCount(unpricedLineCount, 'line has', 'lines have')} no price`,
        message: ['Shown as “—” and left out of the total:', ...listUnpricedNames(project)].join('\n'),
        fixLabel: 'Add prices',
        onFix: onOpenProject,
      };
    }
    if (expiresOn < context.today) {
      const message = `It was valid until ${formatDocumentDate(expiresOn)}.`;
      return { title: 'This quote has expired', message, fixLabel: 'Change the date', onFix: openEditor };
    }
    return undefined;
  }

  return (
    <DocumentPreview
      html={html}
      fileName={`Quote ${number} ${project.name}`}
      secondaryAction={<Button icon={Pencil} label="Edit quote" onPress={openEditor} />}
      warning={getWarning()}
      onShared={recordIssue}
    >
      <View style={styles.total}>
        <Text variant="display" color="accentText">
          {formatCents(totalCents)}
        </Text>
        {sentTotalCents !== undefined && sentTotalCents !== totalCents && (
          <Badge color="warning" label={`Sent at ${formatCents(sentTotalCents)}`} />
        )}
        {sentTotalCents === totalCents && isScopeChanged && <Badge color="warning" label="Changed since sent" />}
        {unpricedLineCount > 0 && <Badge color="warning" label={formatCount(unpricedLineCount, 'unpriced line')} />}
      </View>
      <Chips label="Layout" options={LAYOUT_OPTIONS} value={layout} onChange={changeLayout} />
      <Text variant="caption">{LAYOUT_HINTS[layout]}</Text>
    </DocumentPreview>
  );
}

function listUnpricedNames({ calculations }: Project): string[] {
  const unpricedLines = calculations
    .flatMap(({ lineItems }) => lineItems)
    .filter(line => line.unitPriceDollars === null);
  const names = [...new Set(unpricedLines.map(({ name }) => name))];
  const remainingCount = names.length - MAX_LISTED_NAME_COUNT;
  const listedNames = [
    ...names.slice(0, MAX_LISTED_NAME_COUNT),
    ...(remainingCount > 0 ? [`${remainingCount} more`] : []),
  ];
  return listedNames.map(name => `•  ${name}`);
}

const styles = StyleSheet.create({
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
