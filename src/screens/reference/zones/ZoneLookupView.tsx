import { useState, type ReactNode } from 'react';
import { Screen } from '../../../components/controls/Screen';
import { Text } from '../../../components/controls/Text';
import { useAppSelector } from '../../../context/store/hooks';
import { getCodeNotes } from '../../../utils/codes/codeNotes';
import { listTargetOptions } from '../../../utils/codes/targetOptions';
import type { CodeAlternative, CodeAssembly } from '../../../utils/data/codeMinimums';
import { DISCLAIMER } from '../../../utils/data/disclaimer';
import { AssemblyChips } from './AssemblyChips';
import { CodeNotes } from './CodeNotes';
import { MinimumCard } from './MinimumCard';
import { TargetOptionList } from './TargetOptionList';
import { ZoneSettings } from './ZoneSettings';

interface ZoneLookupViewProps {
  assembly: CodeAssembly;
  onChangeAssembly(assembly: CodeAssembly): void;
  /** Renders the bottom bar. `alternative` is undefined while there is no zone or no requirement. */
  renderFooter(alternative: CodeAlternative | undefined): ReactNode;
  /** Picks the option that starts selected. Without it, or without a match, that is the first. */
  isPreferred?(alternative: CodeAlternative): boolean;
}

export function ZoneLookupView({
  assembly,
  onChangeAssembly,
  renderFooter,
  isPreferred,
}: ZoneLookupViewProps): ReactNode {
  const { zone, codeEdition } = useAppSelector(state => state.settings);
  const [selectedKey, setSelectedKey] = useState<string>();
  const options = zone ? listTargetOptions(zone, assembly, codeEdition) : [];
  const selected =
    options.find(({ key }) => key === selectedKey) ??
    options.find(({ alternative }) => isPreferred?.(alternative)) ??
    options[0];
  return (
    <Screen footer={renderFooter(selected?.alternative)}>
      <ZoneSettings />
      <AssemblyChips value={assembly} onChange={onChangeAssembly} />
      <MinimumCard zone={zone} assembly={assembly} edition={codeEdition} />
      {selected && options.length > 1 && (
        <TargetOptionList options={options} selectedKey={selected.key} onSelect={setSelectedKey} />
      )}
      {zone && <CodeNotes notes={getCodeNotes(zone, assembly, codeEdition)} />}
      <Text variant="caption">{`These are model-code figures, which states and cities amend. ${DISCLAIMER}`}</Text>
    </Screen>
  );
}
