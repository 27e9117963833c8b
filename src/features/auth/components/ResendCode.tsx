import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDuration } from '@/shared/lib/dates';
import { sizes } from '@/shared/theme';
import { Banner, Button, ErrorBanner, Text } from '@/shared/ui';

import { useSendCode, type CodePurpose } from '../api/codeRequests';
import { useCountdown } from '../hooks/useCountdown';

/** A new code invalidates the previous one, and the rate limit is five an hour per contact. */
const RESEND_DELAY_SECONDS = 30;

interface ResendCodeProps {
  contact: string;
  purpose: CodePurpose;
  /** Offers a new code at once, because the previous one no longer works. */
  isCodeUsed: boolean;
  onSent: () => void;
}

export function ResendCode({ contact, purpose, isCodeUsed, onSent }: ResendCodeProps) {
  const { t } = useTranslation('auth');
  const sendCode = useSendCode(purpose);
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);

  function resendCode() {
    sendCode.mutate(contact, {
      onSuccess() {
        restartCountdown();
        onSent();
      },
    });
  }

  if (remainingSeconds === 0 || isCodeUsed) {
    return (
      <>
        {sendCode.isError && <ErrorBanner error={sendCode.error} />}
        <Button
          variant="outlined"
          size="small"
          icon="refresh"
          label={t('code.resend')}
          isLoading={sendCode.isPending}
          onPress={resendCode}
        />
      </>
    );
  }
  return (
    <>
      {sendCode.isSuccess && <Banner tone="brand" message={t('code.resent')} />}
      <View style={styles.countdown}>
        <Text variant="control" color="textSecondary" align="center" style={styles.time}>
          {t('code.resendIn', { time: formatDuration(remainingSeconds) })}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  countdown: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  time: { fontVariant: ['tabular-nums'] },
});
