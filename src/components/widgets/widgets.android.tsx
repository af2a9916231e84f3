import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';
import type { WidgetService } from '../../context/services/services';
import {
  createWidgetSnapshot,
  WIDGET_NAMES,
  type WidgetName,
  type WidgetSnapshot,
} from '../../utils/widgets/widgetSnapshot';
import { AndroidWidget } from './AndroidWidget';

const SNAPSHOT_KEY = 'snapshot';

function renderSnapshot(snapshot: WidgetSnapshot, { widgetName, width }: WidgetInfo): WidgetRepresentation {
  const content = snapshot[widgetName as WidgetName];
  return {
    light: <AndroidWidget content={content} scheme="light" widthDp={width} />,
    dark: <AndroidWidget content={content} scheme="dark" widthDp={width} />,
  };
}

export function registerWidgets(): WidgetService {
  // Android adds and resizes widgets in a headless task, without the app's store, so the last snapshot is persisted.
  const storage = createAsyncStorage('widgets');

  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    const json = await storage.getItem(SNAPSHOT_KEY);
    renderWidget(renderSnapshot(json === null ? createWidgetSnapshot(false, undefined) : JSON.parse(json), widgetInfo));
  });

  return {
    async updateWidgets(snapshot) {
      await storage.setItem(SNAPSHOT_KEY, JSON.stringify(snapshot));
      await Promise.all(
        WIDGET_NAMES.map(widgetName =>
          requestWidgetUpdate({ widgetName, renderWidget: widgetInfo => renderSnapshot(snapshot, widgetInfo) }),
        ),
      );
    },
  };
}
