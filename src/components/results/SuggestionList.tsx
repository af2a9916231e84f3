import type { ReactNode } from 'react';
import { useFormatText } from '../../context/theme/UnitSystemContext';
import type { Suggestion } from '../../utils/calculators/estimate';
import type { FormValues } from '../../utils/forms/fields';
import { ListCard } from '../controls/Card';
import { ListRow } from '../controls/ListRow';
import { FigureText } from './FigureText';
import { memoizeByContent } from './memoizeByContent';

interface SuggestionListProps {
  suggestions: Suggestion[];
  onApply(patch: FormValues): void;
}

export const SuggestionList = memoizeByContent(function SuggestionList({
  suggestions,
  onApply,
}: SuggestionListProps): ReactNode {
  const formatText = useFormatText();
  return (
    <ListCard>
      {suggestions.map(({ label, detail, value, patch }, index) => (
        <ListRow
          key={index}
          title={formatText(label)}
          subtitle={formatText(detail)}
          trailing={value ? <FigureText value={value} color="success" /> : undefined}
          onPress={() => onApply(patch)}
        />
      ))}
    </ListCard>
  );
});
