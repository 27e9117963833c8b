import { useTranslation } from 'react-i18next';

import { joinDetails, useLanguage } from '@/shared/i18n';
import { formatDate, type CalendarDate } from '@/shared/lib/dates';
import { useLedger } from '@/shared/outbox';
import { useServices } from '@/shared/services';
import { useBusiness, useFormatAmount } from '@/shared/session';
import { IconButton } from '@/shared/ui';

import type { DaySummary, Figures } from '../model/figures';
import { LINE_NAMES } from '../model/lines';

interface ShareDayButtonProps {
  date: CalendarDate;
  summary: DaySummary;
}

/** Shares the day's figures as plain text: the totals, and then each member's. */
export function ShareDayButton({ date, summary }: ShareDayButtonProps) {
  const { t } = useTranslation(['daybook', 'common', 'errors']);
  const language = useLanguage();
  const { sharing, toast } = useServices();
  const business = useBusiness();
  const { memberNamesById } = useLedger();
  const formatAmount = useFormatAmount();

  function formatBlock(title: string | undefined, figures: Figures): string {
    const usedLines = LINE_NAMES.filter((line) => figures[line].entryCount > 0);
    return [
      title,
      ...usedLines.map((line) => `${t(`lines.${line}`)}: ${formatAmount(figures[line].amount)}`),
    ].join('\n');
  }

  function shareDay() {
    const { figures, members } = summary;
    const blocks = [
      joinDetails([business.name, t('title'), formatDate(date, language)]),
      ...(members.length > 1 ? [formatBlock(t('allMembers'), figures)] : []),
      ...members.map((member) => formatBlock(memberNamesById.get(member.memberId), member.figures)),
    ];
    sharing
      .shareText(blocks.join('\n\n'))
      .catch(() => toast.show({ message: t('errors:unknown') }));
  }

  return (
    <IconButton
      icon="share-outline"
      accessibilityLabel={t('common:share')}
      isDisabled={summary.members.length === 0}
      onPress={shareDay}
    />
  );
}
