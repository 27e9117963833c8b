import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { hasErrorCode, useErrorMessage } from '@/shared/api';
import { useTheme } from '@/shared/theme';
import { ErrorBanner, Text } from '@/shared/ui';

import { CodeInput, type CodeInputHandle } from './CodeInput';
import { ResendCode } from './ResendCode';
import { useRedeemCode, type CodePurpose } from '../api/codeRequests';
import { CODE_LENGTH } from '../model/code';
import { getContactChannel } from '../model/contact';

export interface CodeFormProps {
  /** Where the code was sent. */
  contact: string;
  purpose: CodePurpose;
  onSubmit: (code: string) => Promise<unknown>;
}

/** Submits a code as soon as its last digit is typed. */
export function CodeForm({ contact, purpose, onSubmit }: CodeFormProps) {
  const { t } = useTranslation('auth');
  const { colors } = useTheme();
  const getErrorMessage = useErrorMessage();
  const codeInput = useRef<CodeInputHandle>(null);
  const submission = useRedeemCode(purpose, contact, onSubmit);
  /** A code whose request failed in a way that may have used it up, such as a lost response. */
  const [failedCode, setFailedCode] = useState<string | null>(null);
  const isCodeInvalid = hasErrorCode(submission.error, 'code_invalid');
  const isCodeUsed = isCodeInvalid && submission.variables === failedCode;
  const invalidMessage = isCodeUsed ? t('code.used') : getErrorMessage(submission.error);
  const isRetryable = !hasErrorCode(submission.error, 'contact_in_use');

  function submitCode(code: string) {
    submission.mutate(code, {
      onError(error) {
        if (hasErrorCode(error, 'code_invalid')) codeInput.current?.clear();
        else setFailedCode(code);
      },
    });
  }

  function handleCodeChange(code: string) {
    // Clearing the cells after a wrong code reports an empty one, which must keep the error.
    if (submission.isPending || code === '') return;
    if (code.length === CODE_LENGTH) {
      submitCode(code);
    } else {
      submission.reset();
    }
  }

  function handleCodeResent() {
    submission.reset();
    codeInput.current?.clear();
  }

  return (
    <>
      <CodeInput
        ref={codeInput}
        error={isCodeInvalid ? invalidMessage : undefined}
        onChange={handleCodeChange}
      />
      {submission.isPending && (
        <ActivityIndicator accessibilityLabel={t('code.checking')} color={colors.brand} />
      )}
      {submission.isError && !isCodeInvalid && (
        <ErrorBanner
          error={submission.error}
          onRetry={isRetryable ? () => submitCode(submission.variables) : undefined}
        />
      )}
      <ResendCode
        contact={contact}
        purpose={purpose}
        isCodeUsed={isCodeUsed}
        onSent={handleCodeResent}
      />
      <Text variant="secondary" color="textSecondary" align="center">
        {t(isCodeInvalid ? 'code.invalidHint' : `${getContactChannel(contact)}.deliveryHint`)}
      </Text>
    </>
  );
}
