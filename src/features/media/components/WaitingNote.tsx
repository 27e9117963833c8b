import { StyleSheet } from 'react-native';

import { Icon, Row, Text } from '@/shared/ui';

export function WaitingNote({ message }: { message: string }) {
  return (
    <Row>
      <Icon name="time-outline" size={18} color="warning" />
      <Text role="status" variant="secondary" color="warning" style={styles.text}>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
