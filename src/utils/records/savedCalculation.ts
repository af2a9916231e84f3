import { z } from 'zod';
import type { Step } from '../calculators/estimate';
import { CLIMATE_ZONES } from '../data/climateZones';
import { CODE_EDITIONS } from '../data/codeMinimums';
import { looseFillMaterialSchema } from '../data/looseFillMaterials';
import { MAX_NAME_LENGTH } from '../limits';
import type { RichText } from '../units/quantity';
import { PACKAGE_UNITS, UNITS, type PackageUnit } from '../units/units';
import { formValuesSchema, hazardAnswersSchema } from './formValuesSchema';

function isTextPart(part: unknown): boolean {
  const { value, unit } = (part ?? {}) as { value?: unknown; unit?: string };
  return typeof part === 'string' || (Number.isFinite(value) && Object.hasOwn(UNITS, unit ?? ''));
}

function isRichText(text: unknown): boolean {
  return Array.isArray(text) ? text.every(isTextPart) : isTextPart(text);
}

function isStep(step: Partial<Step> | null): boolean {
  return isRichText(step?.label) && isRichText(step?.value) && isRichText(step?.formula);
}

const richTextSchema = z.custom<RichText>(isRichText);
/** One predicate for the whole chain: a zod object per step dominates the load time of a large store. */
const stepsSchema = z.custom<Step[]>(steps => Array.isArray(steps) && steps.every(isStep));
const toneSchema = z.enum(['success', 'warning', 'danger', 'info']);

const savedLineItemSchema = z.object({
  productKey: z.string(),
  name: z.string(),
  quantity: z.number().positive(),
  unit: z.enum(Object.keys(PACKAGE_UNITS) as PackageUnit[]),
  packageAreaSqFt: z.number().positive().optional(),
  note: richTextSchema.optional(),
  /** The price of one package when the line was priced; null while unpriced. */
  unitPriceDollars: z.number().min(0).nullable(),
});

const installationSchema = z.object({
  part: z.string(),
  product: z.string(),
  areaSqFt: z.number(),
  rValue: z.number(),
  thicknessIn: z.number(),
  settledThicknessIn: z.number().optional(),
  bagCount: z.number().optional(),
  isFromLabel: z.boolean(),
});

/** A result as it was saved, with everything needed to calculate it again. */
export const savedCalculationSchema = z.object({
  id: z.string().min(1),
  calculatorKey: z.string(),
  inputVersion: z.number().int(),
  label: z.string().min(1).max(MAX_NAME_LENGTH),
  createdAt: z.string(),
  values: formValuesSchema,
  hazardAnswers: hazardAnswersSchema,
  /** The context it was calculated in. `materials` holds the loose-fill materials that `values` selects. */
  context: z.object({
    materials: z.array(looseFillMaterialSchema),
    zone: z.enum(CLIMATE_ZONES).nullable(),
    codeEdition: z.literal(CODE_EDITIONS),
    today: z.string(),
  }),
  summary: z.object({
    value: richTextSchema,
    caption: richTextSchema.optional(),
    detail: richTextSchema,
    badge: z.object({ tone: toneSchema, text: richTextSchema }).optional(),
  }),
  synopsis: richTextSchema,
  steps: stepsSchema,
  lineItems: z.array(savedLineItemSchema),
  notices: z.array(z.object({ tone: toneSchema, title: richTextSchema, body: richTextSchema })),
  installations: z.array(installationSchema),
});

export type SavedLineItem = z.infer<typeof savedLineItemSchema>;
export type SavedCalculation = z.infer<typeof savedCalculationSchema>;
