import type { ComponentType } from 'react';
import { ClimateZoneTool } from '../reference/ClimateZoneTool';
import { CustomerQuoteTool, ShoppingListTool } from '../tools/ProjectPickerTools';
import { QuotedVersusActualTool } from '../tools/QuotedVersusActualTool';

/** The screen of each calculator that is not a form, by calculator key. */
export const TOOL_SCREENS: Record<string, ComponentType> = {
  'climate-zone': ClimateZoneTool,
  'customer-quote': CustomerQuoteTool,
  'shopping-list': ShoppingListTool,
  'quoted-vs-actual': QuotedVersusActualTool,
};
