import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../src/components/controls/Text';
import type { AdBannerProps } from '../../src/context/services/services';
import { createUseStyles } from '../../src/context/theme/ThemeContext';
import { RADIUS } from '../../src/context/theme/tokens';

export type AdMode = 'loads' | 'slow' | 'fails';

const SLOW_LOAD_MS = 6000;

/** A plain box where an ad network's banner would be. */
export function PlaceholderAdBanner({ mode, onLoad, onFail }: AdBannerProps & { mode: AdMode }): ReactNode {
  useEffect(() => {
    const timer = setTimeout(mode === 'fails' ? onFail : onLoad, mode === 'slow' ? SLOW_LOAD_MS : 0);
    return () => clearTimeout(timer);
  }, [mode, onLoad, onFail]);
  return (
    <View style={useStyles().box}>
      <Text variant="caption">Ad placeholder</Text>
    </View>
  );
}

const useStyles = createUseStyles(colors => ({
  box: {
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.control,
  },
}));
