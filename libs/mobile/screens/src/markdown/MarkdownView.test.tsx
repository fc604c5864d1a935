import { UiProvider } from '@daykeep/ui';
import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { Image, Linking } from 'react-native';
import { MarkdownView } from './MarkdownView';

function renderMarkdown(source: string, props: Partial<ComponentProps<typeof MarkdownView>> = {}) {
  render(
    <UiProvider colorScheme="light">
      <MarkdownView source={source} {...props} />
    </UiProvider>,
  );
}

test.each(['https://example.com/', 'http://example.com/', 'mailto:sam@example.com'])(
  'opens %s',
  (url) => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
    renderMarkdown(`[this](${url})`);
    fireEvent.press(screen.getByRole('link', { name: 'this' }));
    expect(openUrl).toHaveBeenLastCalledWith(url);
  },
);

test.each([
  '[this](javascript:alert(1))',
  '[this](tel:123)',
  '[this](file:///notes.txt)',
  '[this](//example.com)',
  '<intent://scan>',
  'ftp://example.com',
  '[this][1]\n\n[1]: sms:123',
  '<a href="page">this</a>',
])('makes no link of %j', (source) => {
  renderMarkdown(source);
  expect(screen.queryByRole('link')).toBeNull();
});

test('describes an image and does not load it', () => {
  renderMarkdown('**a ![map](https://example.com/map.png) b**');
  expect(screen.getByText('a Image: map b')).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType(Image)).toBeNull();
});

test('leaves double brackets as text without link handlers', () => {
  renderMarkdown('[[Lisbon]]');
  expect(screen.getByText('[[Lisbon]]')).toBeOnTheScreen();
});

test('a labelled link opens its title', () => {
  const open = jest.fn();
  renderMarkdown('[[Lisbon|spring]]', { wikiLinks: { hasTarget: () => true, open } });
  fireEvent.press(screen.getByRole('link', { name: 'spring' }));
  expect(open).toHaveBeenCalledWith('Lisbon');
});

test('a nested checkbox reports its source line', () => {
  const onChecklistChange = jest.fn();
  renderMarkdown('Intro\n\n- [x] Pack\n  - [ ] **Shoes**\n- [ ]', { onChecklistChange });
  fireEvent.press(screen.getByRole('checkbox', { name: 'Shoes' }));
  expect(onChecklistChange).toHaveBeenCalledWith(3, true);
});
