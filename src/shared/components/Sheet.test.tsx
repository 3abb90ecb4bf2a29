import { act, render, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Sheet } from './Sheet';
import { Text } from './Text';

function buildSheet(isOpen: boolean, onClose = () => {}) {
  return (
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <Sheet isOpen={isOpen} onClose={onClose}>
        <Text>Content</Text>
      </Sheet>
    </SafeAreaInsetsContext>
  );
}

afterEach(() => jest.restoreAllMocks());

it('shows its content only while it is open', () => {
  render(buildSheet(true));
  expect(screen.getByText('Content')).toBeOnTheScreen();

  screen.rerender(buildSheet(false));

  expect(screen.queryByText('Content')).toBeNull();
});

it("consumes Android's back button and calls the latest onClose", () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  render(buildSheet(true));
  screen.rerender(buildSheet(true, onClose));
  const [[, handleBackPress]] = addEventListener.mock.calls;

  act(() => expect(handleBackPress()).toBe(true));

  expect(onClose).toHaveBeenCalledTimes(1);
});
