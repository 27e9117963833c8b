import type { ComponentProps, PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/shared/theme';

import { SectionHeader } from './SectionHeader';

type SectionProps = PropsWithChildren<ComponentProps<typeof SectionHeader>>;

/** A titled block of a ScrollScreen. */
export function Section({ children, ...headerProps }: SectionProps) {
  return (
    <View style={styles.section}>
      <SectionHeader {...headerProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // Offsets the screen's gap, which would add to the header's own top padding.
  section: { marginTop: -spacing.xs },
});
