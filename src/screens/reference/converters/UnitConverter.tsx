import { useState, type ReactNode } from 'react';
import { UnitSystemContext, useUnitSystem } from '../../../context/theme/UnitSystemContext';
import type { FieldValue } from '../../../utils/forms/fields';
import {
  getBaseValue,
  type Converter,
  type ConverterEntry,
  type ConverterInput,
} from '../../../utils/reference/converters';
import { ConverterCard, ConverterField, type ConverterHeading } from './ConverterCard';

interface UnitConverterProps extends ConverterHeading {
  converter: Converter;
  /** Shown below the inputs. `baseValue` is undefined while the entry is empty or invalid. */
  renderReadout?(baseValue: number | undefined): ReactNode;
}

/** One quantity in several units. Typing in any input fills the others. */
export function UnitConverter({ converter, renderReadout, ...heading }: UnitConverterProps): ReactNode {
  const [entry, setEntry] = useState<ConverterEntry>();
  const baseValue = getBaseValue(converter, entry);
  const preferredSystem = useUnitSystem();
  const preferred = converter.inputs.filter(({ unitSystem }) => unitSystem === preferredSystem);
  const others = converter.inputs.filter(({ unitSystem }) => unitSystem !== preferredSystem);
  const inputs = preferred.flatMap((input, index) => [input, others[index] as ConverterInput]);

  function getValue({ field, fromBase }: ConverterInput): FieldValue {
    if (field.key === entry?.key) {
      return entry.value;
    }
    return baseValue === undefined ? null : fromBase(baseValue);
  }

  return (
    <ConverterCard {...heading}>
      {inputs.map(input => (
        <UnitSystemContext key={input.field.key} value={input.unitSystem}>
          <ConverterField
            field={input.field}
            value={getValue(input)}
            onChange={value => setEntry({ key: input.field.key, value })}
          />
        </UnitSystemContext>
      ))}
      {renderReadout?.(baseValue)}
    </ConverterCard>
  );
}
