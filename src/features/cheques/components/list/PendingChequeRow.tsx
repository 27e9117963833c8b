import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Cheque } from '@/shared/outbox';
import { sizes, spacing } from '@/shared/theme';
import { Checkbox, IconButton, useRowLayout } from '@/shared/ui';

import type { ChequeSelection } from '../../hooks/useChequeSelection';
import { ChequeRow } from '../ChequeRow';
import { SettleButtons } from '../SettleButtons';

interface PendingChequeRowProps {
  cheque: Cheque;
  isDue: boolean;
  isDuplicate: boolean;
  /** Undefined outside the selection mode. */
  isSelected: boolean | undefined;
  onSelect: ChequeSelection['setSelected'];
  onOpenMenu: (cheque: Cheque) => void;
}

export const PendingChequeRow = memo(function PendingChequeRow(props: PendingChequeRowProps) {
  const { cheque, isDue, isDuplicate, isSelected, onSelect, onOpenMenu } = props;
  const { t } = useTranslation('cheques');
  const navigation = useNavigation();
  const isIndented = useRowLayout() === 'regular';
  const isSelecting = isSelected !== undefined;
  const toggleSelected = () => onSelect([cheque], !isSelected);
  const openDetail = () => navigation.navigate('ChequeDetail', { chequeId: cheque.id });

  return (
    <>
      <View>
        <ChequeRow
          cheque={cheque}
          isDuplicate={isDuplicate}
          accessory={<View style={isSelecting ? styles.checkboxSpacer : styles.menuSpacer} />}
          onPress={isSelecting ? toggleSelected : openDetail}
        />
        {/* A sibling of the row, since a screen reader cannot reach a control inside a button. */}
        <View style={styles.control}>
          {isSelecting ? (
            <Checkbox
              value={isSelected}
              accessibilityLabel={t('numberedCheque', { number: cheque.number })}
              onChange={toggleSelected}
            />
          ) : (
            <IconButton
              icon="ellipsis-vertical"
              variant="plain"
              color="textSecondary"
              accessibilityLabel={t('actionLabel', {
                action: t('moreActions'),
                number: cheque.number,
              })}
              onPress={() => onOpenMenu(cheque)}
            />
          )}
        </View>
      </View>
      {isDue && !isSelecting && (
        <View style={isIndented ? styles.indentedButtons : styles.buttons}>
          <SettleButtons cheque={cheque} size="small" />
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  menuSpacer: { width: spacing.sm },
  checkboxSpacer: { width: spacing.md },
  control: { position: 'absolute', top: 0, bottom: 0, end: 0, justifyContent: 'center' },
  buttons: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
  indentedButtons: {
    paddingStart: spacing.md + sizes.avatar + spacing.sm,
    paddingEnd: spacing.md,
    paddingBottom: spacing.sm,
  },
});
