import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Customer } from '@/shared/outbox';
import { createStyles } from '@/shared/theme';
import { ErrorBanner, Section, SegmentedControl, Skeleton, Text } from '@/shared/ui';

import { MessageText } from './MessageText';
import { useReminderPreview, type ReminderTone } from '../api/messages';
import { REMINDER_TONES } from '../model/tones';

const SKELETON_LINE_WIDTHS = ['55%', '100%', '85%', '40%', '95%', '70%'] as const;

interface ReminderPreviewProps {
  customer: Customer;
  tone: ReminderTone;
  onToneChange: (tone: ReminderTone) => void;
}

export function ReminderPreview({ customer, tone, onToneChange }: ReminderPreviewProps) {
  const { t } = useTranslation(['reminders', 'common']);
  const styles = useStyles();
  const { data: message, error, refetch } = useReminderPreview(customer, tone);

  const content = message ? (
    <MessageText text={message.text} language={customer.language} />
  ) : (
    SKELETON_LINE_WIDTHS.map((width) => <Skeleton key={width} width={width} height={14} />)
  );

  return (
    <>
      <Section title={t('tone')}>
        <SegmentedControl
          accessibilityLabel={t('tone')}
          options={REMINDER_TONES.map((value) => ({ value, label: t(`common:tones.${value}`) }))}
          value={tone}
          onChange={onToneChange}
        />
      </Section>
      <Section
        title={t('message')}
        trailing={
          <Text variant="label" color="textSecondary">
            {t(`common:languages.${customer.language}`)}
          </Text>
        }
      >
        {error ? (
          <ErrorBanner error={error} onRetry={() => refetch()} />
        ) : (
          <View style={styles.chat}>
            <View style={styles.bubble}>{content}</View>
          </View>
        )}
      </Section>
    </>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  chat: {
    padding: spacing.md,
    paddingStart: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: colors.chatBackground,
    boxShadow: shadows.card,
  },
  bubble: {
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.button,
    borderEndEndRadius: radii.tag,
    backgroundColor: colors.chatBubble,
  },
}));
