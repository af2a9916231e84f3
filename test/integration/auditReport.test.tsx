import { screen } from '@testing-library/react-native';
import type { SavedCalculation } from '../../src/utils/records/savedCalculation';
import { createAuditProject } from '../support/documentSamples';
import { getLastPdfText } from '../support/readDocument';
import { pressControl, renderApp } from '../support/renderApp';

const PROJECT = createAuditProject();

function openReport(calculations: SavedCalculation[]) {
  return renderApp({ path: 'project/maple/audit', records: { 'projects/maple': { ...PROJECT, calculations } } });
}

test('a complete audit is shared as a PDF', async () => {
  const services = await openReport(PROJECT.calculations);
  await pressControl('Share PDF');
  expect(getLastPdfText(services)).toMatch(/^Insulation audit .*Findings/);
  expect(services.share.shareFile).toHaveBeenCalledWith(
    'file:///cache/Insulation audit Maple Street attic.pdf',
    'application/pdf',
  );
});

test('names only the analyses that are missing', async () => {
  await openReport(PROJECT.calculations.slice(0, 2));
  expect(screen.getByRole('button', { name: /Savings/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Heat loss/ })).toBeNull();
});

test('without an analysis it makes no PDF, and opens the calculators', async () => {
  const services = await openReport([]);
  await pressControl(/Existing R/);
  expect(screen.getByTestId('result-bar')).toBeOnTheScreen();
  expect(services.pdf.createPdf).not.toHaveBeenCalled();
});
