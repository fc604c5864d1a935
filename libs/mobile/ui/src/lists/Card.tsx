import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Touchable } from '../primitives/Touchable';
import { createStyles } from '../theme/createStyles';
import { ThemeProvider } from '../theme/ThemeProvider';

interface CardProps {
  /** `highlight` is dark in both schemes and gives its children the dark theme. */
  tone?: 'surface' | 'highlight';
  /** Makes the whole card a button, which must then contain no other control. */
  onPress?: () => void;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({
  tone = 'surface',
  onPress,
  'aria-label': label,
  style,
  children,
}: CardProps): ReactNode {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[tone], style];
  const content =
    tone === 'highlight' ? <ThemeProvider colorScheme="dark">{children}</ThemeProvider> : children;
  return onPress ? (
    <Touchable aria-label={label} onPress={() => onPress()} style={cardStyle}>
      {content}
    </Touchable>
  ) : (
    <View role={label ? 'group' : undefined} aria-label={label} style={cardStyle}>
      {content}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  card: { padding: spacing.lg, borderRadius: radii.card, borderWidth: 1 },
  surface: { backgroundColor: colors.surface, borderColor: colors.border },
  highlight: { backgroundColor: colors.highlightSurface, borderColor: colors.highlightSurface },
}));
