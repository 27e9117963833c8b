import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PendingPhotoCard } from '@/features/attachments';
import { SubmissionCard } from '@/features/drafts';
import { spacing } from '@/shared/theme';
import { SectionHeader } from '@/shared/ui';
import { isAttachment, isSubmission } from '@/shared/uploads';

import { useListedUploads } from '../hooks/useListedUploads';

export function UploadList() {
  const { t } = useTranslation('sync');
  const uploads = useListedUploads((listedUploads) => listedUploads);
  if (uploads.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('uploads')} />
      <View style={styles.cards}>
        {uploads.filter(isAttachment).map((photo) => (
          <PendingPhotoCard key={photo.clientId} photo={photo} />
        ))}
        {uploads.filter(isSubmission).map((submission) => (
          <SubmissionCard key={submission.clientId} submission={submission} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.sm },
});
