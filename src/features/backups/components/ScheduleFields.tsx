import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useIsSubscriptionExpired, useWriteGuard } from '@/shared/session';
import { Card, FormField, FormTextField, SegmentedControl, Text } from '@/shared/ui';

import { FREQUENCIES, type BackupSchedule, type ScheduleValues } from '../model/scheduleSchema';

interface ScheduleFieldsProps {
  control: Control<ScheduleValues, unknown, BackupSchedule>;
  onSubmit: () => void;
}

export function ScheduleFields({ control, onSubmit }: ScheduleFieldsProps) {
  const { t } = useTranslation('backups');
  const guardWrite = useWriteGuard();
  const isExpired = useIsSubscriptionExpired();
  const frequency = useWatch({ control, name: 'backupFrequency' });

  return (
    <Card>
      <FormField
        control={control}
        name="backupFrequency"
        render={({ value, onChange }) => (
          <SegmentedControl
            accessibilityLabel={t('schedule.frequency')}
            options={FREQUENCIES.map((option) => ({
              value: option,
              label: t(`frequencies.${option}`),
            }))}
            value={value}
            onChange={(option) =>
              option === 'off' ? onChange(option) : guardWrite(() => onChange(option))
            }
          />
        )}
      />
      <Text variant="secondary" color="textSecondary">
        {t(`frequencyHints.${frequency}`)}
      </Text>
      {frequency !== 'off' && (
        <FormTextField
          control={control}
          name="backupEmail"
          label={t('schedule.email')}
          icon="mail-outline"
          isLeftToRight
          readOnly={isExpired}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="done"
          onSubmitEditing={onSubmit}
        />
      )}
    </Card>
  );
}
