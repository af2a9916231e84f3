import type { ComponentType } from 'react';
import type { FormValues } from '../../utils/forms/fields';
import { TemplatesCard } from '../templates/TemplatesCard';
import { RememberZone } from './RememberZone';

export interface FormAccessoryProps {
  values: FormValues;
  onApplyPatch(patch: FormValues): void;
}

/** Controls that need the store and sit below a calculator's fields, by calculator key. */
export const FORM_ACCESSORIES: Record<string, ComponentType<FormAccessoryProps>> = {
  'r-value-stack': TemplatesCard,
  'existing-r': RememberZone,
  'heat-loss': RememberZone,
  'savings-payback': RememberZone,
};
