import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ignoreError } from '@/shared/async';
import { updatePreferences, usePreferences } from '@/shared/preferences';
import { spacing } from '@/shared/theme';
import { Icon, Row, Text } from '@/shared/ui';

export function dismissSwipeHint(): void {
  if (usePreferences.getState().hasSeenSwipeHint) return;
  // If the preference cannot be stored, the hint merely returns at the next start.
  updatePreferences({ hasSeenSwipeHint: true }).catch(ignoreError);
}

/** Explains the swipe gesture, in one line, until the user swipes a row. */
export const SwipeHint = memo(function SwipeHint() {
  const { t } = useTranslation('ledger');
  const hasSeenSwipeHint = usePreferences((preferences) => preferences.hasSeenSwipeHint);
  if (hasSeenSwipeHint) return null;

  return (
    <Row gap="xxs" justify="center" style={styles.hint}>
      <Icon name="swap-horizontal" size={14} color="textSecondary" />
      <Text variant="tag" weight="regular" color="textSecondary" style={styles.text}>
        {t('swipeHint')}
      </Text>
    </Row>
  );
});

const styles = StyleSheet.create({
  hint: { marginVertical: -spacing.xxs },
  text: { flexShrink: 1 },
});
