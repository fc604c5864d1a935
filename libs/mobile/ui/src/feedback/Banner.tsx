import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../controls/Button';
import type { Action } from '../primitives/Action';
import { Icon, type IconComponent } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { applyOpacity } from '../theme/colors';
import { radii, spacing } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { useAnnouncement } from './useAnnouncement';

const tones = {
  info: { color: 'accent', tint: 'accent', icon: Info },
  warning: { color: 'warning', tint: 'amber', icon: TriangleAlert },
  error: { color: 'danger', tint: 'danger', icon: CircleAlert },
} as const;

interface BannerProps {
  tone?: keyof typeof tones;
  title?: string;
  message: string;
  icon?: IconComponent;
  action?: Action;
}

export function Banner({ tone = 'info', title, message, icon, action }: BannerProps): ReactNode {
  const { colors } = useTheme();
  const { color, tint, icon: defaultIcon } = tones[tone];
  const isError = tone === 'error';
  useAnnouncement(isError ? message : null);
  return (
    <View
      style={[
        styles.banner,
        {
          backgroundColor: applyOpacity(colors[tint], 0.09),
          borderColor: applyOpacity(colors[tint], 0.25),
        },
      ]}
    >
      <Icon icon={icon ?? defaultIcon} color={color} size={20} />
      <View style={styles.content}>
        <View accessible role={isError ? 'alert' : 'status'}>
          {title ? (
            <Text variant="small" weight="semibold">
              {title}
            </Text>
          ) : null}
          <Text variant="small">{message}</Text>
        </View>
        {action && (
          <Button
            {...action}
            variant="text"
            size="small"
            color={tone === 'info' ? 'accent' : 'text'}
            style={styles.action}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: 10,
    padding: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  content: { flex: 1 },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'flex-start',
    paddingHorizontal: 0,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
});
