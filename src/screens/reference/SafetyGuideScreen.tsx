import type { ReactNode } from 'react';
import { Screen } from '../../components/controls/Screen';
import { Text } from '../../components/controls/Text';
import { SAFETY_TOPICS } from '../../utils/data/safetyTopics';
import type { ScreenProps } from '../navigation/routes';
import { SafetyTopicCard } from './SafetyTopicCard';

/** The topic of the `hazard` param comes first, already open. */
export function SafetyGuideScreen({ route }: ScreenProps<'SafetyGuide'>): ReactNode {
  const hazard = route.params?.hazard;
  const topics = [
    ...SAFETY_TOPICS.filter(({ key }) => key === hazard),
    ...SAFETY_TOPICS.filter(({ key }) => key !== hazard),
  ];
  return (
    <Screen key={hazard}>
      {topics.map(topic => (
        <SafetyTopicCard key={topic.key} topic={topic} startsExpanded={topic.key === hazard} />
      ))}
      <Text variant="caption">
        This guide is a reminder, not training. Product labels, your local code and a licensed professional take
        precedence.
      </Text>
    </Screen>
  );
}
