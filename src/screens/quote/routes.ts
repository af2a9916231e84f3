import { defineRoute } from '../navigation/routes';
import { AuditReportScreen } from './AuditReportScreen';
import { BusinessProfileScreen } from './BusinessProfileScreen';
import { InstallationPreviewScreen } from './InstallationPreviewScreen';
import { InstallationRecordScreen } from './InstallationRecordScreen';
import { QuoteEditorScreen } from './QuoteEditorScreen';
import { QuotePreviewScreen } from './QuotePreviewScreen';
import { withProject } from './withProject';

export const QUOTE_ROUTES = [
  defineRoute('QuotePreview', 'project/:projectId/quote', 'Quote', () => withProject(QuotePreviewScreen)),
  defineRoute('QuoteEditor', 'project/:projectId/quote/edit', 'Edit quote', () => withProject(QuoteEditorScreen)),
  defineRoute('InstallationRecord', 'project/:projectId/installation', 'Installation record', () =>
    withProject(InstallationRecordScreen),
  ),
  defineRoute('InstallationPreview', 'project/:projectId/installation/preview', 'Installation record', () =>
    withProject(InstallationPreviewScreen),
  ),
  defineRoute('AuditReport', 'project/:projectId/audit', 'Audit report', () => withProject(AuditReportScreen)),
  defineRoute('BusinessProfile', 'business-profile', 'Business profile', () => BusinessProfileScreen),
];
