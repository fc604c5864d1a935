import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../controls/IconButton';
import { Icon } from '../primitives/Icon';
import { createStyles } from '../theme/createStyles';
import { PlainInput, type PlainInputProps } from './PlainInput';

interface SearchFieldProps extends Omit<PlainInputProps, 'style'> {
  /** Accessible name and default placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <Icon icon={Search} color="textMuted" size={20} />
      <PlainInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        {...inputProps}
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={CircleX}
          label="Clear search"
          color="textMuted"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
  input: { flex: 1, minHeight: sizes.touchTarget },
}));
