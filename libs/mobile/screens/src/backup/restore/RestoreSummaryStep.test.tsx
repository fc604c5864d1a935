import { UiProvider } from '@daykeep/ui';
import { render, screen } from '@testing-library/react-native';
import { RestoreSummaryStep } from './RestoreSummaryStep';

test('the summary counts the conflict copies', () => {
  const summary = { restoredCount: 3, keptCount: 0, conflictCopyCount: 2, unreadableCount: 0 };

  render(
    <UiProvider colorScheme="light">
      <RestoreSummaryStep summary={summary} action={{ label: 'Done', onPress: () => {} }} />
    </UiProvider>,
  );

  expect(screen.getByText('2 conflict copies kept')).toBeOnTheScreen();
});
