import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';

import { Divider } from './Divider';

/** Puts a divider between each pair of its children. */
export function DividedList({ children }: PropsWithChildren): ReactNode {
  return Children.toArray(children)
    .filter(isValidElement)
    .map((child, index) => (
      <Fragment key={child.key}>
        {index > 0 && <Divider />}
        {child}
      </Fragment>
    ));
}
