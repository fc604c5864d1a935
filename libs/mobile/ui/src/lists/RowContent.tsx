import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import type { ColorName } from '../theme/colors';

export interface RowContentProps {
  /** A string is drawn as body text of at most two lines. */
  title: ReactNode;
  titleColor?: ColorName;
  /** Strikes a string `title` through. */
  isCompleted?: boolean;
  /** A string is drawn as a muted caption. */
  subtitle?: ReactNode;
  /** Decoration before the text. It must not be interactive. */
  leading?: ReactNode;
  /** Decoration after the text. It must not be interactive. */
  trailing?: ReactNode;
  value?: string;
  hasChevron?: boolean;
}

export function RowContent({
  title,
  titleColor,
  isCompleted,
  subtitle,
  leading,
  trailing,
  value,
  hasChevron,
}: RowContentProps): ReactNode {
  return (
    <>
      {leading}
      <View style={value ? styles.textBesideValue : styles.text}>
        {typeof title === 'string' ? (
          <Text
            color={isCompleted ? 'textMuted' : titleColor}
            numberOfLines={2}
            style={isCompleted && styles.completed}
          >
            {title}
          </Text>
        ) : (
          title
        )}
        {typeof subtitle === 'string'
          ? subtitle !== '' && (
              <Text variant="caption" color="textMuted" numberOfLines={3}>
                {subtitle}
              </Text>
            )
          : subtitle}
      </View>
      {value ? (
        <Text color="textMuted" align="right" numberOfLines={2} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon icon={ChevronRight} color="textMuted" size={18} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  textBesideValue: { maxWidth: '55%' },
  value: { flex: 1 },
  completed: { textDecorationLine: 'line-through' },
  chevron: { marginLeft: -4 },
});
