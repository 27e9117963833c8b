import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/shared/theme';

import { Card } from './Card';
import { Divider } from './Divider';
import { Section } from './Section';
import { Text } from '../text/Text';

interface SettingsGroupProps extends PropsWithChildren {
  title?: string;
  hint?: string;
}

/** A card with a divider between its children. */
export function SettingsGroup({ title, hint, children }: SettingsGroupProps) {
  const rows = Children.toArray(children).filter(isValidElement);

  const content = (
    <View>
      <Card isPadded={false}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </Card>
      {hint ? (
        <Text variant="secondary" color="textSecondary" style={styles.hint}>
          {hint}
        </Text>
      ) : null}
    </View>
  );

  return title ? <Section title={title}>{content}</Section> : content;
}

const styles = StyleSheet.create({
  divider: { marginHorizontal: spacing.md },
  hint: { paddingHorizontal: spacing.xxs, paddingTop: spacing.xs },
});
