import { useContext, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useIsContentCovered } from '../overlays/ContentCoveredContext';
import { UserActivityContext } from '../primitives/userActivity';
import { useTheme } from '../theme/ThemeProvider';
import { fonts, maxFontScale, typography } from '../theme/typography';

export interface PlainInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed text input without a frame, for editors and composers that draw their own. */
export function PlainInput({
  style,
  onChange,
  autoFocus,
  ...inputProps
}: PlainInputProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const reportActivity = useContext(UserActivityContext);
  const isCovered = useIsContentCovered();
  return (
    <TextInput
      maxFontSizeMultiplier={maxFontScale}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      keyboardAppearance={colorScheme}
      textAlignVertical={inputProps.multiline ? 'top' : 'center'}
      {...inputProps}
      // An input that mounts behind the lock screen would raise the keyboard over its keypad.
      autoFocus={autoFocus && !isCovered}
      onChange={(event) => {
        reportActivity();
        onChange?.(event);
      }}
      style={[styles.input, { color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  // `lineHeight` is omitted because it misaligns single-line input on iOS.
  input: {
    minWidth: 0,
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
