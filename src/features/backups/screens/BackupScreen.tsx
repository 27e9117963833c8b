import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { StackScreenProps } from '@/shared/navigation';
import { useServices } from '@/shared/services';
import { useBusiness } from '@/shared/session';
import {
  Button,
  ErrorBanner,
  ScreenHeader,
  ScrollScreen,
  Section,
  useDiscardGuard,
} from '@/shared/ui';

import { useSaveBackupSchedule } from '../api/backupSchedule';
import { BackupStatusCard } from '../components/BackupStatusCard';
import { ExportCard } from '../components/ExportCard';
import { ScheduleFields } from '../components/ScheduleFields';
import { scheduleSchema } from '../model/scheduleSchema';

export function BackupScreen({ navigation }: StackScreenProps<'Backup'>) {
  const { t } = useTranslation(['backups', 'common']);
  const { toast } = useServices();
  const { backupFrequency, backupEmail } = useBusiness();
  const { mutate: saveSchedule, isPending, error } = useSaveBackupSchedule();
  const { control, formState, getValues, handleSubmit, reset } = useForm({
    resolver: zodResolver(scheduleSchema),
    defaultValues: { backupFrequency, backupEmail: backupEmail ?? '' },
  });
  useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit((schedule) => {
    const submittedValues = getValues();
    Keyboard.dismiss();
    saveSchedule(schedule, {
      onSuccess() {
        reset(submittedValues);
        toast.show({ message: t('schedule.saved') });
      },
    });
  });

  const footer = (
    <>
      {error && <ErrorBanner error={error} />}
      <Button label={t('common:save')} isLoading={isPending} onPress={submitForm} />
    </>
  );

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('title')} onBack={navigation.goBack} />}
      footer={formState.isDirty && footer}
    >
      <BackupStatusCard />
      <Section title={t('schedule.title')}>
        <ScheduleFields control={control} onSubmit={submitForm} />
      </Section>
      <Section title={t('export.title')}>
        <ExportCard />
      </Section>
    </ScrollScreen>
  );
}
