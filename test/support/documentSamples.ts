import { readFileSync } from 'node:fs';
import { createSampleCalculation, createSampleProject } from '../../dev/samples/sampleRecords';
import type { DocumentContext } from '../../src/utils/documents/documentLayout';
import type { BusinessProfile } from '../../src/utils/records/businessProfile';
import type { Project } from '../../src/utils/records/project';
import { DEFAULT_QUOTE_OPTIONS } from '../../src/utils/records/quoteOptions';
import { CALCULATOR_CASES } from '../cases';

export const FREE_CONTEXT: DocumentContext = { unitSystem: 'us', today: '2027-01-10', business: null };

export const SAMPLE_BUSINESS: BusinessProfile = {
  name: 'Northfield Insulation Co.',
  phone: '(555) 010-0142',
  email: 'office@northfield.example',
  address: '48 Mill Road, Northfield, MN 55057',
  licenseNumber: 'BC-104477',
  logoDataUri: `data:image/png;base64,${readFileSync('test/support/sampleLogo.png', 'base64')}`,
  quoteLayout: 'show-markup',
};

/** An attic whose vermiculite was cleared, and a cathedral ceiling, with every quote option in use. */
export function createFullProject(changes: Partial<Project> = {}): Project {
  const attic = createSampleCalculation('attic', 'attic-blown-in', {
    area: [{ lengthFt: 40, widthFt: 25 }],
    eaveLengthFt: 80,
    hatchCount: 1,
  });
  return createSampleProject({
    customerName: 'Sample Customer',
    jobAddress: '12 Maple Street, Northfield, MN 55057',
    calculations: [
      { ...attic, hazardAnswers: { vermiculite: 'cleared' } },
      createSampleCalculation('ceiling', 'cathedral-ceiling', { ridgeLengthFt: 20, slopeLengthFt: 12, targetR: 30 }),
    ],
    customLines: [{ id: 'blower', name: 'Blower rental', quantity: 1, unit: 'day', unitPriceDollars: 95 }],
    quote: {
      ...DEFAULT_QUOTE_OPTIONS,
      number: '1042',
      discountCents: 10_000,
      taxPct: 6.875,
      depositPct: 30,
      terms: 'The balance is due on completion.\nPlease clear the attic and the path to the hatch before we arrive.',
    },
    ...changes,
  });
}

/** `lineCount` must be at least the line count of `createFullProject`; custom lines make up the rest. */
export function createLongProject(lineCount: number): Project {
  const project = createFullProject();
  const existingCount = project.calculations.flatMap(({ lineItems }) => lineItems).length + project.laborLines.length;
  const names = [
    'Seal top plates',
    'Box in and seal the dropped soffit over the kitchen cabinets, with rigid board',
    'Duct boot',
  ];
  const customLines = Array.from({ length: lineCount - existingCount }, (_, index) => ({
    id: `line-${index}`,
    name: `${names[index % names.length]}, unit ${index + 1}`,
    quantity: (index % 7) + 1,
    unit: 'each',
    unitPriceDollars: 12.35 + index,
  }));
  return { ...project, customLines };
}

/** The three analyses of an audit, followed by the attic top-up that they recommend. */
export function createAuditProject(): Project {
  const area = [{ lengthFt: 40, widthFt: 25 }];
  const existingLayer = { area, existingType: 'loose-fiberglass', existingDepths: [{ depthIn: 4 }, { depthIn: 6 }] };
  return createFullProject({
    calculations: [
      createSampleCalculation('existing', 'existing-r', { ...existingLayer, zone: '5A' }),
      createSampleCalculation('loss', 'heat-loss', CALCULATOR_CASES['heat-loss'].createValues(1)),
      createSampleCalculation('savings', 'savings-payback', {
        area,
        beforeR: 12,
        afterR: 60,
        costDollars: 2350,
        zone: '5A',
      }),
      createSampleCalculation('attic', 'attic-blown-in', { ...existingLayer, targetR: 60 }),
    ],
  });
}
