import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu, Button, type ButtonAction } from '@/shared/ui';

import { CHANNEL_ICONS, getDefaultChannel, type Channel } from '../model/channels';

interface SendButtonsProps {
  phoneE164: string | null;
  isLoading: boolean;
  isDisabled: boolean;
  onSend: (channel: Channel) => void;
}

/** WhatsApp, then SMS or another app. For a landline, the order is reversed. */
export function SendButtons({ phoneE164, isLoading, isDisabled, onSend }: SendButtonsProps) {
  const { t } = useTranslation(['reminders', 'common']);
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  function buildAction(channel: Channel, label: string = t(`channels.${channel}`)): ButtonAction {
    return { label, icon: CHANNEL_ICONS[channel], onPress: () => onSend(channel) };
  }

  if (phoneE164 === null) {
    const action = buildAction('share', t('common:share'));
    return <Button {...action} isLoading={isLoading} isDisabled={isDisabled} />;
  }

  const menuAction: ButtonAction = {
    label: t('channels.other'),
    icon: CHANNEL_ICONS.sms,
    onPress: () => setIsMenuVisible(true),
  };
  const [firstAction, secondAction] =
    getDefaultChannel(phoneE164) === 'whatsapp'
      ? [buildAction('whatsapp', t('common:send')), menuAction]
      : [menuAction, buildAction('whatsapp')];

  return (
    <>
      <Button {...firstAction} isLoading={isLoading} isDisabled={isDisabled} />
      <Button {...secondAction} variant="plain" size="small" isDisabled={isDisabled || isLoading} />
      <ActionMenu
        isVisible={isMenuVisible}
        title={t('channels.title')}
        actions={[buildAction('sms'), buildAction('share')]}
        onClose={() => setIsMenuVisible(false)}
      />
    </>
  );
}
