import type { ReactNode } from 'react';
import { useUnitSystem } from '../../context/theme/UnitSystemContext';
import { formatTextParts } from '../../utils/units/format';
import type { RichText } from '../../utils/units/quantity';
import { Span, Text, type TextProps } from '../controls/Text';

/** A bold figure followed by its unit in small type. */
export function FigureText({ value, variant = 'figure', ...props }: { value: RichText } & TextProps): ReactNode {
  const { figure, suffix } = formatTextParts(value, useUnitSystem());
  return (
    <Text variant={variant} {...props}>
      {figure}
      {suffix ? <Span variant="caption">{` ${suffix}`}</Span> : null}
    </Text>
  );
}
