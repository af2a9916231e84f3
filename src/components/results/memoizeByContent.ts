import { memo, type FunctionComponent, type NamedExoticComponent } from 'react';
import { hasEqualContent } from '../../utils/hasEqualContent';

/**
 * Memoizes a component whose props are plain data. A result is rebuilt on every keystroke, so
 * references always differ even where the content does not. Function props compare by reference.
 */
export function memoizeByContent<Props extends object>(
  component: FunctionComponent<Props>,
): NamedExoticComponent<Props> {
  return memo(component, (previous, next) =>
    (Object.keys({ ...previous, ...next }) as (keyof Props)[]).every(key => hasEqualContent(previous[key], next[key])),
  );
}
