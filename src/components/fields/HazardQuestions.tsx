import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../context/theme/tokens';
import type { HazardAnswer } from '../../utils/calculators/hazardAnswers';
import { HAZARD_TEXT, HAZARDS, type Hazard } from '../../utils/data/hazards';
import { Card } from '../controls/Card';
import { Chips, type Option } from '../controls/Chips';
import { Text } from '../controls/Text';
import { HazardDrawing } from '../diagrams/HazardDrawing';

const ANSWER_OPTIONS: Option<HazardAnswer>[] = [
  { value: 'no', label: 'No' },
  { value: 'unsure', label: 'Not sure' },
  { value: 'yes', label: 'Yes' },
];

type HazardQuestionsProps = Partial<Record<Hazard, HazardAnswer>> & {
  onAnswer(hazard: Hazard, answer: HazardAnswer): void;
};

export const HazardQuestions = memo(function HazardQuestions({
  onAnswer,
  ...answers
}: HazardQuestionsProps): ReactNode {
  return (
    <Card>
      <Text variant="heading" role="heading">
        Before you start
      </Text>
      {HAZARDS.map(hazard => {
        const { question, recognition, acknowledgement } = HAZARD_TEXT[hazard];
        const answer = answers[hazard];
        return (
          <View key={hazard} style={styles.question}>
            <Text variant="label">{question}</Text>
            <Chips
              label={question}
              options={ANSWER_OPTIONS}
              value={answer === 'cleared' ? 'yes' : answer}
              onChange={choice => onAnswer(hazard, choice)}
            />
            {answer === 'unsure' && (
              <>
                <HazardDrawing hazard={hazard} />
                <Text variant="caption">{recognition}</Text>
              </>
            )}
            {answer === 'cleared' && (
              <Text variant="caption" color="success">
                {acknowledgement}
              </Text>
            )}
          </View>
        );
      })}
    </Card>
  );
});

const styles = StyleSheet.create({ question: { gap: SPACING.sm } });
