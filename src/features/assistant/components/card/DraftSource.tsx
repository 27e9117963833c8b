import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RAW_KIND_ICONS, type Draft } from '@/features/drafts';
import { StoredAudio, StoredPhoto } from '@/features/media';
import { useLanguage } from '@/shared/i18n';
import { formatShortDate, formatTime, getCalendarDate } from '@/shared/lib/dates';
import { useBusiness, useToday } from '@/shared/session';
import { Icon, Row, Text } from '@/shared/ui';

/** What the owner sent, and when. */
export function DraftSource({ draft }: { draft: Draft }) {
  const { t } = useTranslation(['assistant', 'media']);
  const language = useLanguage();
  const { timezone } = useBusiness();
  const today = useToday();
  const { channel, rawKind, rawText, media, createdAt } = draft;
  const sentOn = getCalendarDate(createdAt, timezone);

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
          {sentOn === today
            ? formatTime(createdAt, timezone)
            : formatShortDate(sentOn, language, today)}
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
