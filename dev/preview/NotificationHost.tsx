import { useEffect } from 'react';

import { createStyles, sizes } from '@/shared/theme';
import { Card, ListRow, Logo } from '@/shared/ui';

import {
  dismissNotification,
  openNotification,
  showDueNotifications,
  useNotificationCenter,
} from './notifications';

const POLL_INTERVAL_MS = 500;
const DISPLAY_DURATION_MS = 8_000;

/** Draws the notification banner that a phone's system draws. */
export function NotificationHost() {
  const styles = useStyles();
  const notification = useNotificationCenter(({ visible }) => visible[0]);

  useEffect(() => {
    const interval = setInterval(showDueNotifications, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);

  useEffect(() => {
    if (!notification) return;
    const timer = setTimeout(() => dismissNotification(notification.chequeId), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notification]);

  if (!notification) return null;
  return (
    <Card isPadded={false} style={styles.banner}>
      <ListRow
        testID="notification"
        leading={<Logo size={sizes.iconBadge} />}
        title={notification.title}
        subtitle={notification.body}
        onPress={() => openNotification(notification.chequeId)}
      />
    </Card>
  );
}

const useStyles = createStyles(({ shadows, spacing }) => ({
  banner: {
    position: 'absolute',
    top: spacing.xs,
    start: spacing.xs,
    end: spacing.xs,
    boxShadow: shadows.floating,
  },
}));
