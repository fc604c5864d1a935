import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import type { ColorName } from '../theme/colors';

/** Above this, `value` goes below the title and `trailing` replaces the chevron. */
const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.5;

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
  // Read without a subscription, which every row of a long list would pay for.
  const isTextLarge = PixelRatio.getFontScale() > MAX_SIDE_BY_SIDE_FONT_SCALE;
  const isValueBeside = Boolean(value) && !isTextLarge;
  return (
    <>
      {leading}
      <View style={isValueBeside ? styles.textBesideValue : styles.text}>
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
        {value && isTextLarge ? <Text color="textMuted">{value}</Text> : null}
      </View>
      {isValueBeside ? (
        <Text color="textMuted" align="right" numberOfLines={2} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
      {hasChevron && !(isTextLarge && trailing) && (
        <Icon icon={ChevronRight} color="textMuted" size={18} style={styles.chevron} />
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
