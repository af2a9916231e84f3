import { memo, type FunctionComponent, type NamedExoticComponent } from 'react';

/**
 * Memoizes a component whose props are plain data. A result is rebuilt on every keystroke, so
 * references always differ even where the content does not. Function props compare by reference.
 */
export function memoizeByContent<Props extends object>(
  component: FunctionComponent<Props>,
): NamedExoticComponent<Props> {
  return memo(component, (previous, next) =>
    (Object.keys({ ...previous, ...next }) as (keyof Props)[]).every(
      key =>
        previous[key] === next[key] ||
        (typeof next[key] === 'object' && JSON.stringify(previous[key]) === JSON.stringify(next[key])),
    ),
  );
}
