import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { ButtonRow } from '../../components/controls/ButtonRow';
import { Text } from '../../components/controls/Text';
import { createUseStyles } from '../../context/theme/ThemeContext';
import { RADIUS, SPACING } from '../../context/theme/tokens';
import type { ProFeature } from '../../utils/records/entitlement';
import { PurchaseButton, RestoreButton } from './CheckoutButtons';
import { ProDrawing } from './ProDrawing';
import { ProFeatureList } from './ProFeatureList';
import { PRO_FEATURES } from './proFeatures';
import { PurchaseNotice } from './PurchaseNotice';
import { useCheckout } from './useCheckout';

/** In a shorter window, or with larger text, the drawing would push the purchase button out of view. */
const DRAWING_MIN_WINDOW_HEIGHT = 760;

/** The content of the upgrade sheet, led by the feature that the user asked for. */
export function UpgradeOffer({ feature, onDismiss }: { feature: ProFeature; onDismiss(): void }): ReactNode {
  const styles = useStyles();
  const checkout = useCheckout();
  const { height, fontScale } = useWindowDimensions();
  const { title, detail } = PRO_FEATURES[feature];
  return (
    <>
      <View style={styles.feature}>
        {height / fontScale >= DRAWING_MIN_WINDOW_HEIGHT && <ProDrawing />}
        <Text variant="figure" style={styles.centered}>
          {title}
        </Text>
        <Text variant="caption" style={styles.centered}>
          {detail}
        </Text>
      </View>
      {/* The notice replaces the list, so that the buttons stay in view on a small phone. */}
      {checkout.notice ? (
        <PurchaseNotice noticeKey={checkout.notice.key} />
      ) : (
        <ProFeatureList excludedFeature={feature} />
      )}
      <PurchaseButton sku="pro" checkout={checkout} />
      <Text variant="caption" style={styles.centered}>
        One payment. No subscription.
      </Text>
      <ButtonRow>
        <Button variant="plain" label="Not now" onPress={onDismiss} />
        <RestoreButton checkout={checkout} />
      </ButtonRow>
    </>
  );
}

const useStyles = createUseStyles(colors => ({
  feature: {
    gap: SPACING.xs,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.background,
  },
  centered: { textAlign: 'center' },
}));
