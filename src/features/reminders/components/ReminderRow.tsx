import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { createStyles, useTheme } from '@/shared/theme';
import { Avatar, Icon, ListRow, PressableScale, useRowLayout } from '@/shared/ui';

import { CHANNEL_ICONS, type Channel } from '../model/channels';

interface ReminderRowProps {
  customerName: string;
  subtitle: ReactNode;
  onPress: () => void;
  remindAction: {
    label: string;
    channel?: Channel;
    isDisabled?: boolean;
    isLoading?: boolean;
    onPress: () => void;
  };
}

/** A customer's row, with a button beside it that reminds them. */
export function ReminderRow({ customerName, subtitle, onPress, remindAction }: ReminderRowProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const hasAvatar = useRowLayout() === 'regular';
  const { label, channel = 'whatsapp', isDisabled, isLoading } = remindAction;

  return (
    <View style={styles.row}>
      <View style={styles.customer}>
        <ListRow
          leading={hasAvatar && <Avatar name={customerName} />}
          title={customerName}
          subtitle={subtitle}
          onPress={onPress}
        />
      </View>
      <PressableScale
        accessibilityLabel={label}
        isDisabled={isDisabled || isLoading}
        onPress={() => remindAction.onPress()}
        style={styles.button}
      >
        {isLoading ? (
          <ActivityIndicator aria-hidden color={colors.brand} />
        ) : (
          <Icon name={CHANNEL_ICONS[channel]} color="brand" />
        )}
      </PressableScale>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: spacing.md },
  customer: { flex: 1 },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    backgroundColor: colors.brandTint,
  },
}));
