import Box from 'lucide-react-native/icons/box';
import { useState, type ReactNode } from 'react';
import { BOARD_FEET_FIELDS, solveBoardFeet, type ConverterEntry } from '../../../utils/reference/converters';
import { ConverterCard, ConverterField } from './ConverterCard';

/** Most recent first. Thickness leads, so that typing board feet gives the area they cover. */
const INITIAL_ENTRIES: ConverterEntry[] = [
  { key: 'thicknessIn', value: 2 },
  { key: 'areaSqFt', value: 100 },
];

/** The two inputs typed in last give the third. */
export function BoardFeetConverter(): ReactNode {
  const [entries, setEntries] = useState(INITIAL_ENTRIES);
  return (
    <ConverterCard title="Board feet" subtitle="Square feet × inches. Type any two." icon={Box}>
      {Object.values(BOARD_FEET_FIELDS).map(field => {
        const entry = entries.find(({ key }) => key === field.key);
        return (
          <ConverterField
            key={field.key}
            field={field}
            value={entry ? entry.value : solveBoardFeet(entries)}
            hint={entry ? undefined : 'Calculated'}
            onChange={value =>
              setEntries([{ key: field.key, value }, ...entries.filter(other => other !== entry)].slice(0, 2))
            }
          />
        );
      })}
    </ConverterCard>
  );
}
