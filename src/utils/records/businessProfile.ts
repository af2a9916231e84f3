import { z } from 'zod';
import { MAX_NAME_LENGTH } from '../limits';

export const quoteLayoutSchema = z.enum(['show-markup', 'prices-only']);

const lineSchema = z.string().max(MAX_NAME_LENGTH);

export const businessProfileSchema = z.object({
  name: lineSchema,
  phone: lineSchema,
  email: lineSchema,
  address: lineSchema,
  licenseNumber: lineSchema,
  logoDataUri: z
    .string()
    .regex(/^data:image\/(png|jpeg);base64,[A-Za-z0-9+/=]+$/)
    .nullable(),
  /** The last layout chosen on a quote preview. */
  quoteLayout: quoteLayoutSchema,
  /** The number of the last quote issued, which the next one continues. */
  lastQuoteNumber: lineSchema.optional(),
});

export type BusinessProfile = z.infer<typeof businessProfileSchema>;
export type QuoteLayout = BusinessProfile['quoteLayout'];

export const EMPTY_BUSINESS_PROFILE: BusinessProfile = {
  name: '',
  phone: '',
  email: '',
  address: '',
  licenseNumber: '',
  logoDataUri: null,
  quoteLayout: 'show-markup',
};
