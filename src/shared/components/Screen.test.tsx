import { fireEvent, render, screen, within } from '@testing-library/react-native';
import { Dimensions, ScrollView } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Screen } from './Screen';
import { Text } from './Text';

function renderScreen(fontScale: number, hasFooterError = false) {
  Dimensions.set({ window: { width: 320, height: 693, scale: 2, fontScale } });
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <Screen footer={<Text>Footer</Text>} hasFooterError={hasFooterError}>
        <Text>Content</Text>
      </Screen>
    </SafeAreaInsetsContext>,
  );
  return screen.UNSAFE_getByType(ScrollView);
}

it('pins the footer at the default text size', () => {
  const scrollView = renderScreen(1);

  expect(screen.getByText('Footer')).toBeOnTheScreen();
  expect(within(scrollView).queryByText('Footer')).not.toBeOnTheScreen();
});

it('scrolls the footer with the content at 200% text', () => {
  const scrollView = renderScreen(2);

  expect(within(scrollView).getByText('Footer')).toBeOnTheScreen();
});

it('scrolls to a footer that has an error', () => {
  const scrollView = renderScreen(2, true);

  fireEvent(screen.getByText('Footer'), 'layout', { nativeEvent: { layout: { y: 900 } } });

  expect(scrollView.instance.scrollTo).toHaveBeenCalledWith({ y: 900, animated: false });
});
