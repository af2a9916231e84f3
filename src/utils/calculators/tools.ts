import type { ToolCalculator } from './calculator';

export const TOOL_CALCULATORS: ToolCalculator[] = [
  {
    kind: 'tool',
    key: 'climate-zone',
    category: 'performance',
    title: 'Climate zone lookup',
    description: 'Code minimums for your county',
    icon: 'map-pin',
    keywords: ['IECC', 'ENERGY STAR', 'required R', 'state'],
  },
  {
    kind: 'tool',
    key: 'customer-quote',
    category: 'business',
    title: 'Customer quote',
    description: 'A PDF to hand over or send',
    icon: 'file-text',
    keywords: ['estimate', 'proposal', 'bid', 'export'],
  },
  {
    kind: 'tool',
    key: 'shopping-list',
    category: 'business',
    title: 'Shopping list',
    description: 'Everything a job needs, to check off',
    icon: 'list-checks',
    keywords: ['store', 'buy', 'order'],
  },
  {
    kind: 'tool',
    key: 'quoted-vs-actual',
    category: 'business',
    title: 'Quoted vs. actual',
    description: 'Variance and the margin you achieved',
    icon: 'chart-column',
    keywords: ['versus', 'job costing', 'profit'],
  },
];
