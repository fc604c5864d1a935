import { splitMarkdownBlocks, type MarkdownBlock, type Note } from '@daykeep/domain/notes';
import { useNoteCatalog } from '@daykeep/state/notes';
import {
  CardRow,
  getRowPosition,
  ListBody,
  SectionHeader,
  spacing,
  Text,
  type RowPosition,
} from '@daykeep/ui';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MarkdownView } from '../../markdown/MarkdownView';
import { BacklinkRow } from './BacklinkRow';
import { NoteHeading } from './NoteHeading';
import { useChecklistWriter } from './useChecklistWriter';
import { useWikiLinks } from './useWikiLinks';

type ContentItem = { key: string } & (
  | { type: 'block'; block: MarkdownBlock }
  | { type: 'emptyBody' }
  | { type: 'backlinksHeader'; count: number }
  | { type: 'backlink'; linkingNote: Note; position: RowPosition }
);

function listBodyItems(body: string): ContentItem[] {
  const blocks = splitMarkdownBlocks(body);
  if (blocks.length === 0) return [{ type: 'emptyBody', key: 'emptyBody' }];
  return blocks.map((block, index) => ({ type: 'block', key: String(index), block }));
}

function listBacklinkItems(backlinks: Note[]): ContentItem[] {
  if (backlinks.length === 0) return [];
  const rows = backlinks.map((linkingNote, index): ContentItem => {
    const position = getRowPosition(index, backlinks.length);
    return { type: 'backlink', key: linkingNote.id, linkingNote, position };
  });
  return [{ type: 'backlinksHeader', key: 'backlinksHeader', count: backlinks.length }, ...rows];
}

/** The heading, body and backlinks as one virtualized list. */
export function NoteContent({ note }: { note: Note }): ReactNode {
  const catalog = useNoteCatalog();
  const wikiLinks = useWikiLinks();
  const writeChecklistItem = useChecklistWriter(note);
  const bodyItems = useMemo(() => listBodyItems(note.body), [note.body]);
  const items = useMemo(
    () => bodyItems.concat(listBacklinkItems(catalog?.index.listBacklinks(note) ?? [])),
    [bodyItems, catalog, note],
  );

  function renderItem(item: ContentItem): ReactNode {
    switch (item.type) {
      case 'block':
        return (
          <View style={styles.block}>
            <MarkdownView
              key={item.key}
              source={item.block.source}
              wikiLinks={wikiLinks}
              onChecklistChange={(lineIndex, isChecked) =>
                writeChecklistItem({ blockOffset: item.block.offset, lineIndex }, isChecked)
              }
            />
          </View>
        );
      case 'emptyBody':
        return (
          <Text color="textMuted" style={styles.block}>
            Nothing here yet. Tap the pencil to start writing.
          </Text>
        );
      case 'backlinksHeader':
        return (
          <View style={styles.backlinksHeader}>
            <SectionHeader title={`Linked from · ${item.count}`} />
          </View>
        );
      case 'backlink':
        return (
          <CardRow position={item.position}>
            <BacklinkRow linkingNote={item.linkingNote} targetTitle={note.title} />
          </CardRow>
        );
    }
  }

  return (
    <ListBody
      items={items}
      getKey={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      itemGap={0}
      header={<NoteHeading note={note} />}
    />
  );
}

const styles = StyleSheet.create({
  block: { paddingTop: spacing.md },
  backlinksHeader: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
