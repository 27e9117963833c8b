import { memo } from 'react';

import { InsightsButton } from '@/features/insights';
import { ReminderBell } from '@/features/reminders';
import { useBusiness } from '@/shared/session';
import { ScreenHeader } from '@/shared/ui';

export const LedgerTitle = memo(function LedgerTitle() {
  const business = useBusiness();

  return (
    <ScreenHeader
      title={business.name}
      hasGutter={false}
      actions={
        <>
          <InsightsButton />
          <ReminderBell />
        </>
      }
    />
  );
});
