import {
  buildRepeatRule,
  createRepeatChoice,
  describeRepeatRule,
  getRepeatEnd,
  MONDAY_TO_FRIDAY,
  parseRepeatRule,
  setRepeatEnd,
  validateRepeatEnd,
  type RepeatChoice,
  type RepeatEnd,
} from '@daykeep/domain/recurrence';
import { Button, Chip, ChipGroup, Sheet, Text } from '@daykeep/ui';
import { useState, type ReactNode } from 'react';
import { RepeatEndFields } from './RepeatEndFields';
import { RepeatPatternFields } from './RepeatPatternFields';

const PRESETS = {
  never: 'Never',
  daily: 'Daily',
  weekdays: 'Weekdays',
  weekly: 'Weekly',
  monthly: 'Monthly',
  yearly: 'Yearly',
};
type Preset = keyof typeof PRESETS;

interface RepeatSheetProps {
  rule: string | null;
  startDate: string;
  isRequired?: boolean;
  isVisible: boolean;
  onChange: (rule: string | null) => void;
  onClose: () => void;
}

function getPreset({ frequency, interval, weekdays }: RepeatChoice): Preset {
  const isWeekdays =
    frequency === 'weekly' && interval === 1 && weekdays.join() === MONDAY_TO_FRIDAY.join();
  return isWeekdays ? 'weekdays' : frequency;
}

function buildPresetRule(preset: Preset, startDate: string): string | null {
  if (preset === 'never') return null;
  const choice =
    preset === 'weekdays'
      ? { ...createRepeatChoice('weekly', startDate), weekdays: MONDAY_TO_FRIDAY }
      : createRepeatChoice(preset, startDate);
  return buildRepeatRule(choice, startDate);
}

/** Edits a draft of `rule`, which is read once, on mount. */
export function RepeatSheet({
  rule,
  startDate,
  isRequired,
  onChange,
  ...sheetProps
}: RepeatSheetProps): ReactNode {
  const [draftRule, setDraftRule] = useState(rule);
  const [editedEnd, setEditedEnd] = useState<RepeatEnd | null>(null);
  const end = editedEnd ?? getRepeatEnd(rule ?? '');
  const endError = draftRule && validateRepeatEnd(end, startDate);
  const choice = draftRule ? parseRepeatRule(draftRule, startDate) : null;
  const selectedPreset = draftRule ? choice && getPreset(choice) : 'never';
  const presets = (Object.keys(PRESETS) as Preset[]).filter(
    (preset) => !isRequired || preset !== 'never',
  );

  function submitDraft(): void {
    if (endError) return;
    if (draftRule !== rule || editedEnd) onChange(draftRule && setRepeatEnd(draftRule, end));
    sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps} title="Repeat" footer={<Button label="Done" onPress={submitDraft} />}>
      <ChipGroup label="How often">
        {presets.map((preset) => (
          <Chip
            key={preset}
            label={PRESETS[preset]}
            isSelected={preset === selectedPreset}
            onPress={() =>
              preset !== selectedPreset && setDraftRule(buildPresetRule(preset, startDate))
            }
          />
        ))}
      </ChipGroup>
      {choice && (
        <RepeatPatternFields
          choice={choice}
          startDate={startDate}
          onChange={(editedChoice) => setDraftRule(buildRepeatRule(editedChoice, startDate))}
        />
      )}
      {draftRule && (
        <>
          <Text variant="small" color="textMuted" aria-live="polite">
            {choice
              ? `${describeRepeatRule(draftRule, startDate)}.`
              : 'This repeat was made in another calendar. It stays as it is unless you choose another above.'}
          </Text>
          <RepeatEndFields
            end={end}
            startDate={startDate}
            error={endError}
            onChange={setEditedEnd}
          />
        </>
      )}
    </Sheet>
  );
}
