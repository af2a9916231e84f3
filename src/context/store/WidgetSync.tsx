import { useEffect, useRef } from 'react';
import { createWidgetSnapshot } from '../../utils/widgets/widgetSnapshot';
import { useServices } from '../services/ServicesContext';
import { useAppSelector } from './hooks';
import { selectCurrentProject } from './projectSelectors';

/** Sends the home-screen widgets a snapshot whenever their text changes. */
export function WidgetSync(): null {
  const { widgets } = useServices();
  const isStorageAvailable = useAppSelector(state => state.storageStatus.isAvailable);
  const isPro = useAppSelector(state => state.entitlement.pro);
  const project = useAppSelector(selectCurrentProject);
  const lastSentJson = useRef<string | null>(null);

  useEffect(() => {
    // Without storage the state holds defaults, which would lock a Pro user's widgets.
    if (!isStorageAvailable) {
      return;
    }
    const snapshot = createWidgetSnapshot(isPro, project);
    const json = JSON.stringify(snapshot);
    if (json !== lastSentJson.current) {
      lastSentJson.current = json;
      // After a failure, the next change to the project sends the snapshot again.
      widgets.updateWidgets(snapshot).catch(() => (lastSentJson.current = null));
    }
  }, [widgets, isStorageAvailable, isPro, project]);

  return null;
}
