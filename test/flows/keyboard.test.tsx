import { fireEvent, screen } from 'expo-router/testing-library';

import { launchApp } from '../support/launchApp';
import { getControl } from '../support/user';

// The library's mock renders plain views, so this test checks what the library is told.
it('keeps the focused field clear of the footer, however tall that is', async () => {
  await launchApp({ url: '/pain', fontScale: 2 });
  fireEvent(getControl('Save'), 'layout', { nativeEvent: { layout: { height: 140 } } });

  const scrollView = screen.UNSAFE_root.find(({ props }) => 'bottomOffset' in props);
  expect(scrollView.props.bottomOffset).toBeGreaterThan(140);
});
