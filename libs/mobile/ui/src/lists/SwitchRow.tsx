import type { ReactNode } from 'react';
import { StyleSheet, Switch } from 'react-native';
import { lightColors } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: ReactNode;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({ value, onChange, isDisabled, ...rowProps }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailingControl={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          trackColor={{ false: colors.controlBorder, true: colors.accent }}
          thumbColor={lightColors.surface}
          style={styles.switch}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ switch: { marginRight: 10 } });
