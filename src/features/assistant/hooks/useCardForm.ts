import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { shallow } from 'zustand/shallow';

import type { Draft } from '@/features/drafts';
import { useBusiness, useToday } from '@/shared/session';

import {
  buildCardEdits,
  getEditedFields,
  isCustomerAlreadyCreated,
  type CardEdits,
} from '../model/cardEdits';
import {
  buildCardInput,
  createCardSchema,
  listCardFields,
  listInvalidFields,
  type CardInput,
  type CardOutput,
} from '../model/cardForm';

export type CardForm = UseFormReturn<CardInput, unknown, CardOutput>;

/** Makes `setValue` an edit, which a refetched draft does not overwrite. */
export const EDIT_OPTIONS = { shouldDirty: true, shouldValidate: true };

/** One form serves the card and its edit sheet, so closing the sheet discards nothing. */
export function useCardForm(draft: Draft, edits: CardEdits, onEdit: (edits: CardEdits) => void) {
  const { currency, timezone } = useBusiness();
  const today = useToday();
  const createSchema = ({ type }: CardInput) => createCardSchema(currency, today, type);
  const draftInput = buildCardInput(draft, timezone);
  const [restoredEdits] = useState(() => getEditedFields(edits));
  const form = useForm<CardInput, unknown, CardOutput>({
    resolver: (values: CardInput, context, options) =>
      zodResolver(createSchema(values))(values, context, options),
    values: { ...draftInput, ...restoredEdits },
    resetOptions: { keepDirtyValues: true },
  });
  const input = useWatch({ control: form.control, compute: (values) => values });

  const selectCreatedCustomer = useEffectEvent((customerId: string | null) => {
    if (!isCustomerAlreadyCreated(draftInput, edits)) return;
    form.setValue('customerId', customerId, { shouldDirty: true });
  });
  useEffect(() => selectCreatedCustomer(draftInput.customerId), [draftInput.customerId]);

  const reportEdits = useEffectEvent((values: CardInput) => {
    const currentEdits = buildCardEdits(draftInput, values);
    if (!shallow(currentEdits, edits)) onEdit(currentEdits);
  });
  useEffect(() => reportEdits(input), [input]);

  // The card asks for what this lacks, so that a field does not vanish at its first character.
  const [baselineInput, setBaselineInput] = useState(draftInput);
  // A restored edit can be unfinished, so the card shows its field too.
  const [restoredFields, setRestoredFields] = useState(Object.keys(restoredEdits));
  const [isEditing, setIsEditing] = useState(false);
  const visibleFields = [
    ...restoredFields,
    ...listInvalidFields(createSchema(baselineInput), baselineInput),
    ...listInvalidFields(createSchema(input), { ...baselineInput, type: input.type }),
  ];

  return {
    form,
    input,
    requestedFields: listCardFields(input.type).filter((name) => visibleFields.includes(name)),
    isEditing,
    startEditing: () => setIsEditing(true),
    finishEditing() {
      setBaselineInput(form.getValues());
      setRestoredFields([]);
      setIsEditing(false);
    },
  };
}
