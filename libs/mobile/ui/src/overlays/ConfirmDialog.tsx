import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '../controls/Button';
import { RowGroup } from '../lists/RowGroup';
import { Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { createStyles } from '../theme/createStyles';
import { ModalLayer } from './ModalLayer';

export interface ConfirmChoice<Value extends string = string> {
  value: Value;
  label: string;
  isDestructive?: boolean;
}

export interface ChoiceOptions<Value extends string = string> {
  title: string;
  message?: string;
  choices: readonly ConfirmChoice<Value>[];
  cancelLabel?: string;
}

interface ConfirmDialogProps extends ChoiceOptions {
  /** Called after the dialog has hidden, with null when it was cancelled. */
  onResult: (value: string | null) => void;
}

export function ConfirmDialog({
  title,
  message,
  choices,
  cancelLabel = 'Cancel',
  onResult,
}: ConfirmDialogProps): ReactNode {
  const styles = useStyles();
  const [result, setResult] = useState<{ value: string | null }>();

  function choose(value: string | null): void {
    setResult((current) => current ?? { value });
  }

  // Several choices form a plain list, so that none looks like the default.
  const choiceButtons = choices.map(({ value, label, isDestructive }) => (
    <Button
      key={value}
      label={label}
      {...(choices.length > 1
        ? { variant: 'text', color: isDestructive ? 'danger' : 'text' }
        : { variant: isDestructive ? 'danger' : 'primary' })}
      onPress={() => choose(value)}
    />
  ));

  return (
    <ModalLayer
      label={title}
      transition="fade"
      isVisible={!result}
      onClose={() => choose(null)}
      onHidden={() => onResult(result?.value ?? null)}
    >
      <View style={styles.container}>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          style={styles.dialog}
          contentContainerStyle={styles.content}
        >
          <Stack gap="sm">
            <Text role="heading" variant="title">
              {title}
            </Text>
            {message ? (
              <Text variant="small" color="textMuted">
                {message}
              </Text>
            ) : null}
          </Stack>
          <Stack gap="sm">
            {choices.length > 1 ? <RowGroup>{choiceButtons}</RowGroup> : choiceButtons}
            <Button label={cancelLabel} variant="secondary" onPress={() => choose(null)} />
          </Stack>
        </ScrollView>
      </View>
    </ModalLayer>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: 64,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 360,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { gap: 20, padding: 20 },
}));
