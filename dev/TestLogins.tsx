import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { unwrapResponse, useApi, useErrorMessage } from '@/shared/api';
import { useServices } from '@/shared/services';
import { useSessionActions } from '@/shared/session';
import { Chip, Row } from '@/shared/ui';

import { fetchSignInCode } from './devMessages';

const ROLES = ['owner', 'recorder'] as const;

/** Signs in to the demo shop in one tap, through the ordinary email code. */
export function TestLogins() {
  const { t } = useTranslation('common');
  const { apiUrl, toast } = useServices();
  const api = useApi();
  const { signIn } = useSessionActions();
  const getErrorMessage = useErrorMessage();
  const signInMutation = useMutation({
    async mutationFn(contact: string) {
      await unwrapResponse(api.POST('/auth/code', { body: { contact } }));
      const code = await fetchSignInCode(apiUrl, contact);
      const { token } = await unwrapResponse(api.POST('/auth/verify', { body: { contact, code } }));
      await signIn(token);
    },
    onError: (error) => toast.show({ message: getErrorMessage(error) }),
  });

  return (
    <Row justify="center" isWrapping>
      {ROLES.map((role) => (
        <Chip
          key={role}
          icon="flask-outline"
          label={t(`roles.${role}`)}
          onPress={() => signInMutation.mutate(`${role}@dueleaf.example`)}
        />
      ))}
    </Row>
  );
}
