import { BUSINESS_CALCULATORS } from './business';
import type { Calculator, CategoryKey } from './calculator';
import { CATEGORIES } from './categories';
import { ENVELOPE_CALCULATORS } from './envelope';
import { MATERIALS_CALCULATORS } from './materials';
import { PERFORMANCE_CALCULATORS } from './performance';
import { TOOL_CALCULATORS } from './tools';

export const CALCULATORS: Calculator[] = [
  ...ENVELOPE_CALCULATORS,
  ...MATERIALS_CALCULATORS,
  ...PERFORMANCE_CALCULATORS,
  ...BUSINESS_CALCULATORS,
  ...TOOL_CALCULATORS,
];

export function findCalculator(key: string): Calculator | undefined {
  return CALCULATORS.find(calculator => calculator.key === key);
}

export function getCategoryCalculators(category: CategoryKey): Calculator[] {
  return CALCULATORS.filter(calculator => calculator.category === category);
}

/** Returns the calculators that match every word of `query`, title matches first. */
export function searchCalculators(query: string): Calculator[] {
  const words = normalizeSearchText(query).split(' ');
  const matchesQuery = (text: string): boolean => {
    const normalizedText = normalizeSearchText(text);
    return words.every(word => normalizedText.includes(word));
  };
  const matches = CALCULATORS.filter(({ title, description, keywords, category }) => {
    const categoryTitle = CATEGORIES.find(({ key }) => key === category)?.title;
    return matchesQuery([title, description, categoryTitle, ...keywords].join(' '));
  });
  return [
    ...matches.filter(({ title }) => matchesQuery(title)),
    ...matches.filter(({ title }) => !matchesQuery(title)),
  ];
}

function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .replace(/(lab|vap)ou/g, '$1o')
    .replace(/fibre/g, 'fiber')
    .replace(/[\s-]+/g, ' ')
    .trim();
}
