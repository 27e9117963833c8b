import { Button } from '@/shared/ui';

import type { CardActions } from '../../hooks/useCardActions';

export function RejectButton({ label, actions }: { label: string; actions: CardActions }) {
  return (
    <Button
      label={label}
      variant="tinted"
      tone="neutral"
      size="small"
      isLoading={actions.runningAction === 'reject'}
      isDisabled={actions.runningAction === 'approve'}
      onPress={actions.rejectCard}
    />
  );
}
