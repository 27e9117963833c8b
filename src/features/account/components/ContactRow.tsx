import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeSheet, useEnsureCode } from '@/features/auth';
import { useErrorMessage } from '@/shared/api';
import { useServices } from '@/shared/services';
import { ActionMenu, IconBadge, IconButton, ListRow, type MenuAction } from '@/shared/ui';

import { useRemoveContact, type SignInContact } from '../api/contactQueries';
import { formatMethod, METHOD_ICONS } from '../model/signInMethods';

interface ContactRowProps {
  method: SignInContact;
  allMethods: SignInContact[];
}

export function ContactRow({ method, allMethods }: ContactRowProps) {
  const { t } = useTranslation(['account', 'common']);
  const { dialogs, toast } = useServices();
  const getErrorMessage = useErrorMessage();
  const ensureCode = useEnsureCode('sign_in');
  const removal = useRemoveContact(method.id);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const removalTitle = t('removal.title', { method: formatMethod(method) });
  const codeActions = allMethods.flatMap((other): MenuAction[] => {
    const { contact, provider, canRemoveOthers } = other;
    if (!contact || (other !== method && !canRemoveOthers)) return [];
    const onError = (error: Error) => toast.show({ message: getErrorMessage(error) });
    const onPress = () => ensureCode.mutate(contact, { onError });
    return [{ label: formatMethod(other), icon: METHOD_ICONS[provider], onPress }];
  });

  function startRemoval() {
    if (codeActions.length > 0) return setIsMenuOpen(true);
    const message = t('removal.noRecipient');
    void dialogs.alert({ title: removalTitle, message, confirmLabel: t('common:ok') });
  }

  return (
    <>
      <ListRow
        leading={<IconBadge icon={METHOD_ICONS[method.provider]} />}
        title={t(`providers.${method.provider}`)}
        subtitle={method.contact ? formatMethod(method) : t('linked')}
        accessory={
          allMethods.length > 1 && (
            <IconButton
              icon="trash-outline"
              variant="plain"
              color="textSecondary"
              accessibilityLabel={removalTitle}
              isDisabled={ensureCode.isPending}
              onPress={startRemoval}
            />
          )
        }
      />
      <ActionMenu
        isVisible={isMenuOpen}
        title={removalTitle}
        subtitle={t('removal.chooseRecipient')}
        actions={codeActions}
        onClose={() => setIsMenuOpen(false)}
      />
      {ensureCode.isSuccess && (
        <CodeSheet
          title={removalTitle}
          contact={ensureCode.variables}
          purpose="sign_in"
          onSubmit={(code) =>
            removal.mutateAsync({ contact: ensureCode.variables, code }).then(ensureCode.reset)
          }
          onClose={ensureCode.reset}
        />
      )}
    </>
  );
}
