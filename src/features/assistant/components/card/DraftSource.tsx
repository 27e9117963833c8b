import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RAW_KIND_ICONS, useFormatCreationTime, type Draft } from '@/features/drafts';
import { StoredAudio, StoredPhoto } from '@/features/media';
import { Icon, Row, Text } from '@/shared/ui';

/** What the owner sent, and when. */
export function DraftSource({ draft }: { draft: Draft }) {
  const { t } = useTranslation(['assistant', 'media']);
  const formatCreationTime = useFormatCreationTime();
  const { channel, rawKind, rawText, media } = draft;

  return (
    <>
      <Row align="flex-start">
        <Icon
          name={channel === 'whatsapp' ? 'logo-whatsapp' : RAW_KIND_ICONS[rawKind]}
          size={17}
          color="textSecondary"
        />
        <Text variant="secondary" color="textSecondary" style={styles.text}>
          {rawText ? t('card.quote', { text: rawText }) : t(`media:kinds.${rawKind}`)}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {formatCreationTime(draft)}
        </Text>
      </Row>
      {media?.kind === 'image' && <StoredPhoto mediaKey={media.mediaKey} />}
      {media?.durationSeconds ? (
        <StoredAudio mediaKey={media.mediaKey} durationSeconds={media.durationSeconds} />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
