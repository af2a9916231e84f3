import { z } from 'zod';
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '../limits';
import { quoteLayoutSchema } from './businessProfile';
import { formValuesSchema } from './formValuesSchema';

export const MAX_VALID_DAYS = 999;

/** What the user typed on the installation record. */
const installationEntriesSchema = z.object({
  /** The values of the record's own fields, such as its date. */
  details: formValuesSchema,
  /** The values of each part's fields, by `InstallationPart.key`. */
  parts: z.record(z.string(), formValuesSchema),
});

export const quoteOptionsSchema = z.object({
  /** Empty until the quote is first shared, unless the user types one. */
  number: z.string().max(MAX_NAME_LENGTH),
  /** "yyyy-MM-dd"; null until the quote is first shared. */
  issuedOn: z.iso.date().nullable(),
  /** The total of the PDF that was shared last. Absent until the quote is first shared. */
  sentTotalCents: z.number().int().min(0).optional(),
  /** The layout of that PDF. */
  sentLayout: quoteLayoutSchema.optional(),
  validDays: z.number().int().positive().max(MAX_VALID_DAYS),
  discountCents: z.number().int().min(0),
  taxPct: z.number().min(0).max(100),
  /** Charged to the customer on the price, or paid by the contractor as part of the material cost. */
  taxMode: z.enum(['customer', 'material-cost']),
  depositPct: z.number().min(0).max(100),
  terms: z.string().max(MAX_NOTES_LENGTH),
  hasSignatureLines: z.boolean(),
  installation: installationEntriesSchema.optional(),
});

export type InstallationEntries = z.infer<typeof installationEntriesSchema>;
export type QuoteOptions = z.infer<typeof quoteOptionsSchema>;

export const DEFAULT_QUOTE_OPTIONS: QuoteOptions = {
  number: '',
  issuedOn: null,
  validDays: 30,
  discountCents: 0,
  taxPct: 0,
  taxMode: 'customer',
  depositPct: 0,
  terms: '',
  hasSignatureLines: true,
};
