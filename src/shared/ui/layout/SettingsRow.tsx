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

/** The most characters of a value that fit beside the label. */
const MAX_VALUE_LENGTH = 18;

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
  const doesValueFit = useRowLayout() === 'regular' && (value?.length ?? 0) <= MAX_VALUE_LENGTH;
  const isValueBelowLabel = !doesValueFit && !description;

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
