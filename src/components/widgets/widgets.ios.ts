import { createWidget } from 'expo-widgets';
import type { WidgetService } from '../../context/services/services';
import { COLORS } from '../../utils/colors';
import { WIDGET_NAMES } from '../../utils/widgets/widgetSnapshot';
import { IosWidget } from './IosWidget';

export function registerWidgets(): WidgetService {
  const widgets = WIDGET_NAMES.map(name => ({ name, widget: createWidget(name, IosWidget) }));
  return {
    async updateWidgets(snapshot) {
      widgets.forEach(({ name, widget }) => widget.updateSnapshot({ content: snapshot[name], palettes: COLORS }));
    },
  };
}
