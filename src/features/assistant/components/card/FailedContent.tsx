import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/shared/api';
import { Banner, Button, ButtonRow } from '@/shared/ui';

import { RejectButton } from './RejectButton';
import type { CardActions } from '../../hooks/useCardActions';

interface FailedContentProps {
  errorCode: Schemas['DraftErrorCode'];
  actions: CardActions;
  onEnterManually?: () => void;
}

export function FailedContent({ errorCode, actions, onEnterManually }: FailedContentProps) {
  const { t } = useTranslation(['assistant', 'imports', 'common']);

  return (
    <>
      <Banner tone="warning" message={t(`imports:draftErrors.${errorCode}`)} />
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
