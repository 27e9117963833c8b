import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PhotoFieldCard, type PhotoField } from '@/features/media';

import type { ChequeFormInput } from '../../model/chequeForm';

export function ChequePhotoField({ field }: { field: PhotoField }) {
  const { t } = useTranslation('attachments');
  const { control } = useFormContext<ChequeFormInput>();
  const isSeries = useWatch({ control, name: 'isSeries' });

  return <PhotoFieldCard field={field} hint={isSeries ? t('firstChequeHint') : undefined} />;
}
