import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PhotoPreview } from '@/features/media';
import { useLedger } from '@/shared/outbox';
import { spacing } from '@/shared/theme';
import { Card, Row, SectionHeader, Text, TextLink } from '@/shared/ui';

import { PendingPhotoStatus } from './PendingPhotoStatus';
import { usePendingPhotos } from '../api/pendingPhotoQueries';
import { useUnsentIds } from '../hooks/useUnsentIds';
import type { PendingPhoto } from '../model/pendingPhoto';

/** Every pending photo of this device, including one whose record was refused and dismissed. */
export function PendingPhotoList() {
  const { t } = useTranslation(['attachments', 'common']);
  const navigation = useNavigation();
  const { customersById } = useLedger();
  const unsentIds = useUnsentIds();
  const photos = usePendingPhotos();
  if (photos.length === 0) return null;

  function openEntry({ customerId, entryId }: PendingPhoto) {
    navigation.navigate('EntryDetail', { customerId, entryId });
  }

  return (
    <>
      <SectionHeader title={t('pendingTitle')} />
      {photos.map((photo) => (
        <Card key={photo.clientId} style={styles.card}>
          <Row>
            <Text variant="row" style={styles.name}>
              {customersById.get(photo.customerId)?.name ?? t('common:customer')}
            </Text>
            {!unsentIds.has(photo.entryId) && (
              <TextLink label={t('openEntry')} onPress={() => openEntry(photo)} />
            )}
          </Row>
          <PhotoPreview uri={photo.file.uri} />
          <PendingPhotoStatus photo={photo} />
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm },
  name: { flex: 1 },
});
