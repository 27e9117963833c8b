import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  CardRow,
  EmptyState,
  ErrorBanner,
  IconBadge,
  ListRow,
  ScrollScreen,
} from '@/shared/ui';

import { LinkCodeCard } from './LinkCodeCard';
import { useCreateLinkCode } from '../../api/whatsAppQueries';
import { useOpenChat } from '../../hooks/useOpenChat';

const STEPS = [
  { name: 'link', icon: 'key-outline' },
  { name: 'send', icon: 'chatbubble-outline' },
  { name: 'approve', icon: 'checkmark' },
] as const;

interface UnlinkedContentProps {
  assistantPhone: string;
  header: ReactNode;
  banner: ReactNode;
}

export function UnlinkedContent({ assistantPhone, header, banner }: UnlinkedContentProps) {
  const { t } = useTranslation('assistant');
  const openChat = useOpenChat(assistantPhone);
  const { data: linkCode, error, isPending, mutate, reset } = useCreateLinkCode();

  function sendNewCode() {
    mutate(undefined, { onSuccess: ({ code }) => openChat(code) });
  }

  function sendCode() {
    if (linkCode) openChat(linkCode.code);
    else sendNewCode();
  }

  const footer = (
    <>
      {error && <ErrorBanner error={error} />}
      <Button
        icon="logo-whatsapp"
        label={t(linkCode ? 'whatsapp.openChat' : 'whatsapp.link')}
        isLoading={isPending}
        onPress={sendCode}
      />
    </>
  );

  return (
    <ScrollScreen header={header} footer={footer}>
      {banner}
      {!linkCode && (
        <EmptyState
          icon="logo-whatsapp"
          title={t('whatsapp.unlinkedTitle')}
          message={t('whatsapp.unlinkedMessage')}
        />
      )}
      {linkCode ? (
        <LinkCodeCard
          key={linkCode.code}
          onReplace={sendNewCode}
          linkCode={linkCode}
          assistantPhone={assistantPhone}
          onExpire={reset}
        />
      ) : (
        // Focusable, so that a keyboard can scroll to the steps.
        <View tabIndex={0}>
          {STEPS.map(({ name, icon }, index) => (
            <CardRow key={name} index={index} rowCount={STEPS.length} dividerInset="icon">
              <ListRow
                leading={<IconBadge icon={icon} />}
                title={t(`whatsapp.steps.${name}.title`)}
                subtitle={t(`whatsapp.steps.${name}.message`)}
              />
            </CardRow>
          ))}
        </View>
      )}
    </ScrollScreen>
  );
}
