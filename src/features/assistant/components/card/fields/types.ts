import type { ComponentProps } from 'react';

import type { Draft } from '@/features/drafts';
import type { FieldFrame } from '@/shared/ui';

import type { CardForm } from '../../../hooks/useCardForm';

export interface CardFieldProps extends Omit<ComponentProps<typeof FieldFrame>, 'children'> {
  form: CardForm;
  draft: Draft;
}
