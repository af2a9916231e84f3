import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Logo } from '../../components/controls/Logo';
import { COLORS } from '../../utils/colors';

/** Continues the splash screen while stored data loads. */
export function LaunchScreen(): ReactNode {
  return (
    <View role="progressbar" aria-label="Loading your saved work" style={styles.screen}>
      <Logo size={96} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: COLORS.dark.background },
});
