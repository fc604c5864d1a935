import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../controls/Button';
import { Card } from '../lists/Card';
import type { Action } from '../primitives/Action';
import type { IconComponent } from '../primitives/Icon';
import { IconTile } from '../primitives/IconTile';
import { Inline, Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import type { ColorName } from '../theme/colors';
import { spacing } from '../theme/metrics';

interface EmptyStateProps {
  icon: IconComponent;
  color?: ColorName;
  title: string;
  message?: string;
  action?: Action;
}

/** Fills a screen or list that has nothing to show. `children` follow the action. */
export function EmptyState({
  icon,
  color = 'accent',
  title,
  message,
  action,
  children,
}: EmptyStateProps & { children?: ReactNode }): ReactNode {
  return (
    <Stack gap="lg" align="center" justify="center" style={styles.state}>
      <IconTile icon={icon} color={color} size={72} shape="circle" />
      <Stack gap="xs" style={styles.text}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        {message ? (
          <Text variant="small" color="textMuted" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      {(action || children) && (
        <Stack gap="xs" align="center">
          {action && <Button {...action} variant="secondary" size="small" />}
          {children}
        </Stack>
      )}
    </Stack>
  );
}

/** Stands in for the rows of one empty section. */
export function EmptyRow({
  icon,
  color = 'accent',
  title,
  message,
  action,
}: EmptyStateProps): ReactNode {
  return (
    <Card style={styles.card}>
      <Inline gap="md">
        <IconTile icon={icon} color={color} />
        <Stack gap="none" flex={1}>
          <Text variant="small" weight="semibold">
            {title}
          </Text>
          {message ? (
            <Text variant="caption" color="textMuted">
              {message}
            </Text>
          ) : null}
        </Stack>
        {action && <Button {...action} variant="text" size="small" style={styles.rowAction} />}
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, paddingVertical: spacing.xxl, paddingHorizontal: spacing.lg },
  text: { maxWidth: 300 },
  card: { paddingVertical: 11, paddingLeft: 14, paddingRight: 10 },
  rowAction: { maxWidth: '40%' },
});
