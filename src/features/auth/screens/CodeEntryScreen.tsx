import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { hasErrorCode, useErrorMessage } from '@/shared/api';
import type { StackScreenProps } from '@/shared/navigation';
import { useTheme } from '@/shared/theme';
import { ErrorBanner, ScreenHeader, ScrollScreen, Text } from '@/shared/ui';

import { useCodeSignIn } from '../api/signInMutations';
import { CodeInput, type CodeInputHandle } from '../components/CodeInput';
import { ResendCode } from '../components/ResendCode';
import { StepHeading } from '../components/StepHeading';
import { CHANNEL_ICONS } from '../model/channelIcons';
import { CODE_LENGTH } from '../model/code';
import { formatContact, getContactChannel } from '../model/contact';

export function CodeEntryScreen({ navigation, route }: StackScreenProps<'CodeEntry'>) {
  const { contact } = route.params;
  const channel = getContactChannel(contact);
  const { t } = useTranslation('auth');
  const { colors } = useTheme();
  const getErrorMessage = useErrorMessage();
  const codeInput = useRef<CodeInputHandle>(null);
  const signIn = useCodeSignIn(contact);
  const isCodeInvalid = hasErrorCode(signIn.error, 'code_invalid');

  function submitCode(code: string) {
    signIn.mutate(code, {
      onError(error) {
        if (hasErrorCode(error, 'code_invalid')) codeInput.current?.clear();
      },
    });
  }

  function handleCodeChange(code: string) {
    // Clearing the cells after a wrong code reports an empty one, which must keep the error.
    if (signIn.isPending || code === '') return;
    if (code.length === CODE_LENGTH) {
      submitCode(code);
    } else {
      signIn.reset();
    }
  }

  function handleCodeResent() {
    signIn.reset();
    codeInput.current?.clear();
  }

  return (
    <ScrollScreen header={<ScreenHeader onBack={navigation.goBack} />}>
      <StepHeading
        icon={CHANNEL_ICONS[channel]}
        title={t('code.title')}
        message={t(`${channel}.codeSent`, { contact: formatContact(contact) })}
      />
      <CodeInput
        ref={codeInput}
        error={isCodeInvalid ? getErrorMessage(signIn.error) : undefined}
        onChange={handleCodeChange}
      />
      {signIn.isPending && (
        <ActivityIndicator accessibilityLabel={t('code.checking')} color={colors.brand} />
      )}
      {signIn.isError && !isCodeInvalid && (
        <ErrorBanner error={signIn.error} onRetry={() => submitCode(signIn.variables)} />
      )}
      <ResendCode contact={contact} onSent={handleCodeResent} />
      <Text variant="secondary" color="textSecondary" align="center">
        {t(isCodeInvalid ? 'code.invalidHint' : `${channel}.deliveryHint`)}
      </Text>
    </ScrollScreen>
  );
}
