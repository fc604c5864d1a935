import type { Note, NoteGroups } from '@daykeep/domain/notes';
import { formatCount } from '@daykeep/domain/text';
import { useAppSelector } from '@daykeep/state/app';
import { useNoteList } from '@daykeep/state/notes';
import { selectRecordCount } from '@daykeep/state/records';
import {
  Button,
  EmptyState,
  Screen,
  SearchField,
  SectionListBody,
  SkeletonRows,
  type ListSection,
} from '@daykeep/ui';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { ImportLink } from '../../common/ImportLink';
import { NoMatchesState } from '../../common/NoMatchesState';
import { usePullToRefresh } from '../../common/usePullToRefresh';
import { useAppNavigation, useBackAction } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/RouteTable';
import { NoteRow } from './NoteRow';
import { TagFilter } from './TagFilter';
import { useSearchQuery } from './useSearchQuery';

const getNoteKey = ({ id }: Note): string => id;

function createSections(
  { conflicted, pinned, others }: NoteGroups,
  hasMore: boolean,
): ListSection<Note>[] {
  const countTitle = hasMore ? 'Best matches' : formatCount(others.length, 'note');
  const isOnlySection = conflicted.length + pinned.length === 0;
  return [
    { key: 'conflicted', title: 'Edited in two places', tone: 'warning', items: conflicted },
    { key: 'pinned', title: 'Pinned', items: pinned },
    { key: 'others', title: isOnlySection ? countTitle : 'Recent', items: others },
  ];
}

export function NotesScreen({ route }: ScreenProps<'Notes'>): ReactNode {
  const navigation = useAppNavigation();
  const back = useBackAction();
  const refreshProps = usePullToRefresh();
  const hasNotes = useAppSelector((state) => selectRecordCount(state, 'note') > 0);
  const { input, setInput, terms } = useSearchQuery();
  const [tag, setTag] = useState(route.params?.tag ?? null);
  const [isSearchActive, setSearchActive] = useState(false);
  const { groups, tags, loadMore } = useNoteList({ terms, tag, isSearchActive });
  const sections = useMemo(
    () => (groups ? createSections(groups, Boolean(loadMore)) : []),
    [groups, loadMore],
  );

  const renderNote = useCallback((note: Note) => <NoteRow note={note} terms={terms} />, [terms]);

  function openNewNote(): void {
    navigation.navigate('NoteEditor', { tags: tag === null ? [] : [tag] });
  }

  function clearFilters(): void {
    setInput('');
    setTag(null);
  }

  function renderEmptyState(): ReactNode {
    if (!hasNotes) {
      return (
        <EmptyState
          icon={NotebookPen}
          color="amber"
          title="No notes yet"
          message="Write down ideas, lists and plans, and link them to each other."
        >
          <ImportLink kind="notes" />
        </EmptyState>
      );
    }
    if (!groups) return <SkeletonRows />;
    return <NoMatchesState pluralNoun="notes" onClearFilters={clearFilters} />;
  }

  return (
    <Screen
      header={{ title: 'Notes', back }}
      footer={<Button label="New note" icon={Plus} onPress={openNewNote} />}
    >
      <SectionListBody
        {...refreshProps}
        sections={sections}
        onEndReached={loadMore}
        getKey={getNoteKey}
        renderItem={renderNote}
        header={
          hasNotes && (
            <>
              <SearchField
                label="Search notes"
                value={input}
                onChangeText={setInput}
                onFocus={() => setSearchActive(true)}
              />
              <TagFilter tags={tags} selectedTag={tag} onSelect={setTag} />
            </>
          )
        }
        empty={renderEmptyState()}
      />
    </Screen>
  );
}
