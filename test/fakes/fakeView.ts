import { createElement } from 'react';

/** Stands in for a native view. A test finds it by `testID`, reads its props and fires its events. */
export function createFakeView<Props extends object>(testID: string) {
  return (props: Props) => createElement('View', { ...props, testID });
}
