import { View } from 'react-native';

import type { Cheque } from '@/shared/outbox';
import { createStyles } from '@/shared/theme';

import { ChequeRow } from './ChequeRow';

/** The cheque on which a sheet acts. */
export function ChequeSummary({ cheque }: { cheque: Cheque }) {
  const styles = useStyles();

  return (
    <View style={styles.summary}>
      <ChequeRow cheque={cheque} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  summary: { borderRadius: radii.button, backgroundColor: colors.inputFill },
}));
