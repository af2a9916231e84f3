import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import PaintRoller from 'lucide-react-native/icons/paint-roller';
import Siren from 'lucide-react-native/icons/siren';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Zap from 'lucide-react-native/icons/zap';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListCard } from '../../components/controls/Card';
import { DataTable } from '../../components/controls/DataTable';
import { Icon, IconTile, type IconGlyph } from '../../components/controls/Icon';
import { Text } from '../../components/controls/Text';
import { Touchable } from '../../components/controls/Touchable';
import { DiagramView } from '../../components/diagrams/DiagramView';
import { HazardDrawing } from '../../components/diagrams/HazardDrawing';
import { SPACING } from '../../context/theme/tokens';
import { useFormatText, useUnitSystem } from '../../context/theme/UnitSystemContext';
import { FLUES } from '../../utils/data/flues';
import type { SafetyTopic, SafetyTopicKey } from '../../utils/data/safetyTopics';
import {
  drawAtticFooting,
  drawBackdraft,
  drawFixtureClearance,
  drawFlueDam,
} from '../../utils/diagrams/safetyDrawings';
import type { Diagram } from '../../utils/diagrams/shapes';
import { toQuantity } from '../../utils/units/quantity';
import type { UnitSystem } from '../../utils/units/units';

const TOPIC_ICONS: Record<SafetyTopicKey, IconGlyph> = {
  vermiculite: OctagonAlert,
  knobAndTube: Zap,
  fixtures: Lightbulb,
  flues: Flame,
  foam: SprayCan,
  combustion: Siren,
  gear: HardHat,
  attic: Footprints,
  lead: PaintRoller,
};

const TOPIC_DRAWINGS: Partial<Record<SafetyTopicKey, (unitSystem: UnitSystem) => Diagram>> = {
  fixtures: drawFixtureClearance,
  flues: drawFlueDam,
  combustion: drawBackdraft,
  attic: drawAtticFooting,
};

export function SafetyTopicCard({ topic, startsExpanded }: { topic: SafetyTopic; startsExpanded: boolean }): ReactNode {
  const formatText = useFormatText();
  const [isExpanded, setIsExpanded] = useState(startsExpanded);
  const color = topic.stopsWork ? 'danger' : 'warning';
  return (
    <ListCard testID="safety-topic">
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.header}>
        <IconTile glyph={TOPIC_ICONS[topic.key]} color={color} />
        <View style={styles.text}>
          <Text variant="strong">{topic.title}</Text>
          <Text variant="caption">{formatText(topic.summary)}</Text>
        </View>
        <Icon glyph={isExpanded ? ChevronUp : ChevronDown} color="secondaryText" size={18} />
      </Touchable>
      {isExpanded && (
        <View style={styles.body}>
          <TopicDrawing topicKey={topic.key} />
          <Text color="secondaryText">{formatText(topic.explanation)}</Text>
          {topic.instructions.map((instruction, index) => (
            <View key={index} style={styles.instruction}>
              <View style={styles.bullet}>
                <Icon glyph={CircleDot} color={color} size={18} />
              </View>
              <Text style={styles.text}>{formatText(instruction)}</Text>
            </View>
          ))}
          {topic.key === 'flues' && <FlueClearances />}
          <Text variant="caption">{`Source: ${topic.source}`}</Text>
        </View>
      )}
    </ListCard>
  );
}

function TopicDrawing({ topicKey }: { topicKey: SafetyTopicKey }): ReactNode {
  const unitSystem = useUnitSystem();
  if (topicKey === 'vermiculite' || topicKey === 'knobAndTube') {
    return <HazardDrawing hazard={topicKey} />;
  }
  const drawTopic = TOPIC_DRAWINGS[topicKey];
  return drawTopic && <DiagramView diagram={drawTopic(unitSystem)} />;
}

function FlueClearances(): ReactNode {
  const formatText = useFormatText();
  return (
    <View style={styles.table}>
      <DataTable
        columns={[{ title: 'Flue', flex: 2.6 }, { title: 'Clearance' }]}
        rows={Object.values(FLUES).map(({ name, clearanceIn }) => ({
          cells: [name, formatText(toQuantity(clearanceIn, 'in'))],
        }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: SPACING.md, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  body: { paddingVertical: SPACING.lg, gap: SPACING.md },
  instruction: { flexDirection: 'row', gap: SPACING.sm },
  bullet: { marginTop: 2 },
  table: { marginVertical: SPACING.sm },
});
