import { getTagKey, hasTag, type TagCount } from '@daykeep/domain/notes';
import { formatCount } from '@daykeep/domain/text';
import { Chip, OptionSheet } from '@daykeep/ui';
import Tags from 'lucide-react-native/icons/tags';
import { memo, useState, type ReactNode } from 'react';
import { ChipScroller } from '../../common/ChipScroller';

const MAX_CHIP_COUNT = 10;

interface TagFilterProps {
  /** The most used come first. */
  tags: TagCount[];
  selectedTag: string | null;
  onSelect: (tag: string | null) => void;
}

export const TagFilter = memo(function TagFilter({
  tags,
  selectedTag,
  onSelect,
}: TagFilterProps): ReactNode {
  const [isSheetVisible, setSheetVisible] = useState(false);
  const chipTags = tags.slice(0, MAX_CHIP_COUNT).map(({ tag }) => tag);
  if (selectedTag !== null && !hasTag(chipTags, selectedTag)) chipTags.unshift(selectedTag);
  if (chipTags.length === 0) return null;

  return (
    <>
      <ChipScroller label="Filter by tag">
        <Chip label="All" isSelected={selectedTag === null} onPress={() => onSelect(null)} />
        {chipTags.map((tag) => (
          <Chip
            key={tag}
            label={`#${tag}`}
            isSelected={getTagKey(tag) === getTagKey(selectedTag ?? '')}
            onPress={() => onSelect(tag)}
          />
        ))}
        {tags.length > MAX_CHIP_COUNT && (
          <Chip label="More tags" icon={Tags} onPress={() => setSheetVisible(true)} />
        )}
      </ChipScroller>
      <OptionSheet
        title="Tags"
        searchLabel="Search tags"
        isVisible={isSheetVisible}
        onClose={() => setSheetVisible(false)}
        options={tags.map(({ tag, noteCount }) => ({
          value: tag,
          label: `#${tag}`,
          description: formatCount(noteCount, 'note'),
        }))}
        value={selectedTag ?? undefined}
        onSelect={onSelect}
      />
    </>
  );
});
