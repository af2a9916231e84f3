import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '../../components/controls/Banner';
import { Button } from '../../components/controls/Button';
import { useAppSelector } from '../../context/store/hooks';
import type { StorageStatus } from '../../context/store/storageStatusSlice';
import { usePersistence } from '../../context/store/StoreProvider';
import { createUseStyles } from '../../context/theme/ThemeContext';
import { MAX_COMPACT_FONT_SCALE, SPACING } from '../../context/theme/tokens';
import { formatCount } from '../../utils/units/format';

interface StorageProblem {
  title: string;
  body: string;
  /** False while new work is not being saved. */
  isDismissible: boolean;
}

/** The records that stay editable, with their defaults, when their stored form fails to load. */
const EDITABLE_RECORD_NAMES = { settings: 'settings', businessProfile: 'business profile' };

/** Shows a storage problem below `children`, on every screen. */
export function StorageBanner({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { retry } = usePersistence();
  const problem = describeProblem(useAppSelector(state => state.storageStatus));
  const [dismissedTitle, setDismissedTitle] = useState<string>();
  const isVisible = problem !== undefined && problem.title !== dismissedTitle;
  return (
    <View style={styles.container}>
      <SafeAreaInsetsContext value={isVisible ? { ...insets, bottom: 0 } : insets}>{children}</SafeAreaInsetsContext>
      {isVisible && (
        <View role="alert" style={[styles.frame, { paddingBottom: insets.bottom + SPACING.sm }]}>
          <Banner
            tone={problem.isDismissible ? 'warning' : 'danger'}
            title={problem.title}
            body={problem.body}
            maxFontScale={MAX_COMPACT_FONT_SCALE}
          >
            <View style={styles.actions}>
              <Button variant="link" label="Retry" onPress={() => void retry()} />
              {problem.isDismissible && (
                <Button variant="link" label="Dismiss" onPress={() => setDismissedTitle(problem.title)} />
              )}
            </View>
          </Banner>
        </View>
      )}
    </View>
  );
}

function describeProblem({
  isAvailable,
  hasWriteFailed,
  unreadableCount,
  newerVersionCount,
  protectedKeys,
}: StorageStatus): StorageProblem | undefined {
  if (!isAvailable) {
    return {
      title: 'Your saved data did not load',
      body: 'Nothing was deleted. The calculators work, but changes are not saved until it loads.',
      isDismissible: false,
    };
  }
  if (hasWriteFailed) {
    return {
      title: 'Your latest changes are not saved',
      body: 'The phone may be out of space. Keep the app open and free some; earlier work is safe.',
      isDismissible: false,
    };
  }
  if (unreadableCount > 0) {
    return {
      title: `${formatCount(unreadableCount, 'saved item')} could not be read`,
      body: `Nothing was deleted, and everything else loaded.${describeUnsavedChanges(protectedKeys)}`,
      isDismissible: true,
    };
  }
  if (newerVersionCount > 0) {
    return {
      title: `${formatCount(newerVersionCount, 'saved item')} came from a newer Depthmark`,
      body: `Nothing was deleted. Update the app to open everything.${describeUnsavedChanges(protectedKeys)}`,
      isDismissible: true,
    };
  }
  return undefined;
}

/** Returns a sentence with a leading space, or "" when no editable record is protected. */
function describeUnsavedChanges(protectedKeys: string[]): string {
  const names = Object.entries(EDITABLE_RECORD_NAMES)
    .filter(([key]) => protectedKeys.includes(key))
    .map(([, name]) => name);
  return names.length > 0 ? ` Changes to your ${names.join(' and ')} last only until the app closes.` : '';
}

const useStyles = createUseStyles(colors => ({
  container: { flex: 1, backgroundColor: colors.background },
  frame: { padding: SPACING.sm },
  actions: { flexDirection: 'row', gap: SPACING.xl, marginBottom: -SPACING.md },
}));
