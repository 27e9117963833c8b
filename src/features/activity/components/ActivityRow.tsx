import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { canUndoEntry, useOpenEntry, type EntryWithCheque } from '@/features/entries';
import { useFormatAmount, useMember } from '@/shared/session';
import { spacing } from '@/shared/theme';
import { IconBadge, ListRow, TextLink } from '@/shared/ui';

import { ActivitySummary } from './ActivitySummary';
import type { Activity } from '../model/activity';

interface ActivityRowProps {
  activity: Activity;
  onUndo: (entry: EntryWithCheque) => void;
}

export function ActivityRow({ activity, onUndo }: ActivityRowProps) {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  const openEntry = useOpenEntry();
  const member = useMember();
  const formatAmount = useFormatAmount();
  const { entry, customerId, label } = activity;
  const title = activity.targetName ?? label;

  function openTarget() {
    if (entry) openEntry(entry);
    else if (customerId) navigation.navigate('CustomerDetail', { customerId });
  }

  // Undo is beside the pressable row and not inside it, where a screen reader could not reach it.
  return (
    <View style={styles.row}>
      <View style={styles.content}>
        <ListRow
          title={title}
          titleLineCount={2}
          subtitle={<ActivitySummary activity={activity} />}
          leading={<IconBadge icon={activity.icon} tone={activity.tone} />}
          onPress={customerId ? openTarget : undefined}
        />
      </View>
      {entry && activity.isEntryCreation && canUndoEntry(entry, member, new Date()) && (
        <View style={styles.undo}>
          <TextLink
            color="textSecondary"
            label={t('undo')}
            accessibilityLabel={`${t('undo')}: ${[label, formatAmount(entry.amount), title].join(', ')}`}
            onPress={() => onUndo(entry)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1 },
  undo: { marginEnd: spacing.md },
});
