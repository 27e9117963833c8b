import { useTranslation } from 'react-i18next';

import type { Draft } from '../api/draftQueries';

/** Returns a function that says why a draft's file could not be read, with the row. */
export function useDraftErrorMessage(): (draft: Draft) => string {
  const { t } = useTranslation('imports');

  return ({ errorCode, errorDetail }) =>
    t(`draftErrors.${errorCode ?? 'recognition_failed'}`, {
      rowNumber: errorDetail?.rowNumber ?? '',
    });
}
