import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { Draft } from '@/features/drafts';
import { useTheme } from '@/shared/theme';
import { Row, Text } from '@/shared/ui';

import { RejectButton } from './RejectButton';
import type { CardActions } from '../../hooks/useCardActions';

export function ProcessingContent({ draft, actions }: { draft: Draft; actions: CardActions }) {
  const { t } = useTranslation(['assistant', 'common']);
  const { colors } = useTheme();

  return (
    <Row gap="sm">
      <ActivityIndicator aria-hidden color={colors.brand} />
      <Text role="status" variant="row" style={styles.label}>
        {t(draft.rawKind === 'voice' ? 'card.listening' : 'card.reading')}
      </Text>
      <RejectButton label={t('common:cancel')} actions={actions} />
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
});
