import type { WallClock } from '@daykeep/domain/timeZones';
import { useFormatter, useToday } from '@daykeep/state/app';
import { createStyles, Inline, Text, Touchable } from '@daykeep/ui';
import { useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { DateTimePrompt } from '../../common/DateTimePrompt';

interface WallClockRowProps {
  title: string;
  /** Names the buttons "<name> date" and "<name> time". */
  name: string;
  value: WallClock;
  hasTime: boolean;
  isInvalid?: boolean;
  onChange: (value: WallClock) => void;
}

/** A date and a time on one row, each opening its own picker. */
export function WallClockRow({
  title,
  name,
  value,
  hasTime,
  isInvalid,
  onChange,
}: WallClockRowProps): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const { formatDate, formatTime } = useFormatter();
  const [promptMode, setPromptMode] = useState<keyof WallClock | null>(null);
  const isThisYear = value.date.slice(0, 4) === today.slice(0, 4);

  function openPrompt(mode: keyof WallClock): void {
    Keyboard.dismiss();
    setPromptMode(mode);
  }

  function renderButton(mode: keyof WallClock, text: string): ReactNode {
    return (
      <Touchable
        aria-label={`${name} ${mode}, ${text}`}
        onPress={() => openPrompt(mode)}
        style={styles.target}
      >
        <View style={[styles.button, isInvalid && styles.invalid]}>
          <Text variant="small" weight="medium" color={isInvalid ? 'danger' : 'text'} isTabular>
            {text}
          </Text>
        </View>
      </Touchable>
    );
  }

  return (
    <>
      <Inline justify="space-between" isWrapping style={styles.row}>
        <Text>{title}</Text>
        <Inline isWrapping style={styles.buttons}>
          {renderButton(
            'date',
            formatDate(value.date, isThisYear ? 'weekdayDayMonth' : 'dayMonthYear'),
          )}
          {hasTime && renderButton('time', formatTime(value.time))}
        </Inline>
      </Inline>
      {(['date', 'time'] as const).map((mode) => (
        <DateTimePrompt
          key={mode}
          title={`${name} ${mode}`}
          mode={mode}
          value={value[mode]}
          isVisible={promptMode === mode}
          onSelect={(text) => onChange({ ...value, [mode]: text })}
          onClose={() => setPromptMode(null)}
        />
      ))}
    </>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  row: {
    minHeight: sizes.row,
    alignContent: 'center',
    columnGap: spacing.xs,
    rowGap: 0,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
  },
  buttons: { flexShrink: 1, columnGap: 6, rowGap: 0 },
  target: { justifyContent: 'center', paddingVertical: spacing.xs },
  button: {
    minHeight: sizes.chip,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.chip,
    borderWidth: 1,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  invalid: { borderColor: colors.danger, backgroundColor: colors.surface },
}));
