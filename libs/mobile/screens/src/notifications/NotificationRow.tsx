import type { Notification } from '@daykeep/domain/notifications';
import { useFormatter, useNow, useRecord, useRecordRepository } from '@daykeep/state/app';
import { setNotificationRead } from '@daykeep/state/notifications';
import {
  createStyles,
  IconButton,
  IconTile,
  ListRow,
  SwipeRow,
  Text,
  useSnackbar,
} from '@daykeep/ui';
import Mail from 'lucide-react-native/icons/mail';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAttemptWrite } from '../common/useAttemptWrite';
import { useAppNavigation } from '../navigation/hooks';
import {
  getSourceAppearance,
  getSourceRecordType,
  openNotificationSource,
} from './notificationSources';

const MISSING_SOURCE_MESSAGE = 'This item no longer exists';

export const NotificationRow = memo(function NotificationRow({
  notification,
}: {
  notification: Notification;
}): ReactNode {
  const { id, title, body, read, firedAt, sourceType, sourceId } = notification;
  const styles = useStyles();
  const navigation = useAppNavigation();
  const records = useRecordRepository();
  const attemptWrite = useAttemptWrite();
  const showSnackbar = useSnackbar();
  const timeAgo = useFormatter().formatTimeAgo(Date.parse(firedAt), useNow());
  const recordType = getSourceRecordType(sourceType);
  const sourceRecord = useRecord(recordType ?? 'notification', sourceId);
  const isSourceMissing = recordType !== null && sourceId !== null && !sourceRecord;
  const message = isSourceMissing ? MISSING_SOURCE_MESSAGE : body;
  const { icon, color } = getSourceAppearance(sourceType);
  const toggleAction = {
    label: read ? 'Mark as unread' : 'Mark as read',
    icon: read ? Mail : MailOpen,
    onPress: () => attemptWrite(() => setNotificationRead(records, id, !read)),
  };

  function openSource(): void {
    attemptWrite(() => setNotificationRead(records, id, true));
    if (isSourceMissing) showSnackbar({ message: `“${title}” no longer exists` });
    else openNotificationSource(navigation, notification);
  }

  return (
    <SwipeRow
      itemKey={id}
      leadingAction={{ ...toggleAction, label: read ? 'Unread' : 'Read', color: 'accent' }}
    >
      <ListRow
        aria-label={[!read && 'Unread', title, message, timeAgo].filter(Boolean).join(', ')}
        leading={
          <View>
            <IconTile icon={icon} color={isSourceMissing ? 'slate' : color} />
            {!read && <View testID="unread-dot" style={styles.unreadDot} />}
          </View>
        }
        title={
          <Text weight={read ? 'regular' : 'semibold'} numberOfLines={2}>
            {title}
          </Text>
        }
        subtitle={
          <>
            <Text variant="small" color={read ? 'textMuted' : 'text'} numberOfLines={4}>
              {message}
            </Text>
            <Text variant="caption" color="textMuted">
              {timeAgo.charAt(0).toUpperCase() + timeAgo.slice(1)}
            </Text>
          </>
        }
        trailingControl={
          <IconButton
            {...toggleAction}
            label={`${toggleAction.label}: ${title}`}
            color="textMuted"
          />
        }
        onPress={openSource}
      />
    </SwipeRow>
  );
});

const useStyles = createStyles(({ colors, radii }) => ({
  unreadDot: {
    position: 'absolute',
    top: -4,
    right: -4,
    width: 14,
    height: 14,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
  },
}));
