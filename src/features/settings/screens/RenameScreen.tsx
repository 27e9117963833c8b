import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useRenameMember } from '@/features/team';
import type { StackScreenProps } from '@/shared/navigation';
import { useBusiness } from '@/shared/session';
import { Button, ErrorBanner, FormTextField, Sheet, useDiscardGuard } from '@/shared/ui';

import { useUpdateBusiness } from '../api/accountMutations';
import { renameSchema } from '../model/forms';

export function RenameScreen({ navigation, route }: StackScreenProps<'Rename'>) {
  const { t } = useTranslation(['business', 'common']);
  const { member } = route.params;
  const business = useBusiness();
  const updateBusiness = useUpdateBusiness();
  const renameMember = useRenameMember();
  const mutation = useMutation({
    mutationFn: ({ name }: { name: string }) =>
      member ? renameMember(member.id, name) : updateBusiness.mutateAsync({ name }),
  });
  const label = t(member ? 'memberName' : 'name');
  const name = member?.displayName ?? business.name;
  const form = useForm({ resolver: zodResolver(renameSchema), defaultValues: { name } });
  const disableDiscardGuard = useDiscardGuard(form.formState.isDirty);

  function closeAfterSave(): void {
    disableDiscardGuard();
    navigation.goBack();
  }

  const saveName = form.handleSubmit((values) =>
    mutation.mutate(values, { onSuccess: closeAfterSave }),
  );

  return (
    <Sheet
      title={label}
      onClose={navigation.goBack}
      footer={<Button label={t('common:save')} isLoading={mutation.isPending} onPress={saveName} />}
    >
      <FormTextField
        autoFocus
        isLabelHidden
        control={form.control}
        name="name"
        label={label}
        hint={member && t('memberNameHint')}
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={saveName}
      />
      {mutation.isError && <ErrorBanner error={mutation.error} />}
    </Sheet>
  );
}
