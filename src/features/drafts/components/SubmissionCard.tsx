import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import { UploadStatus } from '@/features/media';
import { radii, sizes } from '@/shared/theme';
import { Card, IconBadge, Row, Text } from '@/shared/ui';

import type { Submission } from '../hooks/useDraftSubmissions';
import { RAW_KIND_ICONS } from '../model/rawKindIcons';

export function SubmissionCard({ submission }: { submission: Submission }) {
  const { t } = useTranslation('media');
  const { content, copyUri } = submission;

  return (
    <Card>
      <Row gap="sm">
        {content.kind === 'image' ? (
          <Image
            aria-hidden
            source={{ uri: copyUri ?? content.file.uri }}
            style={styles.thumbnail}
          />
        ) : (
          <IconBadge icon={RAW_KIND_ICONS[content.kind]} tone="neutral" />
        )}
        <Text selectable style={styles.label}>
          {content.kind === 'text' ? content.text : t(`kinds.${content.kind}`)}
        </Text>
      </Row>
      <UploadStatus upload={submission} />
    </Card>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: sizes.avatar, height: sizes.avatar, borderRadius: radii.input },
  label: { flex: 1 },
});
