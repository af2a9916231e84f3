import type { ToolCalculator } from './calculator';

export const TOOL_CALCULATORS: ToolCalculator[] = [];
