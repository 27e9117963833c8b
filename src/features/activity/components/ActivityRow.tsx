import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { canUndoEntry, type Entry } from '@/features/entries';
import { useFormatAmount, useMember } from '@/shared/session';
import { IconBadge, ListRow } from '@/shared/ui';

import { ActivitySummary } from './ActivitySummary';
import { UndoButton } from './UndoButton';
import { ACTION_APPEARANCES } from '../model/actionAppearances';
import type { Activity } from '../model/types';

interface ActivityRowProps {
  activity: Activity;
  onUndo: (entry: Entry) => void;
}

export function ActivityRow({ activity, onUndo }: ActivityRowProps) {
  const { t } = useTranslation('activity');
  const navigation = useNavigation();
  const member = useMember();
  const formatAmount = useFormatAmount();
  const { entry, cheque, customerId } = activity;
  const actionLabel = t(`actions.${activity.action}`);
  const title = activity.targetName ?? actionLabel;

  function openTarget() {
    if (cheque) {
      navigation.navigate('ChequeDetail', { chequeId: cheque.id });
    } else if (entry) {
      navigation.navigate('EntryDetail', { customerId: entry.customerId, entryId: entry.id });
    } else if (customerId) {
      navigation.navigate('CustomerDetail', { customerId });
    }
  }

  // Undo is beside the pressable row and not inside it, where a screen reader could not reach it.
  return (
    <View style={styles.row}>
      <View style={styles.content}>
        <ListRow
          title={title}
          titleLineCount={2}
          subtitle={<ActivitySummary activity={activity} />}
          leading={<IconBadge {...ACTION_APPEARANCES[activity.action]} />}
          onPress={customerId ? openTarget : undefined}
        />
      </View>
      {entry && canUndoEntry(entry, member, new Date()) && (
        <UndoButton
          description={[actionLabel, formatAmount(entry.amount), title].join(', ')}
          onPress={() => onUndo(entry)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1 },
});
