import { z } from 'zod';
import { MAX_LIST_ROWS, MAX_NAME_LENGTH } from '../limits';
import { formValuesSchema } from './formValuesSchema';

/** A saved assembly of the R-value stack. */
export const templateSchema = z.object({
  id: z.string().min(1),
  name: z.string().min(1).max(MAX_NAME_LENGTH),
  layers: z.array(formValuesSchema).max(MAX_LIST_ROWS),
});

export type Template = z.infer<typeof templateSchema>;
