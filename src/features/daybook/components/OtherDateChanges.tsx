import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/shared/i18n';
import { formatShortDate } from '@/shared/lib/dates';
import { useLedger } from '@/shared/outbox';
import { Button, SettingsGroup } from '@/shared/ui';

import { DaybookEntryRow } from './DaybookEntryRow';
import { useOtherDateChanges, type DayScope } from '../api/daybookQueries';

const ROW_COUNT_INCREMENT = 20;

export function OtherDateChanges({ scope }: { scope: DayScope }) {
  const { t } = useTranslation(['daybook', 'common']);
  const language = useLanguage();
  const { memberNamesById } = useLedger();
  const [maxRowCount, setMaxRowCount] = useState(ROW_COUNT_INCREMENT);
  const { data: changes = [] } = useOtherDateChanges(scope, maxRowCount + 1);

  if (changes.length === 0) return null;
  return (
    <SettingsGroup title={t('otherDates.title')} hint={t('otherDates.hint')}>
      {changes.slice(0, maxRowCount).map(({ entry, action, memberId }) => (
        <DaybookEntryRow
          key={entry.id}
          entry={entry}
          authorText={t(`otherDates.${action}`, {
            name: memberNamesById.get(memberId ?? '') ?? '',
          })}
          caption={formatShortDate(entry.occurredOn, language, scope.date)}
        />
      ))}
      {changes.length > maxRowCount && (
        <Button
          variant="plain"
          size="small"
          label={t('common:showMore')}
          onPress={() => setMaxRowCount(maxRowCount + ROW_COUNT_INCREMENT)}
        />
      )}
    </SettingsGroup>
  );
}
