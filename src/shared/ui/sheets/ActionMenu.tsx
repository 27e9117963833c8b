import { ScrollView, StyleSheet } from 'react-native';

import { spacing, type Tone } from '@/shared/theme';

import { ModalSheet } from './ModalSheet';
import type { SheetHeaderProps } from './SheetHeader';
import type { ButtonAction } from '../controls/Button';
import { IconBadge } from '../display/IconBadge';
import { ListRow } from '../layout/ListRow';

export interface MenuAction extends ButtonAction {
  description?: string;
  /** Colours the icon. `error` marks a destructive action and colours the label too. */
  tone?: Tone;
  isDisabled?: boolean;
}

interface ActionMenuProps extends SheetHeaderProps {
  isVisible: boolean;
  actions: readonly MenuAction[];
}

// iOS cannot present a share sheet, a camera or a modal route while a modal is being dismissed.
// So the menu closes without an animation, and the action runs a few frames later.
const ACTION_DELAY_MS = 120;

export function ActionMenu({ actions, ...sheetProps }: ActionMenuProps) {
  function selectAction(action: MenuAction) {
    sheetProps.onClose();
    setTimeout(action.onPress, ACTION_DELAY_MS);
  }

  return (
    <ModalSheet {...sheetProps} layout="list" animationType="none">
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            isCompact
            title={action.label}
            titleColor={action.tone === 'error' ? 'error' : 'text'}
            subtitle={action.description}
            leading={action.icon && <IconBadge icon={action.icon} tone={action.tone} />}
            isDisabled={action.isDisabled}
            onPress={() => selectAction(action)}
          />
        ))}
      </ScrollView>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.sm },
});
