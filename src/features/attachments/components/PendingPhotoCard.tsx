import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCustomer } from '@/shared/outbox';
import { Card, Row, Text, TextLink } from '@/shared/ui';
import type { AttachmentContent, Upload } from '@/shared/uploads';

import { PendingPhoto } from './PendingPhoto';
import { useIsUnsent } from '../hooks/useIsUnsent';

/** An unsent photo with its customer's name, for a list outside the record's detail. */
export function PendingPhotoCard({ photo }: { photo: Upload<AttachmentContent> }) {
  const { customerId, entryId } = photo.content;
  const { t } = useTranslation(['attachments', 'common']);
  const navigation = useNavigation();
  const customer = useCustomer(customerId);
  const isUnsent = useIsUnsent(entryId);

  return (
    <Card>
      <Row isWrapping>
        <Text variant="row" style={styles.name}>
          {customer?.name ?? t('common:customer')}
        </Text>
        {!isUnsent && (
          <TextLink
            label={t('openEntry')}
            onPress={() => navigation.navigate('EntryDetail', { entryId })}
          />
        )}
      </Row>
      <PendingPhoto photo={photo} />
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1, minWidth: '45%' },
});
