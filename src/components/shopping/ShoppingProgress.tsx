import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createUseStyles } from '../../context/theme/ThemeContext';
import { RADIUS, SPACING } from '../../context/theme/tokens';
import { Badge } from '../controls/Badge';
import { Card } from '../controls/Card';
import { Span, Text } from '../controls/Text';

interface ShoppingProgressProps {
  projectName: string;
  checkedCount: number;
  /** At least 1. */
  itemCount: number;
}

export function ShoppingProgress({ projectName, checkedCount, itemCount }: ShoppingProgressProps): ReactNode {
  const styles = useStyles();
  return (
    <Card>
      <View>
        <Text variant="caption" numberOfLines={2}>
          {projectName}
        </Text>
        <View style={styles.row}>
          <Text variant="display" style={styles.count}>
            {`${checkedCount} of ${itemCount}`}
            <Span color="secondaryText"> picked up</Span>
          </Text>
          {checkedCount === itemCount && <Badge label="All done" color="success" icon={Check} />}
        </View>
      </View>
      <View aria-hidden style={styles.track}>
        <View style={[styles.fill, { width: `${(100 * checkedCount) / itemCount}%` }]} />
      </View>
    </Card>
  );
}

const useStyles = createUseStyles(colors => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  count: { flexGrow: 1, flexShrink: 1 },
  track: { height: 10, borderRadius: RADIUS.pill, backgroundColor: colors.control, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADIUS.pill, backgroundColor: colors.success },
}));
