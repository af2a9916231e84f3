import type { ComponentType } from 'react';

/** The screen of each calculator that is not a form, by calculator key. */
export const TOOL_SCREENS: Record<string, ComponentType> = {};
