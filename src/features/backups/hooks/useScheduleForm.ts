import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useEnsureCode } from '@/features/auth';
import { hasErrorCode } from '@/shared/api';
import { useServices } from '@/shared/services';
import { useBusiness } from '@/shared/session';

import { useSaveBackupSchedule } from '../api/backupSchedule';
import { scheduleSchema, type BackupSchedule } from '../model/scheduleSchema';

/** A save that waits for the code that was sent to `contact`. */
interface Confirmation {
  contact: string;
  onSubmit: (code: string) => Promise<void>;
}

export function useScheduleForm() {
  const { t } = useTranslation('backups');
  const { toast } = useServices();
  const { backupFrequency, backupEmail } = useBusiness();
  const saveSchedule = useSaveBackupSchedule();
  const ensureCode = useEnsureCode('backup_email');
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);
  const form = useForm({
    resolver: zodResolver(scheduleSchema),
    defaultValues: { backupFrequency, backupEmail: backupEmail ?? '' },
  });

  async function saveForm(schedule: BackupSchedule, backupEmailCode?: string) {
    const submittedValues = form.getValues();
    await saveSchedule({ ...schedule, backupEmailCode });
    setConfirmation(null);
    form.reset(submittedValues);
    toast.show({ message: t('schedule.saved') });
  }

  const submission = useMutation({
    async mutationFn(schedule: BackupSchedule) {
      Keyboard.dismiss();
      try {
        await saveForm(schedule);
      } catch (error) {
        if (!hasErrorCode(error, 'code_required') || !schedule.backupEmail) throw error;
        await ensureCode.mutateAsync(schedule.backupEmail);
        setConfirmation({
          contact: schedule.backupEmail,
          onSubmit: (code) => saveForm(schedule, code),
        });
      }
    },
  });

  return {
    form,
    submission,
    submitForm: form.handleSubmit((schedule) => submission.mutate(schedule)),
    confirmation,
    cancelConfirmation: () => setConfirmation(null),
  };
}
