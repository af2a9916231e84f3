import Ruler from 'lucide-react-native/icons/ruler';
import Scan from 'lucide-react-native/icons/scan';
import Thermometer from 'lucide-react-native/icons/thermometer';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/controls/Screen';
import { Text } from '../../components/controls/Text';
import { SPACING } from '../../context/theme/tokens';
import {
  AREA_CONVERTER,
  formatTapeReading,
  LENGTH_CONVERTER,
  R_VALUE_CONVERTER,
} from '../../utils/reference/converters';
import { BoardFeetConverter } from './converters/BoardFeetConverter';
import { UnitConverter } from './converters/UnitConverter';

export function ConvertersScreen(): ReactNode {
  return (
    <Screen>
      <UnitConverter
        title="Length"
        subtitle="Type in any box. Fractions work too."
        icon={Ruler}
        converter={LENGTH_CONVERTER}
        renderReadout={lengthFt => <TapeReading lengthFt={lengthFt} />}
      />
      <UnitConverter title="Area" subtitle="1 m² is 10.764 sq ft" icon={Scan} converter={AREA_CONVERTER} />
      <UnitConverter
        title="R and RSI"
        subtitle="RSI 1 is R-5.678, and U is 1 ÷ R"
        icon={Thermometer}
        converter={R_VALUE_CONVERTER}
      />
      <BoardFeetConverter />
    </Screen>
  );
}

function TapeReading({ lengthFt }: { lengthFt: number | undefined }): ReactNode {
  return (
    <View accessible style={styles.reading}>
      <Text variant="caption">On a tape, to 1/16 in</Text>
      <Text variant="display" color="accentText">
        {lengthFt === undefined ? '—' : formatTapeReading(lengthFt)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  reading: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
