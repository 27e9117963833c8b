import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Draft } from '@/features/drafts';
import { joinDetails } from '@/shared/i18n';
import { useWriteGuard } from '@/shared/session';
import { sizes } from '@/shared/theme';
import { Button, ButtonRow, IconBadge, Row, Text } from '@/shared/ui';

import { RejectButton } from './RejectButton';
import type { CardActions } from '../../hooks/useCardActions';

const PREVIEWED_NAME_COUNT = 5;

/** A notebook page or a spreadsheet, whose lines are checked on their own screen. */
export function LinesContent({ draft, actions }: { draft: Draft; actions: CardActions }) {
  const { t } = useTranslation('assistant');
  const navigation = useNavigation();
  const guardWrite = useWriteGuard();
  const names = draft.lines.map((line) => line.name).filter(Boolean);

  return (
    <>
      <Row gap="sm">
        <IconBadge icon="list-outline" size={sizes.avatar} />
        <View style={styles.texts}>
          <Text variant="row">{t('card.lineCount', { count: draft.lineCount })}</Text>
          <Text variant="secondary" color="textSecondary" numberOfLines={1}>
            {joinDetails(names.slice(0, PREVIEWED_NAME_COUNT))}
          </Text>
        </View>
      </Row>
      <ButtonRow>
        <RejectButton label={t('card.reject')} actions={actions} />
        <Button
          label={t('card.reviewLines')}
          size="small"
          onPress={() =>
            guardWrite(() => navigation.navigate('ImportReview', { draftId: draft.id }))
          }
        />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
