import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/controls/Text';
import { useServices } from '../../context/services/ServicesContext';
import { useAppSelector } from '../../context/store/hooks';
import { SPACING } from '../../context/theme/tokens';
import { isAdFree } from '../../utils/records/entitlement';
import { useRequirePro } from './UpgradePrompt';

const LOAD_TIMEOUT_MS = 3000;

/** The free tier's banner. It takes no space until its ad has loaded, and none after a timeout or a failure. */
export function AdSlot(): ReactNode {
  return useAppSelector(state => isAdFree(state.entitlement)) ? null : <AdLoader />;
}

function AdLoader(): ReactNode {
  const { AdBanner } = useServices();
  const requirePro = useRequirePro();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const handleLoad = useCallback(() => setStatus(current => (current === 'loading' ? 'loaded' : current)), []);
  const handleFail = useCallback(() => setStatus('failed'), []);
  const isLoading = status === 'loading';

  useEffect(() => {
    if (!isLoading) {
      return undefined;
    }
    const timer = setTimeout(handleFail, LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLoading, handleFail]);

  if (status === 'failed') {
    return null;
  }
  return (
    <View testID="ad-slot" style={isLoading ? styles.collapsed : styles.slot}>
      <Text variant="caption">Advertisement</Text>
      <AdBanner onLoad={handleLoad} onFail={handleFail} onOpenOffer={feature => requirePro(feature, () => undefined)} />
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { gap: SPACING.xs },
  collapsed: { display: 'none' },
});
