import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';

import type { Draft } from '@/features/drafts';
import { useBusiness, useToday } from '@/shared/session';

import {
  buildCardInput,
  createCardSchema,
  listCardFields,
  listInvalidFields,
  type CardInput,
  type CardOutput,
} from '../model/cardForm';

export type CardForm = UseFormReturn<CardInput, unknown, CardOutput>;

/** One form serves the card and its edit sheet, so closing the sheet discards nothing. */
export function useCardForm(draft: Draft) {
  const { currency, timezone } = useBusiness();
  const today = useToday();
  const schema = useMemo(() => createCardSchema(currency, today), [currency, today]);
  const draftInput = buildCardInput(draft, timezone);
  const form: CardForm = useForm({
    resolver: zodResolver(schema),
    values: draftInput,
    resetOptions: { keepDirtyValues: true },
  });
  const input = useWatch({ control: form.control, compute: (values) => values });

  // The card asks for what this lacks, so that a field does not vanish at its first character.
  const [baselineInput, setBaselineInput] = useState(draftInput);
  const [isEditing, setIsEditing] = useState(false);
  const invalidFields = [
    ...listInvalidFields(schema, baselineInput),
    ...listInvalidFields(schema, { ...baselineInput, type: input.type }),
  ];

  return {
    form,
    input,
    requestedFields: listCardFields(input.type).filter((name) => invalidFields.includes(name)),
    isEditing,
    startEditing: () => setIsEditing(true),
    finishEditing() {
      setBaselineInput(form.getValues());
      setIsEditing(false);
    },
  };
}
