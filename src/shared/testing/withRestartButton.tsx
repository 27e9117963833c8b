import { useState, type ComponentType } from 'react';
import { Button } from 'react-native';

/** Adds a button "Restart", which discards the screen's state and keeps the device's storage. */
export function withRestartButton<Props extends object>(Screen: ComponentType<Props>) {
  return function RestartableScreen(props: Props) {
    const [restartCount, setRestartCount] = useState(0);
    return (
      <>
        <Screen key={restartCount} {...props} />
        <Button
          title="Restart"
          accessibilityLabel="Restart"
          onPress={() => setRestartCount(restartCount + 1)}
        />
      </>
    );
  };
}
