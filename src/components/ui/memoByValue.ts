import { type FunctionComponent, memo, type NamedExoticComponent } from 'react';

/**
 * Like `memo`, for a component whose props are all JSON data. Each query returns new objects, so
 * comparing by identity would render every unchanged record again after a write.
 */
export function memoByValue<Props extends object>(
  Component: FunctionComponent<Props>,
): NamedExoticComponent<Props> {
  return memo(Component, (previous, next) => JSON.stringify(previous) === JSON.stringify(next));
}
