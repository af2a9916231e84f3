import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/controls/Icon';
import { Text } from '../../components/controls/Text';
import { SPACING } from '../../context/theme/tokens';
import type { ProFeature } from '../../utils/records/entitlement';
import { PRO_FEATURES } from './proFeatures';

const NO_ADS_ROW = { icon: MegaphoneOff, title: 'No ads' };

/** What Pro adds, less `excludedFeature`, which the caller shows by itself. */
export function ProFeatureList({ excludedFeature }: { excludedFeature?: ProFeature }): ReactNode {
  const features = Object.entries(PRO_FEATURES).flatMap(([key, feature]) => (key === excludedFeature ? [] : [feature]));
  return (
    <View style={styles.list}>
      {[...features, NO_ADS_ROW].map(({ icon, title }) => (
        <View key={title} style={styles.row}>
          <Icon glyph={icon} color="accentText" />
          <Text style={styles.title}>{title}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md, paddingVertical: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
