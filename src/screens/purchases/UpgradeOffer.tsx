import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { ButtonRow } from '../../components/controls/ButtonRow';
import { IconTile } from '../../components/controls/Icon';
import { Text } from '../../components/controls/Text';
import { createUseStyles } from '../../context/theme/ThemeContext';
import { RADIUS, SPACING } from '../../context/theme/tokens';
import { PurchaseButton, RestoreButton } from './CheckoutButtons';
import { ProFeatureList } from './ProFeatureList';
import { PRO_FEATURES, type ProFeature } from './proFeatures';
import { PurchaseNotice } from './PurchaseNotice';
import { useCheckout } from './useCheckout';

/** The content of the upgrade sheet, led by the feature that the user asked for. */
export function UpgradeOffer({ feature, onDismiss }: { feature: ProFeature; onDismiss(): void }): ReactNode {
  const styles = useStyles();
  const checkout = useCheckout();
  const { icon, title, detail } = PRO_FEATURES[feature];
  return (
    <>
      <View style={styles.feature}>
        <IconTile glyph={icon} size={56} />
        <View style={styles.featureText}>
          <Text variant="figure">{title}</Text>
          <Text variant="caption">{detail}</Text>
        </View>
      </View>
      <ProFeatureList excludedFeature={feature} />
      {checkout.notice && <PurchaseNotice noticeKey={checkout.notice.key} />}
      <PurchaseButton sku="pro" checkout={checkout} />
      <Text variant="caption" style={styles.terms}>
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
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.background,
  },
  featureText: { flex: 1, gap: SPACING.xs },
  terms: { textAlign: 'center' },
}));
