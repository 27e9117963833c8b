import { useTranslation } from 'react-i18next';

import { RAW_KIND_ICONS } from '@/features/drafts';
import type { EndedMembership } from '@/shared/session';
import { SettingsGroup, SettingsRow } from '@/shared/ui';

/** What an ended membership leaves unsent, other than writes. */
export function UnsentItemRows({ membership }: { membership: EndedMembership }) {
  const { unsentUploads, editCount } = membership;
  const { t } = useTranslation(['sync', 'media']);
  if (unsentUploads.length + editCount === 0) return null;

  return (
    <SettingsGroup title={t('uploads')}>
      {unsentUploads.map((content, index) => {
        const kind = content.kind === 'attachment' ? 'image' : content.kind;
        return (
          <SettingsRow
            key={index}
            icon={RAW_KIND_ICONS[kind]}
            tone="neutral"
            label={t(`media:kinds.${kind}`)}
            description={content.kind === 'text' ? content.text : undefined}
          />
        );
      })}
      {editCount > 0 && (
        <SettingsRow
          icon="create-outline"
          tone="neutral"
          label={t('removal.edits')}
          value={String(editCount)}
        />
      )}
    </SettingsGroup>
  );
}
