import { useTranslation } from 'react-i18next';

import { CodeSheet } from '@/features/auth';
import type { StackScreenProps } from '@/shared/navigation';
import {
  Button,
  ErrorBanner,
  ScreenHeader,
  ScrollScreen,
  Section,
  useDiscardGuard,
} from '@/shared/ui';

import { BackupStatusCard } from '../components/BackupStatusCard';
import { ExportCard } from '../components/ExportCard';
import { ScheduleFields } from '../components/ScheduleFields';
import { useScheduleForm } from '../hooks/useScheduleForm';

export function BackupScreen({ navigation }: StackScreenProps<'Backup'>) {
  const { t } = useTranslation(['backups', 'common']);
  const { form, submission, submitForm, confirmation, cancelConfirmation } = useScheduleForm();
  const { control, formState } = form;
  const { isPending, error } = submission;
  useDiscardGuard(formState.isDirty);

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
      {confirmation && (
        <CodeSheet
          {...confirmation}
          title={t('schedule.confirmAddress')}
          purpose="backup_email"
          onClose={cancelConfirmation}
        />
      )}
    </ScrollScreen>
  );
}
