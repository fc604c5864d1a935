import { addTags, getTagKey, hasTag, MAX_TAG_LENGTH, toggleTag } from '@daykeep/domain/notes';
import { matchesSearchTerms, normalizeSearchText, splitSearchTerms } from '@daykeep/domain/text';
import { useNoteCatalog } from '@daykeep/state/notes';
import { Button, Chip, ChipGroup, Sheet, Stack, TextField } from '@daykeep/ui';
import Tag from 'lucide-react-native/icons/tag';
import { useState, type ReactNode } from 'react';
import { ChipScroller } from '../../common/ChipScroller';

const MAX_SUGGESTION_COUNT = 20;

interface TagEditorProps {
  tags: string[];
  onChange: (tags: string[]) => void;
}

export function TagEditor({ tags, onChange }: TagEditorProps): ReactNode {
  const [isSheetVisible, setSheetVisible] = useState(false);
  const [input, setInput] = useState('');
  const openSheet = (): void => setSheetVisible(true);

  function changeTags(nextTags: string[]): void {
    onChange(nextTags);
    setInput('');
  }

  function addTypedTags(): void {
    if (input.trim() !== '') changeTags(addTags(tags, input));
  }

  function closeSheet(): void {
    addTypedTags();
    setSheetVisible(false);
  }

  return (
    <>
      <ChipScroller label="Tags">
        <Chip label={tags.length > 0 ? 'Edit tags' : 'Add tags'} icon={Tag} onPress={openSheet} />
        {tags.map((tag) => (
          <Chip key={tag} label={`#${tag}`} onPress={openSheet} />
        ))}
      </ChipScroller>
      <Sheet
        title="Tags"
        isVisible={isSheetVisible}
        onClose={closeSheet}
        footer={<Button label="Save tags" onPress={closeSheet} />}
      >
        <Stack gap="lg">
          <TextField
            label="New tag"
            value={input}
            onChangeText={setInput}
            onSubmitEditing={addTypedTags}
            submitBehavior="submit"
            returnKeyType="done"
            autoCapitalize="none"
            maxLength={MAX_TAG_LENGTH}
          />
          <TagChoices tags={tags} input={input} onChange={changeTags} />
        </Stack>
      </Sheet>
    </>
  );
}

/** The note's own tags, then those of other notes that match `input`. */
function TagChoices({ tags, input, onChange }: TagEditorProps & { input: string }): ReactNode {
  const terms = splitSearchTerms(input);
  const suggestedTags = (useNoteCatalog()?.index.listTags() ?? [])
    .map(({ tag }) => tag)
    .filter(
      (tag) => !hasTag(tags, tag) && matchesSearchTerms(normalizeSearchText(`#${tag}`), terms),
    )
    .slice(0, MAX_SUGGESTION_COUNT);
  return (
    <ChipGroup label="Choose tags">
      {[...tags, ...suggestedTags].map((tag) => (
        <Chip
          key={getTagKey(tag)}
          label={`#${tag}`}
          role="checkbox"
          isSelected={hasTag(tags, tag)}
          onPress={() => onChange(toggleTag(tags, tag))}
        />
      ))}
    </ChipGroup>
  );
}
