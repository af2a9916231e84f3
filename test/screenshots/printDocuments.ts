import { createSampleProject } from '../../dev/samples/sampleRecords';
import { buildAuditHtml } from '../../src/utils/documents/buildAuditHtml';
import { buildInstallationHtml } from '../../src/utils/documents/buildInstallationHtml';
import { buildQuoteHtml } from '../../src/utils/documents/buildQuoteHtml';
import type { DocumentContext } from '../../src/utils/documents/documentLayout';
import type { InstalledFoil } from '../../src/utils/documents/reflectiveInstallation';
import { launchChromium } from '../browser/support/preview';
import { createContext } from '../support/calculate';
import {
  createAuditProject,
  createFullProject,
  createLongProject,
  FREE_CONTEXT,
  SAMPLE_BUSINESS,
} from '../support/documentSamples';

const OUTPUT_DIRECTORY = 'screenshots/documents';

const CONTEXTS: Record<string, DocumentContext> = {
  free: FREE_CONTEXT,
  branded: { ...FREE_CONTEXT, business: SAMPLE_BUSINESS },
  metric: { ...FREE_CONTEXT, unitSystem: 'metric' },
};

/** Returns each document's HTML by file name. */
function buildDocuments(context: DocumentContext) {
  const project = createFullProject();
  const quotedProjects = {
    1: createSampleProject({ calculations: [] }),
    20: createLongProject(20),
    100: createLongProject(100),
  };
  const parts = project.calculations.flatMap(({ label, installations }) =>
    installations.map(installation => ({ ...installation, calculationLabel: label })),
  );
  const foil = { calculationLabel: 'Radiant barrier', part: 'Underside of the roof', product: 'Radiant barrier' };
  const foils: InstalledFoil[] = [
    foil,
    {
      ...foil,
      product: 'Two-layer reflective insulation',
      rating: { airSpacesIn: [0.75, 2.75], heatFlow: 'down', rValue: 7.1 },
    },
  ];
  const documents: Record<string, string> = {
    installation: buildInstallationHtml(project, { installedOn: context.today, parts, foils }, context),
    audit: buildAuditHtml(createAuditProject(), createContext(), context),
  };
  for (const [lineCount, quotedProject] of Object.entries(quotedProjects)) {
    for (const layout of ['show-markup', 'prices-only'] as const) {
      documents[`quote-${lineCount}-${layout}`] = buildQuoteHtml(quotedProject, layout, context);
    }
  }
  return documents;
}

/** Usage: npx tsx test/screenshots/printDocuments.ts */
async function printDocuments() {
  const browser = await launchChromium();
  const page = await browser.newPage();
  for (const [contextName, context] of Object.entries(CONTEXTS)) {
    for (const [name, html] of Object.entries(buildDocuments(context))) {
      const filePath = `${OUTPUT_DIRECTORY}/${name}.${contextName}.pdf`;
      await page.setContent(html);
      await page.pdf({ path: filePath, format: 'Letter' });
      console.log(filePath);
    }
  }
  await browser.close();
}

void printDocuments();
