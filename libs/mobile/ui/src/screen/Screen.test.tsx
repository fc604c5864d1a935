import { render, screen } from '@testing-library/react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BottomInsetConsumedContext, Screen, Text, UiProvider } from '../index';

function renderScreen({ isAboveTabBar }: { isAboveTabBar: boolean }) {
  jest.mocked(useSafeAreaInsets).mockReturnValue({ top: 47, bottom: 34, left: 0, right: 0 });
  render(
    <UiProvider colorScheme="light">
      <BottomInsetConsumedContext value={isAboveTabBar}>
        <Screen>
          <Text>Content</Text>
        </Screen>
      </BottomInsetConsumedContext>
    </UiProvider>,
  );
  return screen.UNSAFE_getAllByType(KeyboardAvoidingView).find(({ props }) => props.behavior);
}

function getInsetView() {
  return screen.root.find(({ type, props }) => type === 'View' && props.style?.[1]?.paddingTop);
}

test('content clears the status bar and the home indicator', () => {
  renderScreen({ isAboveTabBar: false });

  expect(getInsetView()).toHaveStyle({ paddingTop: 47, paddingBottom: 34 });
});

test('the bottom inset is left to a tab bar', () => {
  renderScreen({ isAboveTabBar: true });

  expect(getInsetView()).toHaveStyle({ paddingBottom: 0 });
});

test('the keyboard covers the bottom inset instead of stacking on it', () => {
  const keyboardView = renderScreen({ isAboveTabBar: false });

  expect(keyboardView.props.keyboardVerticalOffset).toBe(-34);
});
