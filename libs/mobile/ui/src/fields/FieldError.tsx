import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';

/** Renders nothing without a `message`. */
export function FieldError({ message }: { message?: string | null }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View accessible role="alert" style={styles.row}>
      <View style={styles.icon}>
        <Icon icon={CircleAlert} color="danger" size={16} />
      </View>
      <Text variant="small" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  icon: { paddingTop: 2 },
  message: { flexShrink: 1 },
});
