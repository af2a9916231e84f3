import FileText from 'lucide-react-native/icons/file-text';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pin from 'lucide-react-native/icons/pin';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { ButtonRow } from '../../components/controls/ButtonRow';
import { Screen } from '../../components/controls/Screen';
import { SectionHeader } from '../../components/controls/SectionHeader';
import { useShowToast } from '../../components/controls/Toast';
import { setCurrentJob } from '../../context/store/currentJobSlice';
import { useAppDispatch, useAppSelector } from '../../context/store/hooks';
import { useIsTablet } from '../../context/theme/ThemeContext';
import { SPACING } from '../../context/theme/tokens';
import { calculateProjectTotals } from '../../utils/pricing/projectTotals';
import { CUSTOM_LINE_FORM, LABOR_LINE_FORM } from '../../utils/projects/lineForms';
import type { Project } from '../../utils/records/project';
import { NotFound } from '../navigation/NotFound';
import type { ScreenProps } from '../navigation/routes';
import { UpdatePricesBanner } from '../priceBook/UpdatePricesBanner';
import { CalculationsSection } from './CalculationsSection';
import { CustomerCard } from './CustomerCard';
import { DocumentsSection } from './DocumentsSection';
import { LinesSection } from './LinesSection';
import { PriceCard } from './PriceCard';
import { ProjectMenu } from './ProjectMenu';
import { SentQuoteBanner } from './SentQuoteBanner';
import { TotalCard } from './TotalCard';
import { useProject } from './useProject';
import { VarianceCard } from './VarianceCard';

export function ProjectScreen({ navigation, route }: ScreenProps<'Project'>): ReactNode {
  const { project: storedProject, updateProject } = useProject(route.params.projectId);
  /** Keeps the content rendered during the exit transition that follows a deletion. */
  const [deletedProject, setDeletedProject] = useState<Project>();
  const project = storedProject ?? deletedProject;
  const isCurrent = useAppSelector(state => state.currentJob.projectId === route.params.projectId);
  const isTablet = useIsTablet();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();

  const title = project?.name ?? 'Project';
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  if (!project) {
    return <NotFound subject="Project" />;
  }
  const projectId = project.id;
  const totals = calculateProjectTotals(project);

  function makeCurrent(): void {
    dispatch(setCurrentJob(projectId));
    showToast({ message: 'This is now the current job' });
  }

  const overview = (
    <>
      <TotalCard
        project={project}
        totals={totals}
        isCurrent={isCurrent}
        onChangeStatus={status => updateProject({ status })}
      />
      <SentQuoteBanner project={project} totalCents={totals.totalCents} />
      {!isCurrent && <Button icon={Pin} label="Set as current job" onPress={makeCurrent} />}
      <UpdatePricesBanner project={project} />
    </>
  );
  const costs = (
    <>
      <CalculationsSection project={project} unpricedLineCount={totals.unpricedLineCount} />
      <LinesSection project={project} form={LABOR_LINE_FORM} />
      <LinesSection project={project} form={CUSTOM_LINE_FORM} />
    </>
  );
  const price = (
    <>
      <SectionHeader
        title="Price"
        action={
          <Button
            variant="link"
            label="Tax and discount"
            onPress={() => navigation.navigate('QuoteEditor', { projectId })}
          />
        }
      />
      <PriceCard project={project} totals={totals} onChangeMarkup={markupPct => updateProject({ markupPct })} />
    </>
  );
  const paperwork = (
    <>
      <CustomerCard project={project} />
      <DocumentsSection projectId={projectId} />
    </>
  );
  const variance = (
    <>
      <SectionHeader title="After the job" />
      <VarianceCard
        project={project}
        totals={totals}
        onChange={actualCostCents => updateProject({ actualCostCents })}
      />
    </>
  );
  const footer = (
    <ButtonRow>
      <Button
        icon={ListChecks}
        label="Shopping list"
        onPress={() => navigation.navigate('ShoppingList', { projectId })}
      />
      <Button
        variant="primary"
        icon={FileText}
        label="Export PDF"
        onPress={() => navigation.navigate('QuotePreview', { projectId })}
      />
    </ButtonRow>
  );
  return (
    <Screen key={projectId} footer={footer} isWide={isTablet}>
      {isTablet ? (
        <View style={styles.columns}>
          <View style={styles.column}>
            {overview}
            {costs}
          </View>
          <View style={styles.column}>
            {price}
            {paperwork}
            {variance}
          </View>
        </View>
      ) : (
        <>
          {overview}
          {costs}
          {price}
          {paperwork}
          {variance}
        </>
      )}
      <ProjectMenu project={project} onDelete={setDeletedProject} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: SPACING.lg },
  column: { flex: 1, gap: SPACING.md },
});
