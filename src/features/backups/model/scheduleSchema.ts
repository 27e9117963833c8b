import { z } from 'zod';

import { i18n } from '@/shared/i18n';
import { parseEmail } from '@/shared/lib/email';

export const FREQUENCIES = ['off', 'daily', 'weekly', 'monthly'] as const;

export const scheduleSchema = z
  .object({ backupFrequency: z.enum(FREQUENCIES), backupEmail: z.string() })
  .transform(({ backupFrequency, backupEmail: text }, context) => {
    // Switching off keeps the saved address.
    if (backupFrequency === 'off') return { backupFrequency };

    const backupEmail = parseEmail(text);
    if (backupEmail === null) {
      const message = i18n.t('backups:schedule.invalidEmail');
      context.addIssue({ code: 'custom', path: ['backupEmail'], message });
      return z.NEVER;
    }
    return { backupFrequency, backupEmail };
  });

export type ScheduleValues = z.input<typeof scheduleSchema>;
export type BackupSchedule = z.output<typeof scheduleSchema>;
