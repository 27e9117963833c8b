import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { ignoreError } from '@/shared/async';
import { updatePreferences, usePreferences } from '@/shared/preferences';
import { useBusiness, useIsOwner, useSession } from '@/shared/session';
import { AfterPaint, Banner } from '@/shared/ui';

import { SafetyNotice } from './SafetyNotice';
import { useDismissContactChanges } from '../api/contactQueries';
import { formatMethod } from '../model/signInMethods';

/** Shows at most one notice about the user's account, the most urgent first. */
export const AccountNotice = memo(function AccountNotice() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { profile } = useSession();
  const business = useBusiness();
  const isOwner = useIsOwner();
  const dismissal = useDismissContactChanges();
  const dismissedIds = usePreferences((preferences) => preferences.dismissedNoticeIds);
  // A profile that release 0.1.0 stored has no `contactChanges`.
  const contactChanges = profile?.contactChanges ?? [];
  const invitation = profile?.invitations.find(({ id }) => !dismissedIds.includes(id));

  function dismissNotice(id: string) {
    updatePreferences({ dismissedNoticeIds: [...dismissedIds, id] }).catch(ignoreError);
  }

  if (contactChanges.length > 0) {
    const lines = contactChanges.map((change) =>
      t(`changes.${change.action}`, { method: formatMethod(change) }),
    );
    return (
      <Banner
        tone="warning"
        message={lines.join('\n')}
        action={{ label: t('view'), onPress: () => navigation.navigate('Profile') }}
        onDismiss={() => dismissal.mutate()}
      />
    );
  }
  if (invitation) {
    return (
      <Banner
        tone="info"
        icon="people-outline"
        message={t('invitation', { business: invitation.businessName })}
        action={{ label: t('view'), onPress: () => navigation.navigate('Invitations') }}
        onDismiss={() => dismissNotice(invitation.id)}
      />
    );
  }
  if (!isOwner || dismissedIds.includes(business.id)) return null;
  return (
    <AfterPaint>
      <SafetyNotice onDismiss={() => dismissNotice(business.id)} />
    </AfterPaint>
  );
});
