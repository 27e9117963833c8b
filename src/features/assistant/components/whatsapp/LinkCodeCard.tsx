import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { Schemas } from '@/shared/api';
import { scheduleTimeout } from '@/shared/async';
import { formatPhone } from '@/shared/lib/phone';
import { createStyles, useTheme } from '@/shared/theme';
import { Banner, Card, Row, Text } from '@/shared/ui';

interface LinkCodeCardProps {
  linkCode: Schemas['LinkCode'];
  assistantPhone: string;
  onExpire: () => void;
  onReplace: () => void;
}

/** The server cannot attribute a mistyped code to a user, so the app relies on a timeout. */
const WAIT_TIMEOUT_MS = 30_000;

export function LinkCodeCard({ linkCode, assistantPhone, onExpire, onReplace }: LinkCodeCardProps) {
  const { t } = useTranslation('assistant');
  const styles = useStyles();
  const { colors } = useTheme();
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => scheduleTimeout(() => setHasTimedOut(true), WAIT_TIMEOUT_MS), []);
  useEffect(() => scheduleTimeout(onExpire, linkCode.lifetimeSeconds * 1000), [linkCode, onExpire]);

  return (
    <Card>
      <Text align="center">{t('whatsapp.sendCode', { phone: formatPhone(assistantPhone) })}</Text>
      <Text selectable variant="title" align="center" style={styles.code}>
        {linkCode.code}
      </Text>
      <Text variant="secondary" color="textSecondary" align="center">
        {t('whatsapp.codeWarning')}
      </Text>
      {hasTimedOut ? (
        <Banner
          tone="warning"
          message={t('whatsapp.codeNotReceived')}
          action={{ label: t('whatsapp.newCode'), onPress: onReplace }}
        />
      ) : (
        <Row justify="center">
          <ActivityIndicator aria-hidden color={colors.brand} />
          <Text role="status" variant="control" color="brand" style={styles.status}>
            {t('whatsapp.waiting')}
          </Text>
        </Row>
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  code: { padding: spacing.sm, borderRadius: radii.input, backgroundColor: colors.inputFill },
  status: { flexShrink: 1 },
}));
