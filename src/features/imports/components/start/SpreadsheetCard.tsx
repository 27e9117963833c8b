import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RAW_KIND_ICONS } from '@/features/drafts';
import { useSingleFlight } from '@/shared/lib/useSingleFlight';
import { useServices, type LocalFile } from '@/shared/services';
import { sizes } from '@/shared/theme';
import { Banner, Button, Card, IconBadge, Row, Text } from '@/shared/ui';

export function SpreadsheetCard({ onFile }: { onFile: (file: LocalFile) => void }) {
  const { t } = useTranslation('imports');
  const { pickSpreadsheet } = useServices();
  const [hasFailed, setHasFailed] = useState(false);

  const chooseFile = useSingleFlight(async () => {
    setHasFailed(false);
    const file = await pickSpreadsheet().catch(() => setHasFailed(true));
    if (file) onFile(file);
  });

  return (
    <Card>
      <Row gap="sm" align="flex-start">
        <IconBadge icon={RAW_KIND_ICONS.spreadsheet} size={sizes.avatar} />
        <View style={styles.texts}>
          <Text role="heading" variant="row">
            {t('start.spreadsheetTitle')}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {t('start.spreadsheetHint')}
          </Text>
        </View>
      </Row>
      {hasFailed && <Banner tone="error" message={t('start.fileFailed')} />}
      <Button
        label={t('start.chooseFile')}
        icon="document-outline"
        variant="tinted"
        size="small"
        onPress={chooseFile}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
