import type { WidgetService } from '../../src/context/services/services';
import type { WidgetSnapshot } from '../../src/utils/widgets/widgetSnapshot';

const SNAPSHOT_KEY = 'widgetSnapshot';

/** Keeps the last snapshot for the /dev page. */
export const previewWidgets: WidgetService = {
  updateWidgets: async snapshot => localStorage.setItem(SNAPSHOT_KEY, JSON.stringify(snapshot)),
};

export function readWidgetSnapshot(): WidgetSnapshot | null {
  return JSON.parse(localStorage.getItem(SNAPSHOT_KEY) ?? 'null');
}
