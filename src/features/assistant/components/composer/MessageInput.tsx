import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '@/shared/outbox';
import { sizes, spacing } from '@/shared/theme';
import { IconButton, Row, Text, TextInput } from '@/shared/ui';

const MAX_MESSAGE_LENGTH = 2000;

interface MessageInputProps {
  text: string;
  onChangeText: (text: string) => void;
  onSend: () => void;
  onAddPhoto: () => void;
  onRecord: () => void;
}

export function MessageInput({
  text,
  onChangeText,
  onSend,
  onAddPhoto,
  onRecord,
}: MessageInputProps) {
  const { t } = useTranslation(['assistant', 'common']);
  const isOffline = !useIsOnline();
  // `maxLength` would silently cut a pasted list, perhaps in the middle of an amount.
  const isTooLong = text.length > MAX_MESSAGE_LENGTH;

  return (
    <>
      <Row gap="xxs" align="flex-end">
        <TextInput
          multiline
          accessibilityLabel={t('composer.label')}
          placeholder={t('composer.placeholder')}
          value={text}
          onChangeText={onChangeText}
          style={styles.input}
        />
        {text.trim() ? (
          <IconButton
            icon="arrow-up"
            variant="filled"
            accessibilityLabel={t('common:send')}
            isDisabled={isOffline || isTooLong}
            onPress={onSend}
          />
        ) : (
          <>
            <IconButton
              icon="camera-outline"
              variant="plain"
              color="textSecondary"
              accessibilityLabel={t('composer.addPhoto')}
              isDisabled={isOffline}
              onPress={onAddPhoto}
            />
            <IconButton
              icon="mic-outline"
              variant="plain"
              color="textSecondary"
              accessibilityLabel={t('composer.record')}
              isDisabled={isOffline}
              onPress={onRecord}
            />
          </>
        )}
      </Row>
      {isTooLong && (
        <Text role="alert" variant="secondary" color="error" style={styles.error}>
          {t('common:validation.tooLong', { max: MAX_MESSAGE_LENGTH })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: sizes.touchTarget,
    maxHeight: 120,
    paddingVertical: 10,
    marginStart: spacing.sm,
  },
  error: { paddingHorizontal: spacing.sm, paddingBottom: spacing.xs },
});
