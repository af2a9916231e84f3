import type { CategoryKey } from './calculator';

export interface Category {
  key: CategoryKey;
  title: string;
}

export const CATEGORIES: Category[] = [
  { key: 'envelope', title: 'Envelope' },
  { key: 'materials', title: 'Materials & Barriers' },
  { key: 'performance', title: 'Performance' },
  { key: 'business', title: 'Costs & Business' },
];
