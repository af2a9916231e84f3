import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../context/theme/tokens';
import { useFormatText } from '../../context/theme/UnitSystemContext';
import type { FieldView } from '../../utils/forms/describeFields';
import type { RowSummary } from '../../utils/forms/fields';
import { hasRowError } from '../../utils/forms/listRows';
import { Button, IconButton } from '../controls/Button';
import { Divider } from '../controls/Card';
import { Swatch } from '../controls/Chips';
import { Icon } from '../controls/Icon';
import { Text } from '../controls/Text';
import { Touchable } from '../controls/Touchable';
import { FigureText } from '../results/FigureText';

interface CollapsibleRowProps {
  /** Names the row for screen readers: "layer 2". */
  rowName: string;
  views: FieldView[];
  /** Undefined while the row is incomplete or invalid. */
  summary: RowSummary | undefined;
  isExpanded: boolean;
  /** The grip of a reorderable row. */
  handle?: ReactNode;
  onToggle(): void;
  /** Each is undefined where the action is impossible. */
  onMoveUp?(): void;
  onMoveDown?(): void;
  onRemove?(): void;
  /** The row's fields. */
  children: ReactNode;
}

/** A list row as one line, which opens to its fields and actions. */
export function CollapsibleRow({
  rowName,
  views,
  summary,
  isExpanded,
  handle,
  onToggle,
  onMoveUp,
  onMoveDown,
  onRemove,
  children,
}: CollapsibleRowProps): ReactNode {
  const formatText = useFormatText();
  const choice = views.find(({ field }) => field.kind === 'choice');
  const option = choice?.options?.find(({ value }) => value === choice.value);
  const title = summary?.title ?? formatText(option?.label ?? rowName);
  const detail = summary && formatText(summary.detail);
  const problem = hasRowError(views) ? 'Needs a correction' : 'Needs a value';
  const spokenParts = [title, detail, summary ? formatText(summary.value) : problem, rowName].filter(Boolean);
  return (
    <>
      <Divider />
      <View style={styles.header}>
        {handle}
        <Touchable
          aria-label={spokenParts.join(', ')}
          aria-expanded={isExpanded}
          onPress={onToggle}
          style={styles.summary}
        >
          {option?.color && <Swatch color={option.color} />}
          <View style={styles.figures}>
            <View style={styles.text}>
              <Text variant="label" numberOfLines={2}>
                {title}
              </Text>
              {detail ? <Text variant="caption">{detail}</Text> : null}
              {!summary && !isExpanded && (
                <Text variant="caption" color="warning">
                  {problem}
                </Text>
              )}
            </View>
            {summary && <FigureText value={summary.value} />}
          </View>
          <Icon glyph={isExpanded ? ChevronUp : ChevronDown} color="secondaryText" size={18} />
        </Touchable>
      </View>
      {isExpanded && (
        <View style={styles.body}>
          {children}
          {(onMoveUp ?? onMoveDown ?? onRemove) && (
            <View style={styles.actions}>
              {onMoveUp && (
                <IconButton icon={ArrowUp} label={`Move ${rowName} up`} color="secondaryText" onPress={onMoveUp} />
              )}
              {onMoveDown && (
                <IconButton
                  icon={ArrowDown}
                  label={`Move ${rowName} down`}
                  color="secondaryText"
                  onPress={onMoveDown}
                />
              )}
              <View style={styles.growing} />
              {onRemove && (
                <Button
                  variant="plain"
                  icon={Trash}
                  label="Remove"
                  accessibilityLabel={`Remove ${rowName}`}
                  onPress={onRemove}
                />
              )}
            </View>
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  summary: {
    flex: 1,
    minHeight: 56,
    paddingVertical: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  figures: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  text: { flexGrow: 1, flexShrink: 1 },
  growing: { flex: 1 },
  body: { paddingBottom: SPACING.md, gap: SPACING.sm },
  actions: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -SPACING.md, marginBottom: -SPACING.sm },
});
