import { createSampleProject } from '../../../dev/samples/sampleRecords';
import { DEFAULT_QUOTE_OPTIONS } from '../records/quoteOptions';
import { getNextQuoteNumber, issueQuote } from './quoteIssue';

test.each([
  [undefined, [], '1001'],
  [undefined, ['1001', '1002'], '1003'],
  ['1041', [], '1042'],
  ['2027-009', [], '2027-010'],
  ['Q99-A', ['Q100-A'], 'Q101-A'],
  ['Maple', [], '1001'],
])('the number after %s, with %j in use, is %s', (lastNumber, usedNumbers, expected) => {
  expect(getNextQuoteNumber(lastNumber, usedNumbers)).toBe(expected);
});

test('issuing a won quote again changes neither its number, its date nor its status', () => {
  const quote = {
    ...DEFAULT_QUOTE_OPTIONS,
    number: '7',
    issuedOn: '2026-12-01',
    sentTotalCents: 234_813,
    sentLayout: 'prices-only' as const,
  };
  expect(issueQuote(createSampleProject({ quote, status: 'won' }), '8', '2027-01-10', 'prices-only')).toMatchObject({
    quote,
    status: 'won',
  });
});
