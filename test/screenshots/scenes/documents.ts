import type { Page } from 'playwright-core';
import { createSampleCalculation, createSampleProject } from '../../../dev/samples/sampleRecords';
import type { Project } from '../../../src/utils/records/project';
import { pressButton, typeText } from '../../browser/support/actions';
import { createAuditProject, createFullProject, SAMPLE_BUSINESS } from '../../support/documentSamples';
import type { Scene } from '../scene';

const PRO_RECORDS = { entitlement: { noAds: true, pro: true }, businessProfile: SAMPLE_BUSINESS };

function createScene(name: string, route: string, project: Project, options: Partial<Scene> = {}): Scene {
  return {
    name,
    path: `project/maple/${route}`,
    ...options,
    records: { 'projects/maple': project, ...options.records },
  };
}

const pressShare = (page: Page) => pressButton(page, 'Share PDF');

async function fillInstallationRecord(page: Page) {
  await page.getByRole('textbox', { name: 'R-value' }).first().fill('R-49');
  await typeText(page, 'Installed thickness', '15.2 in');
  await typeText(page, 'Settled thickness', '13.7 in');
  await typeText(page, 'Bags used', '66');
  await pressButton(page, 'Done');
}

async function leaveInvalidDeposit(page: Page) {
  await pressButton(page, 'Edit quote');
  await typeText(page, 'Deposit', '150');
  await page.getByLabel(/back/i).last().click();
}

const sample = createSampleProject();
const full = createFullProject();
const empty = createSampleProject({ calculations: [], laborLines: [] });
const foil = createSampleProject({
  calculations: [createSampleCalculation('foil', 'radiant-barrier', { area: [{ lengthFt: 40, widthFt: 25 }] })],
});
const audit = createAuditProject();

export const scenes: Scene[] = [
  createScene('quote-preview', 'quote', sample),
  createScene('quote-preview-branded', 'quote', full, { records: PRO_RECORDS }),
  createScene('quote-preview-empty', 'quote', empty),
  createScene('quote-preview-busy', 'quote', sample, { switches: { pdf: 'slow' } }),
  createScene('quote-preview-failed', 'quote', sample, { switches: { pdf: 'fails' } }),
  createScene('quote-preview-share-failed', 'quote', sample, { switches: { share: 'fails' }, prepare: pressShare }),
  createScene('quote-preview-unpriced', 'quote', full, { prepare: pressShare }),
  createScene('quote-preview-shared', 'quote', sample, { prepare: pressShare }),
  createScene('quote-editor', 'quote/edit', sample, { isFullLength: true }),
  createScene(
    'quote-editor-filled',
    'quote/edit',
    { ...full, quote: { ...full.quote, issuedOn: '2026-12-01' } },
    { records: PRO_RECORDS, isFullLength: true },
  ),
  createScene('quote-editor-invalid', 'quote', sample, { prepare: leaveInvalidDeposit }),
  createScene('installation-record', 'installation', full, { isFullLength: true }),
  createScene('installation-record-incomplete', 'installation', full, {
    prepare: page => pressButton(page, 'Preview'),
  }),
  createScene('installation-record-filled', 'installation', full, { prepare: fillInstallationRecord }),
  createScene('installation-record-foil', 'installation', foil),
  createScene('installation-record-reflective', 'installation', foil, {
    isFullLength: true,
    prepare: async page => {
      await page.getByRole('switch', { name: 'Sold with an R-value' }).click();
      await pressButton(page, 'Preview');
    },
  }),
  createScene('installation-record-empty', 'installation', empty),
  createScene('installation-preview', 'installation', full, {
    prepare: page => fillInstallationRecord(page).then(() => pressButton(page, 'Preview')),
  }),
  createScene('installation-preview-incomplete', 'installation/preview', full),
  createScene('audit-report', 'audit', audit, { records: PRO_RECORDS }),
  createScene('audit-report-partial', 'audit', { ...audit, calculations: audit.calculations.slice(0, 1) }),
  createScene('audit-report-empty', 'audit', sample),
  { name: 'business-profile', path: 'business-profile', records: PRO_RECORDS },
  { name: 'business-profile-empty', path: 'business-profile', records: { entitlement: PRO_RECORDS.entitlement } },
  { name: 'business-profile-locked', path: 'business-profile' },
];
