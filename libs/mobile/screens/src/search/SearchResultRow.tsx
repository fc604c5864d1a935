import { useRuntime } from '@daykeep/state/app';
import type { SearchResult } from '@daykeep/state/search';
import { IconTile, ListRow, Text } from '@daykeep/ui';
import { memo, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useAppNavigation } from '../navigation/hooks';
import { openRecord } from '../navigation/openRecord';
import { describeResult } from './describeResult';
import { HighlightedText } from './HighlightedText';
import { RESULT_KINDS } from './resultKinds';

interface SearchResultRowProps {
  result: SearchResult;
  terms: string[];
}

export const SearchResultRow = memo(function SearchResultRow({
  result,
  terms,
}: SearchResultRowProps): ReactNode {
  const navigation = useAppNavigation();
  const { title, subtitle, amount } = describeResult(result, terms, useRuntime().store.getState());
  const { icon, color } = RESULT_KINDS[result.type];

  function openResult(): void {
    Keyboard.dismiss();
    openRecord(navigation, result.type, result.record.id);
  }

  return (
    <ListRow
      aria-label={[title, subtitle, amount].filter(Boolean).join(', ')}
      leading={<IconTile icon={icon} color={color} />}
      title={<HighlightedText text={title} terms={terms} numberOfLines={2} />}
      subtitle={
        subtitle && (
          <HighlightedText
            text={subtitle}
            terms={terms}
            variant="caption"
            color="textMuted"
            numberOfLines={2}
          />
        )
      }
      trailing={
        amount && (
          <Text weight="medium" isTabular maxFontSizeMultiplier={1.3}>
            {amount}
          </Text>
        )
      }
      onPress={openResult}
    />
  );
});
