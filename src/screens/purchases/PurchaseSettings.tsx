import Check from 'lucide-react-native/icons/check';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/controls/Badge';
import { Card } from '../../components/controls/Card';
import { IconTile } from '../../components/controls/Icon';
import { Logo } from '../../components/controls/Logo';
import { Text } from '../../components/controls/Text';
import { useAppSelector } from '../../context/store/hooks';
import { SPACING } from '../../context/theme/tokens';
import { PurchaseButton, RestoreButton } from './CheckoutButtons';
import { ProFeatureList } from './ProFeatureList';
import { PurchaseNotice } from './PurchaseNotice';
import { useCheckout, type CheckoutAction } from './useCheckout';

/** Both products and Restore. The outcome of an action shows beside the button that started it. */
export function PurchaseSettings(): ReactNode {
  const { noAds, pro } = useAppSelector(state => state.entitlement);
  const checkout = useCheckout();
  const renderNotice = (action: CheckoutAction): ReactNode =>
    checkout.notice?.action === action && <PurchaseNotice noticeKey={checkout.notice.key} />;
  return (
    <View style={styles.section}>
      <Card>
        <ProductHeader
          icon={<Logo size={44} />}
          title="Depthmark Pro"
          subtitle={pro ? 'Yours for good, online or off.' : 'One payment. No subscription.'}
          isOwned={pro}
        />
        <ProFeatureList />
        {renderNotice('pro')}
        {pro ? (
          <Text variant="caption">
            To add a widget, touch and hold your home screen, then find Depthmark under Widgets.
          </Text>
        ) : (
          <PurchaseButton sku="pro" checkout={checkout} />
        )}
      </Card>
      {!pro && (
        <Card>
          <ProductHeader
            icon={<IconTile glyph={MegaphoneOff} color="secondaryText" />}
            title={noAds ? 'Ads removed' : 'Just want the ads gone?'}
            subtitle={noAds ? 'Home shows no banner.' : 'One payment. Included in Pro.'}
            isOwned={noAds}
          />
          {renderNotice('noAds')}
          {!noAds && <PurchaseButton sku="noAds" checkout={checkout} />}
        </Card>
      )}
      {renderNotice('restore')}
      <RestoreButton checkout={checkout} />
    </View>
  );
}

interface ProductHeaderProps {
  icon: ReactNode;
  title: string;
  subtitle: string;
  isOwned: boolean;
}

function ProductHeader({ icon, title, subtitle, isOwned }: ProductHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      {icon}
      <View style={styles.headerText}>
        <View style={styles.titleRow}>
          <Text variant="figure">{title}</Text>
          {isOwned && <Badge label="Owned" color="success" icon={Check} />}
        </View>
        <Text variant="caption">{subtitle}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  headerText: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
