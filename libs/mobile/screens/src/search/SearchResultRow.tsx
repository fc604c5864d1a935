import { useRuntime } from '@daykeep/state/app';
import { IconTile, ListRow } from '@daykeep/ui';
import { memo, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useAppNavigation } from '../navigation/hooks';
import { openRecord } from '../navigation/openRecord';
import { describeResult, type TitledResult } from './describeResult';
import { HighlightedText } from './HighlightedText';
import { RESULT_KINDS } from './resultKinds';

interface SearchResultRowProps {
  result: TitledResult;
  terms: string[];
}

export const SearchResultRow = memo(function SearchResultRow({
  result,
  terms,
}: SearchResultRowProps): ReactNode {
  const navigation = useAppNavigation();
  const subtitle = describeResult(result, terms, useRuntime().store.getState());
  const { icon, color } = RESULT_KINDS[result.type];

  function openResult(): void {
    Keyboard.dismiss();
    openRecord(navigation, result.type, result.record.id);
  }

  return (
    <ListRow
      leading={<IconTile icon={icon} color={color} />}
      title={<HighlightedText text={result.record.title} terms={terms} numberOfLines={2} />}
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
      onPress={openResult}
    />
  );
});
