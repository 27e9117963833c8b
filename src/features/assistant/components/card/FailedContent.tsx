import { useTranslation } from 'react-i18next';

import { useDraftErrorMessage, type Draft } from '@/features/drafts';
import { Banner, Button, ButtonRow } from '@/shared/ui';

import { RejectButton } from './RejectButton';
import type { CardActions } from '../../hooks/useCardActions';

interface FailedContentProps {
  draft: Draft;
  actions: CardActions;
  onEnterManually?: () => void;
}

export function FailedContent({ draft, actions, onEnterManually }: FailedContentProps) {
  const { t } = useTranslation(['assistant', 'common']);
  const getDraftErrorMessage = useDraftErrorMessage();

  return (
    <>
      <Banner tone="warning" message={getDraftErrorMessage(draft)} />
      <ButtonRow>
        <RejectButton label={t('common:remove')} actions={actions} />
        {onEnterManually && (
          <Button
            label={t('card.enterManually')}
            variant="tinted"
            size="small"
            onPress={onEnterManually}
          />
        )}
      </ButtonRow>
    </>
  );
}
