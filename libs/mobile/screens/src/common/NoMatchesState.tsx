import { EmptyState } from '@daykeep/ui';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

interface NoMatchesStateProps {
  /** The searched records in the user's words, such as "notes". */
  pluralNoun: string;
  /** For a list that has filters besides the query. It resets both. */
  onClearFilters?: () => void;
}

export function NoMatchesState({ pluralNoun, onClearFilters }: NoMatchesStateProps): ReactNode {
  return (
    <EmptyState
      icon={SearchX}
      color="slate"
      title={`No matching ${pluralNoun}`}
      message={`Check the spelling or try fewer ${onClearFilters ? 'words or filters' : 'words'}.`}
      action={onClearFilters && { label: `Show all ${pluralNoun}`, onPress: onClearFilters }}
    />
  );
}
