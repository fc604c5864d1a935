import { usePlatformServices } from '@daykeep/core/platform';
import { Keypad, PinDots, Stack, Text, useAnnouncement, type KeypadKey } from '@daykeep/ui';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

interface PinPadProps {
  /** Drawn above the title. */
  emblem: ReactNode;
  title: string;
  instruction: string;
  /** Replaces `instruction`. */
  error?: string | null;
  /** Read aloud in place of `error`, for an error that changes every second. */
  announcement?: string;
  value: string;
  dotCount: number;
  onChange: (value: string) => void;
  extraKey?: KeypadKey;
  isDisabled?: boolean;
}

/** Fills a scrolling body with a heading, the PIN's dots and the keypad. */
export function PinPad({
  emblem,
  title,
  instruction,
  error,
  announcement,
  value,
  dotCount,
  onChange,
  extraKey,
  isDisabled,
}: PinPadProps): ReactNode {
  const { haptics } = usePlatformServices();
  useAnnouncement(announcement ?? error);

  function appendDigit(digit: string): void {
    haptics.trigger('selection');
    onChange(value + digit);
  }

  return (
    <Stack style={styles.fill}>
      <Stack gap="lg" align="center" justify="center" style={styles.fill}>
        {emblem}
        <Stack gap="sm">
          <Text role="heading" variant="titleLarge" align="center">
            {title}
          </Text>
          <Text variant="small" color={error ? 'danger' : 'textMuted'} align="center" isTabular>
            {error ?? instruction}
          </Text>
        </Stack>
        <PinDots value={value} length={dotCount} hasError={Boolean(error)} />
      </Stack>
      <Keypad
        onDigit={appendDigit}
        onDelete={() => onChange(value.slice(0, -1))}
        extraKey={extraKey}
        isDisabled={isDisabled}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
