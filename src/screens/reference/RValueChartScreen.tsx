import { Fragment, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card, ListCard } from '../../components/controls/Card';
import { DataTable } from '../../components/controls/DataTable';
import { Screen } from '../../components/controls/Screen';
import { SectionHeader } from '../../components/controls/SectionHeader';
import { Text } from '../../components/controls/Text';
import { PresetNumberInput } from '../../components/fields/PresetNumberInput';
import { FigureText } from '../../components/results/FigureText';
import { useAppSelector } from '../../context/store/hooks';
import { selectMaterials } from '../../context/store/useCalculationContext';
import { createUseStyles, useColors, useFontScale } from '../../context/theme/ThemeContext';
import { SPACING } from '../../context/theme/tokens';
import { useFormatText } from '../../context/theme/UnitSystemContext';
import { BATTS } from '../../utils/data/batts';
import { DISCLAIMER } from '../../utils/data/disclaimer';
import type { FieldValue, NumberField } from '../../utils/forms/fields';
import { parseNumberField } from '../../utils/forms/parseNumberField';
import { listDepthSections, type DepthRow } from '../../utils/reference/rValueChart';
import { richText, toQuantity } from '../../utils/units/quantity';

const MIN_NAME_WIDTH = 100;
const DEFAULT_TARGET_R = 49;
const TARGET_PRESETS = [21, 38, 49, 60];
const TARGET_FIELD: NumberField = {
  kind: 'number',
  key: 'targetR',
  label: 'Target R-value',
  unit: 'r',
  min: 1,
  max: 120,
};

export function RValueChartScreen(): ReactNode {
  const formatText = useFormatText();
  const materials = useAppSelector(selectMaterials);
  const [value, setValue] = useState<FieldValue>(DEFAULT_TARGET_R);
  const parsed = parseNumberField(TARGET_FIELD, value);
  const targetR = parsed.ok ? parsed.value : undefined;
  const sections = listDepthSections(targetR ?? DEFAULT_TARGET_R, materials);
  const maxDepthIn = Math.max(...sections.flatMap(({ rows }) => rows.map(row => row.depthIn)));
  return (
    <Screen>
      <Card>
        <PresetNumberInput
          field={TARGET_FIELD}
          presets={TARGET_PRESETS}
          hint="The bars show the depth that reaches it"
          value={value}
          onChange={setValue}
          error={parsed.ok ? undefined : formatText(parsed.message)}
        />
      </Card>
      {sections.map(({ title, rows }) => (
        <Fragment key={title}>
          <SectionHeader title={title} />
          <ListCard>
            {rows.map((row, index) => (
              <DepthBar key={index} row={row} maxDepthIn={maxDepthIn} hasTarget={targetR !== undefined} />
            ))}
          </ListCard>
        </Fragment>
      ))}
      <SectionHeader title="Batts that stores sell" />
      <Card>
        <DataTable
          columns={[{ title: 'R-value' }, { title: 'Thickness' }, { title: 'Type', flex: 2 }]}
          rows={BATTS.map(({ rValue, thicknessIn, name }) => ({
            cells: [
              formatText(toQuantity(rValue, 'r')),
              formatText(toQuantity(thicknessIn, 'fractionIn')),
              name.charAt(0).toUpperCase() + name.slice(1).replace(' batts', ''),
            ],
          }))}
        />
      </Card>
      <Text variant="caption">{DISCLAIMER}</Text>
    </Screen>
  );
}

interface DepthBarProps {
  row: DepthRow;
  /** The depth that fills the bar's track. */
  maxDepthIn: number;
  /** False while the target is empty or invalid, which hides everything that depends on it. */
  hasTarget: boolean;
}

function DepthBar({ row: { name, color, rPerInch, depthIn, note }, maxDepthIn, hasTarget }: DepthBarProps): ReactNode {
  const styles = useStyles();
  const formatText = useFormatText();
  const fontScale = useFontScale();
  const backgroundColor = useColors()[color];
  const rate = toQuantity(rPerInch, 'rPerIn');
  return (
    <View accessible style={styles.row}>
      <View style={styles.heading}>
        <View style={[styles.text, { flexBasis: MIN_NAME_WIDTH * fontScale }]}>
          <Text variant="label">{name}</Text>
          <Text variant="caption">{formatText(note && hasTarget ? richText`${rate} · ${note}` : rate)}</Text>
        </View>
        <FigureText value={hasTarget ? toQuantity(depthIn, 'depthIn') : '—'} />
      </View>
      <View style={styles.track}>
        {hasTarget && <View style={[styles.bar, { backgroundColor, width: `${(100 * depthIn) / maxDepthIn}%` }]} />}
      </View>
    </View>
  );
}

const useStyles = createUseStyles(colors => ({
  row: { paddingTop: SPACING.md, paddingBottom: SPACING.lg, gap: SPACING.sm },
  heading: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  text: { flexGrow: 1 },
  track: { height: 10, borderRadius: 4, backgroundColor: colors.control },
  bar: { height: '100%', borderRadius: 4 },
}));
