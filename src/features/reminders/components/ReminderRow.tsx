import { StyleSheet, View } from 'react-native';

import { spacing } from '@/shared/theme';
import { Avatar, IconButton, ListRow } from '@/shared/ui';

interface ReminderRowProps {
  customerName: string;
  subtitle: string;
  onPress: () => void;
  remindAction: { label: string; isDisabled?: boolean; onPress: () => void };
}

/** A customer's row, with a WhatsApp button beside it. */
export function ReminderRow({ customerName, subtitle, onPress, remindAction }: ReminderRowProps) {
  return (
    <View style={styles.row}>
      <View style={styles.customer}>
        <ListRow
          leading={<Avatar name={customerName} />}
          title={customerName}
          subtitle={subtitle}
          onPress={onPress}
        />
      </View>
      <IconButton
        icon="logo-whatsapp"
        variant="filled"
        accessibilityLabel={remindAction.label}
        isDisabled={remindAction.isDisabled}
        onPress={remindAction.onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: spacing.md },
  customer: { flex: 1 },
});
