import { z } from 'zod';
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '../limits';

export const quoteOptionsSchema = z.object({
  /** Empty until the quote is first opened. */
  number: z.string().max(MAX_NAME_LENGTH),
  /** "yyyy-MM-dd"; null until the quote is first shared. */
  issuedOn: z.iso.date().nullable(),
  validDays: z.number().int().positive(),
  discountCents: z.number().int().min(0),
  taxPct: z.number().min(0).max(100),
  /** Charged to the customer on the price, or paid by the contractor as part of the material cost. */
  taxMode: z.enum(['customer', 'material-cost']),
  depositPct: z.number().min(0).max(100),
  terms: z.string().max(MAX_NOTES_LENGTH),
  hasSignatureLines: z.boolean(),
});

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
