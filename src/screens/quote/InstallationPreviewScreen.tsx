import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/controls/EmptyState';
import { Screen } from '../../components/controls/Screen';
import { Text } from '../../components/controls/Text';
import { DocumentDrawing } from '../../components/diagrams/DocumentDrawing';
import { useCalculationContext } from '../../context/store/useCalculationContext';
import { buildInstallationHtml } from '../../utils/documents/buildInstallationHtml';
import {
  EMPTY_INSTALLATION_ENTRIES,
  listInstallationParts,
  parseInstallationForm,
} from '../../utils/documents/installationForm';
import { useChangeProject } from '../projects/useProject';
import { DocumentPreview } from './DocumentPreview';
import { useDocumentContext } from './useDocumentContext';
import type { ProjectScreenProps } from './withProject';

export function InstallationPreviewScreen({ project }: ProjectScreenProps): ReactNode {
  const navigation = useNavigation();
  const changeProject = useChangeProject();
  const documentContext = useDocumentContext();
  const entries = project.quote.installation ?? EMPTY_INSTALLATION_ENTRIES;
  const { record } = parseInstallationForm(
    listInstallationParts(project.calculations),
    entries,
    useCalculationContext(),
  );
  const openForm = (): void => navigation.navigate('InstallationRecord', { projectId: project.id }, { pop: true });

  if (record === null) {
    return (
      <Screen>
        <EmptyState
          illustration={<DocumentDrawing />}
          title="The record is not finished"
          message="It needs the label’s figures for each part."
        >
          <Button variant="primary" label="Fill in the record" onPress={openForm} />
        </EmptyState>
      </Screen>
    );
  }
  // An untouched date field means today, so a shared record stores its date.
  const installation = { ...entries, details: { ...entries.details, installedOn: record.installedOn } };
  return (
    <DocumentPreview
      html={buildInstallationHtml(project, record, documentContext)}
      fileName={`Installation record ${project.name}`}
      secondaryAction={<Button icon={Pencil} label="Edit record" onPress={openForm} />}
      onShared={() => changeProject(project.id, ({ quote }) => ({ quote: { ...quote, installation } }))}
    >
      <Text variant="caption">Sign and date it before you give it to the customer.</Text>
    </DocumentPreview>
  );
}
