import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '@/shared/navigation';
import { useBusiness, useMember } from '@/shared/session';
import { Button, ErrorBanner, FormTextField, Sheet, useDiscardGuard } from '@/shared/ui';

import { useRenameMember, useUpdateBusiness } from '../api/accountMutations';
import { renameSchema } from '../model/forms';

export function RenameScreen({ navigation, route }: StackScreenProps<'Rename'>) {
  const { t } = useTranslation(['business', 'common']);
  const targets = {
    business: {
      label: t('name'),
      hint: undefined,
      name: useBusiness().name,
      mutation: useUpdateBusiness(),
    },
    member: {
      label: t('displayName'),
      hint: t('displayNameHint'),
      name: useMember().displayName,
      mutation: useRenameMember(),
    },
  };
  const { label, hint, name, mutation } = targets[route.params.target];
  const form = useForm({ resolver: zodResolver(renameSchema), defaultValues: { name } });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  function closeAfterSave(): void {
    allowLeaving();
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
        hint={hint}
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={saveName}
      />
      {mutation.isError && <ErrorBanner error={mutation.error} />}
    </Sheet>
  );
}
