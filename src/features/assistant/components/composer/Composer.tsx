import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { CaptureFailureBanner, PhotoFailureBanner, usePhotoPicker } from '@/features/media';
import { useIsOnline } from '@/shared/outbox';
import { useIsSubscriptionExpired } from '@/shared/session';
import { createStyles } from '@/shared/theme';
import { ActionMenu, Banner, ToastSlot } from '@/shared/ui';
import type { DraftContent } from '@/shared/uploads';

import { MessageInput } from './MessageInput';
import { RecordingBar } from './RecordingBar';
import { RecordingHint } from './RecordingHint';
import { useVoiceNote } from '../../hooks/useVoiceNote';

/** How far the raised tab button reaches above the tab bar. */
const RAISED_TAB_CLEARANCE = 20;

interface ComposerProps {
  text: string;
  onChangeText: (text: string) => void;
  onSend: (content: DraftContent) => void;
}

export function Composer({ text, onChangeText, onSend }: ComposerProps) {
  const { t } = useTranslation(['assistant', 'billing']);
  const styles = useStyles();
  const navigation = useNavigation();
  const isExpired = useIsSubscriptionExpired();
  const isOnline = useIsOnline();
  const tabBarHeight = use(BottomTabBarHeightContext) ?? 0;
  const photoPicker = usePhotoPicker((file) => onSend({ kind: 'image', file }));
  const voiceNote = useVoiceNote((file) => onSend({ kind: 'voice', file }));
  const [isPhotoMenuOpen, setIsPhotoMenuOpen] = useState(false);

  function sendText() {
    onSend({ kind: 'text', text: text.trim() });
    onChangeText('');
    Keyboard.dismiss();
  }

  if (isExpired && !voiceNote.isRecording) {
    return (
      <ToastSlot>
        <View style={styles.composer}>
          <Banner
            tone="warning"
            icon="lock-closed"
            message={t('composer.expired')}
            action={{
              label: t('billing:subscribe'),
              onPress: () => navigation.navigate('Paywall'),
            }}
          />
        </View>
      </ToastSlot>
    );
  }

  return (
    <KeyboardStickyView offset={{ opened: tabBarHeight + RAISED_TAB_CLEARANCE }}>
      <ToastSlot>
        <View style={styles.composer}>
          {!isOnline && (
            <Banner tone="info" icon="cloud-offline-outline" message={t('composer.offline')} />
          )}
          <PhotoFailureBanner picker={photoPicker} />
          {voiceNote.failure && (
            <CaptureFailureBanner
              device="microphone"
              failure={voiceNote.failure}
              onDismiss={voiceNote.dismissFailure}
            />
          )}
          <View style={styles.bar}>
            {voiceNote.isRecording && <RecordingHint />}
            {voiceNote.isRecording ? (
              <RecordingBar
                getInputLevel={voiceNote.getInputLevel}
                onSend={voiceNote.sendRecording}
                onDiscard={voiceNote.discardRecording}
              />
            ) : (
              <MessageInput
                text={text}
                onChangeText={onChangeText}
                onSend={sendText}
                onAddPhoto={() => setIsPhotoMenuOpen(true)}
                onRecord={voiceNote.startRecording}
              />
            )}
          </View>
        </View>
      </ToastSlot>
      <ActionMenu
        isVisible={isPhotoMenuOpen}
        title={t('composer.addPhoto')}
        subtitle={t('composer.photoHint')}
        onClose={() => setIsPhotoMenuOpen(false)}
        actions={[
          photoPicker.cameraAction,
          photoPicker.galleryAction,
          {
            label: t('composer.import'),
            icon: 'download-outline',
            onPress: () => navigation.navigate('Import'),
          },
        ]}
      />
    </KeyboardStickyView>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  composer: {
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xs + RAISED_TAB_CLEARANCE,
    backgroundColor: colors.page,
  },
  bar: {
    padding: spacing.xxs,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
}));
