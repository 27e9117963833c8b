import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StoredPhoto } from '@/features/media';
import type { Schemas } from '@/shared/api';
import { useLanguage } from '@/shared/i18n';
import { formatDate, getCalendarDate } from '@/shared/lib/dates';
import { useBusiness } from '@/shared/session';
import { Button, Card, Row, Text } from '@/shared/ui';

interface AttachmentCardProps {
  attachment: Schemas['AttachmentRead'];
  onReplace: (() => void) | undefined;
}

export function AttachmentCard({ attachment, onReplace }: AttachmentCardProps) {
  const { t } = useTranslation('attachments');
  const language = useLanguage();
  const { timezone } = useBusiness();

  return (
    <Card>
      <StoredPhoto mediaKey={attachment.mediaKey} />
      <Row isWrapping>
        <View style={styles.byline}>
          <Text variant="label">{t('attachedBy', { name: attachment.authorName })}</Text>
          <Text variant="secondary" color="textSecondary">
            {formatDate(getCalendarDate(attachment.attachedAt, timezone), language)}
          </Text>
        </View>
        {onReplace && (
          <Button
            label={t('replaceShort')}
            accessibilityLabel={t('replace')}
            icon="camera-outline"
            variant="tinted"
            tone="neutral"
            size="small"
            onPress={onReplace}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  byline: { flex: 1, minWidth: '45%' },
});
