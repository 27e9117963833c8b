import type { Tone } from '@/shared/theme';

import { ListRow } from './ListRow';
import { useRowLayout } from './useRowLayout';
import type { IconName } from '../display/Icon';
import { IconBadge } from '../display/IconBadge';
import { Text } from '../text/Text';

interface SettingsRowProps {
  label: string;
  description?: string;
  value?: string;
  icon?: IconName;
  /** Colours the icon. `error` marks a destructive row and colours the label too. */
  tone?: Tone;
  isDisabled?: boolean;
  onPress?: () => void;
}

export function SettingsRow({
  label,
  description,
  value,
  icon,
  tone,
  isDisabled,
  onPress,
}: SettingsRowProps) {
  const isDestructive = tone === 'error';
  const isValueBelowLabel = useRowLayout() !== 'regular' && !description;

  return (
    <ListRow
      isCompact
      title={label}
      titleColor={isDestructive ? 'error' : 'text'}
      subtitle={isValueBelowLabel ? value : description}
      leading={icon && <IconBadge icon={icon} tone={tone} />}
      trailing={
        value &&
        !isValueBelowLabel && (
          <Text
            variant="control"
            weight="regular"
            color="textSecondary"
            align="end"
            numberOfLines={2}
          >
            {value}
          </Text>
        )
      }
      hasChevron={onPress && !isDestructive}
      isDisabled={isDisabled}
      onPress={onPress}
    />
  );
}
