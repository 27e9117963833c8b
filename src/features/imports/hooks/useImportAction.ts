import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useWriteGuard } from '@/shared/session';
import type { ButtonAction } from '@/shared/ui';

/** Returns the action that opens the Import screen, for a button or a settings row. */
export function useImportAction(): ButtonAction {
  const { t } = useTranslation('assistant');
  const navigation = useNavigation();
  const guardWrite = useWriteGuard();

  return {
    label: t('composer.import'),
    icon: 'scan-outline',
    onPress: () => guardWrite(() => navigation.navigate('Import')),
  };
}
