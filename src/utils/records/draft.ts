import { z } from 'zod';
import { formValuesSchema, hazardAnswersSchema } from './formValuesSchema';

/** A calculator's unsaved inputs. */
export const draftSchema = z.object({
  /** The calculator's key. */
  id: z.string().min(1),
  inputVersion: z.number().int(),
  values: formValuesSchema,
  hazardAnswers: hazardAnswersSchema,
  /** The current job when the hazard questions were answered. */
  projectId: z.string().nullable(),
});

export type Draft = z.infer<typeof draftSchema>;
