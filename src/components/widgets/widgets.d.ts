import type { WidgetService } from '../../context/services/services';

/** Implemented by widgets.ios.ts and widgets.android.tsx. Call it once, at launch. */
export function registerWidgets(): WidgetService;
