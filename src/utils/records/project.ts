import { z } from 'zod';
import { MAX_CALCULATIONS_PER_PROJECT, MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '../limits';
import { DEFAULT_QUOTE_OPTIONS, quoteOptionsSchema } from './quoteOptions';
import { savedCalculationSchema } from './savedCalculation';
import { shoppingItemSchema } from './shoppingItem';

export const PROJECT_STATUSES = ['draft', 'quoted', 'won', 'done'] as const;

const nameSchema = z.string().max(MAX_NAME_LENGTH);

const laborLineSchema = z.object({
  id: z.string().min(1),
  label: nameSchema,
  basis: z.enum(['sqft', 'hour', 'bag']),
  quantity: z.number().min(0),
  rateDollars: z.number().min(0),
  accessFactor: z.number().min(1).max(1.5),
});

const customLineSchema = z.object({
  id: z.string().min(1),
  name: nameSchema,
  quantity: z.number().min(0),
  unit: nameSchema,
  unitPriceDollars: z.number().min(0),
});

export const projectSchema = z.object({
  id: z.string().min(1),
  name: nameSchema.min(1),
  customerName: nameSchema,
  jobAddress: nameSchema,
  notes: z.string().max(MAX_NOTES_LENGTH),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  status: z.enum(PROJECT_STATUSES),
  markupPct: z.number().min(0),
  actualCostCents: z.number().int().min(0).nullable(),
  calculations: z.array(savedCalculationSchema).max(MAX_CALCULATIONS_PER_PROJECT),
  /** Duplicates whose hazard clearance was revoked. Kept apart from `calculations`, so no total, list or PDF reads them. */
  blockedCalculations: z.array(savedCalculationSchema).max(MAX_CALCULATIONS_PER_PROJECT).optional(),
  laborLines: z.array(laborLineSchema),
  customLines: z.array(customLineSchema),
  shoppingItems: z.array(shoppingItemSchema),
  quote: quoteOptionsSchema,
  /** `hashQuoteScope` of the quote that was shared last. While it is absent, only the total is compared. */
  sentScopeHash: z.number().int().optional(),
});

export const currentJobSchema = z.object({ projectId: z.string().nullable() });

export type LaborLine = z.infer<typeof laborLineSchema>;
export type CustomLine = z.infer<typeof customLineSchema>;
export type Project = z.infer<typeof projectSchema>;
export type CurrentJob = z.infer<typeof currentJobSchema>;

export function createProject(id: string, name: string, now: Date): Project {
  return {
    id,
    name,
    customerName: '',
    jobAddress: '',
    notes: '',
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
    status: 'draft',
    markupPct: 0,
    actualCostCents: null,
    calculations: [],
    laborLines: [],
    customLines: [],
    shoppingItems: [],
    quote: DEFAULT_QUOTE_OPTIONS,
  };
}
