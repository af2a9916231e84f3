import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/controls/Banner';
import { Button } from '../../components/controls/Button';
import { CalculatorRow } from '../../components/controls/CalculatorRow';
import { ListCard } from '../../components/controls/Card';
import { EmptyState } from '../../components/controls/EmptyState';
import { Screen } from '../../components/controls/Screen';
import { DocumentDrawing } from '../../components/diagrams/DocumentDrawing';
import { useCalculationContext } from '../../context/store/useCalculationContext';
import { SPACING } from '../../context/theme/tokens';
import { findCalculator } from '../../utils/calculators/registry';
import { listAuditAnalyses, listMissingAnalysisKeys } from '../../utils/documents/auditSections';
import { buildAuditHtml } from '../../utils/documents/buildAuditHtml';
import { DocumentPreview } from './DocumentPreview';
import { useDocumentContext } from './useDocumentContext';
import type { ProjectScreenProps } from './withProject';

export function AuditReportScreen({ project }: ProjectScreenProps): ReactNode {
  const navigation = useNavigation();
  const calculationContext = useCalculationContext();
  const documentContext = useDocumentContext();
  const hasAnalyses = listAuditAnalyses(project.calculations).length > 0;
  const html = useMemo(
    () => (hasAnalyses ? buildAuditHtml(project, calculationContext, documentContext) : null),
    [hasAnalyses, project, calculationContext, documentContext],
  );
  const missingCalculators = listMissingAnalysisKeys(project.calculations).flatMap(key => findCalculator(key) ?? []);
  const openCalculator = (calculatorKey: string): void =>
    navigation.navigate('Calculator', { calculatorKey, projectId: project.id });

  if (html === null) {
    return (
      <Screen>
        <EmptyState
          illustration={<DocumentDrawing />}
          title="Start the audit"
          message="Save each of these to this project, and the report builds itself. For a whole house, start with Heat loss: it fills in the others."
        >
          <ListCard style={styles.calculators}>
            {missingCalculators.map(calculator => (
              <CalculatorRow
                key={calculator.key}
                calculator={calculator}
                onPress={() => openCalculator(calculator.key)}
              />
            ))}
          </ListCard>
        </EmptyState>
      </Screen>
    );
  }
  return (
    <DocumentPreview html={html} fileName={`Insulation audit ${project.name}`}>
      {missingCalculators.length > 0 && (
        <Banner tone="info" title="Not in this report yet">
          <View style={styles.links}>
            {missingCalculators.map(({ key, title }) => (
              <Button
                key={key}
                variant="link"
                icon={Plus}
                label={title}
                onPress={() => openCalculator(key)}
                style={styles.link}
              />
            ))}
          </View>
        </Banner>
      )}
    </DocumentPreview>
  );
}

const styles = StyleSheet.create({
  calculators: { marginHorizontal: -SPACING.lg },
  link: { maxWidth: '100%' },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg, marginBottom: -SPACING.md },
});
