import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/controls/Card';
import { Text } from '../../../components/controls/Text';
import { DiagramView } from '../../../components/diagrams/DiagramView';
import { SPACING } from '../../../context/theme/tokens';
import { useFormatText, useUnitSystem } from '../../../context/theme/UnitSystemContext';
import { abbreviateAlternative } from '../../../utils/codes/targetOptions';
import { getZoneName, ZONE_ROWS, type ClimateZone } from '../../../utils/data/climateZones';
import { ASSEMBLY_NAMES, getCodeAlternatives, type CodeAlternative } from '../../../utils/data/codeMinimums';
import { drawZoneMinimums, type ZoneMinimumsGeometry } from '../../../utils/diagrams/zoneMinimums';

/** The minimum of one assembly, above a chart of it in every zone. */
export function MinimumCard({ zone, assembly, edition }: ZoneMinimumsGeometry): ReactNode {
  const unitSystem = useUnitSystem();
  const hasContinuousR = ZONE_ROWS.some(row =>
    getCodeAlternatives(row.zone, assembly, edition).some(({ continuousR }) => continuousR > 0),
  );
  return (
    <Card>
      {zone === null ? (
        <View>
          <Text variant="display" role="heading">
            Where is the job?
          </Text>
          <Text color="secondaryText">Choose a county or a climate zone above to see its minimum.</Text>
        </View>
      ) : (
        <Headline zone={zone} assembly={assembly} edition={edition} />
      )}
      <DiagramView diagram={drawZoneMinimums({ zone, assembly, edition }, unitSystem)} />
      {hasContinuousR && (
        <Text variant="caption">
          “ci” is continuous insulation, unbroken by framing. The bars show each zone’s first alternative.
        </Text>
      )}
    </Card>
  );
}

/** Replaces the space before each unit with a no-break space: "R-10 ci, 2 ft" wraps only at its comma. */
function attachUnits(text: string): string {
  return text.replace(/(\d) (?=[a-z])/g, '$1\u00a0');
}

function Headline({ zone, assembly, edition }: ZoneMinimumsGeometry & { zone: ClimateZone }): ReactNode {
  const formatText = useFormatText();
  const formatAlternative = (alternative: CodeAlternative): string => formatText(abbreviateAlternative(alternative));
  const [first, ...others] = getCodeAlternatives(zone, assembly, edition).map(formatAlternative);
  return (
    <View testID="code-minimum">
      <Text variant="hero" color="accentText" role="heading">
        {first && attachUnits(first)}
      </Text>
      <View style={styles.alternatives}>
        {others.map(text => (
          <Text key={text} variant="label">{`or ${text}`}</Text>
        ))}
      </View>
      <Text color="secondaryText">{`${ASSEMBLY_NAMES[assembly]} minimum, ${getZoneName(zone)}, ${edition} IECC`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ alternatives: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md } });
