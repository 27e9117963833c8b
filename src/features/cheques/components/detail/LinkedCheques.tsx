import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SettingsGroup } from '@/shared/ui';

import type { ChequeDetail } from '../../api/chequeReads';
import { ChequeRow } from '../ChequeRow';

const RELATIONS = ['duplicates', 'correction', 'replacements', 'replacedCheque'] as const;

export function LinkedCheques({ links }: Pick<ChequeDetail, 'links'>) {
  const { t } = useTranslation('cheques');
  const navigation = useNavigation();

  return RELATIONS.filter((relation) => links[relation].length > 0).map((relation) => (
    <SettingsGroup key={relation} title={t(`detail.links.${relation}`)}>
      {links[relation].map((cheque) => (
        <ChequeRow
          key={cheque.id}
          cheque={cheque}
          onPress={() =>
            navigation.dispatch(StackActions.push('ChequeDetail', { chequeId: cheque.id }))
          }
        />
      ))}
    </SettingsGroup>
  ));
}
