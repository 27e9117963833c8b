import { useTranslation } from 'react-i18next';

import { ActionMenu, type MenuAction } from '@/shared/ui';

import type { PhotoMenuState } from '../hooks/usePhotoMenu';

interface PhotoMenuProps {
  menu: PhotoMenuState;
  hasPhoto: boolean;
  onRemove?: () => void;
}

export function PhotoMenu({ menu, hasPhoto, onRemove }: PhotoMenuProps) {
  const { t } = useTranslation('attachments');
  const actions: MenuAction[] = [menu.picker.cameraAction, menu.picker.galleryAction];
  if (hasPhoto && onRemove) {
    actions.push({ label: t('remove'), icon: 'trash-outline', tone: 'error', onPress: onRemove });
  }

  return (
    <ActionMenu
      isVisible={menu.isOpen}
      title={t(hasPhoto ? 'replace' : 'attach')}
      subtitle={t(hasPhoto ? 'replaceWarning' : 'visibility')}
      actions={actions}
      onClose={menu.closeMenu}
    />
  );
}
