import { useTranslation } from 'react-i18next';

import { EntryAmount, formatEntryTitle } from '@/features/entries';
import { joinDetails, useLanguage } from '@/shared/i18n';
import { formatDate } from '@/shared/lib/dates';
import { useLedger } from '@/shared/outbox';
import { ListRow, Section, SettingsGroup } from '@/shared/ui';

import type { EntryDetail } from '../../api/entryDetailQueries';

export function EarlierVersions({ entry, earlierVersions }: EntryDetail) {
  const { t } = useTranslation('ledger');
  const language = useLanguage();
  const { customersById } = useLedger();

  if (earlierVersions.length === 0) return null;
  return (
    <Section title={t('entry.earlierValues')}>
      <SettingsGroup>
        {earlierVersions.map((version) => (
          <ListRow
            key={version.id}
            title={formatEntryTitle(version)}
            subtitle={joinDetails([
              formatDate(version.occurredOn, language),
              version.customerId !== entry.customerId &&
                customersById.get(version.customerId)?.name,
            ])}
            trailing={<EntryAmount entry={version} align="end" />}
          />
        ))}
      </SettingsGroup>
    </Section>
  );
}
