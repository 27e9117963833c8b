import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import messages from '@/shared/i18n/locales/en/errors';
import { StorageError } from '@/shared/storage';

import { ApiError, ConnectionError } from './errors';

function isTranslatedCode(code: string): code is keyof typeof messages.codes {
  return code in messages.codes;
}

/** Returns a function that describes any error in the user's words. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('errors');
  return useCallback(
    (error) => {
      if (error instanceof ConnectionError) return t('connection');
      if (error instanceof StorageError) return t('storage');
      if (!(error instanceof ApiError)) return t('unknown');
      if (error.retryAfterSeconds) {
        return t('retryAfter', { minuteCount: Math.ceil(error.retryAfterSeconds / 60) });
      }
      if (isTranslatedCode(error.code)) return t(`codes.${error.code}`);
      return t(error.status >= 500 ? 'server' : 'unknown');
    },
    [t],
  );
}
