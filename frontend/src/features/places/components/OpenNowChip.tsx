import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { ICON_SIZES } from '@/constants/theme';

export function OpenNowChip({
  isSelected,
  onPress,
}: {
  isSelected: boolean;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Chip
      label={t('places.openNow')}
      icon={
        <Icon
          name="clock-outline"
          size={ICON_SIZES.small}
          color={isSelected ? 'onPrimary' : 'text'}
        />
      }
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
