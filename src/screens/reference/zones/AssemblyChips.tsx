import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chips, type Option } from '../../../components/controls/Chips';
import { SPACING } from '../../../context/theme/tokens';
import { ASSEMBLY_NAMES, CODE_ASSEMBLIES, type CodeAssembly } from '../../../utils/data/codeMinimums';

const SHORT_NAMES = { ...ASSEMBLY_NAMES, basement: 'Basement', crawl: 'Crawl space', slab: 'Slab' };
const OPTIONS: Option<CodeAssembly>[] = CODE_ASSEMBLIES.map(value => ({ value, label: SHORT_NAMES[value] }));

export function AssemblyChips({
  value,
  onChange,
}: {
  value: CodeAssembly;
  onChange(assembly: CodeAssembly): void;
}): ReactNode {
  return (
    <View style={styles.rows}>
      <Chips label="Above ground" options={OPTIONS.slice(0, 3)} value={value} onChange={onChange} />
      <Chips label="Foundation" options={OPTIONS.slice(3)} value={value} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({ rows: { gap: SPACING.sm } });
