import { useTranslation } from 'react-i18next';

import type { Preview } from '../model/mapping';

/** Returns a function that names a column by its header or, without one, by its number. */
export function useColumnName({ columns }: Preview): (index: number) => string {
  const { t } = useTranslation('imports');
  return (index) => columns[index]?.header || t('columns.numbered', { number: index + 1 });
}
