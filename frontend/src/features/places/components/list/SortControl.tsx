import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useLocationStatus } from '@/features/location';
import { updateSettings, useSettings, type Settings } from '@/features/settings';

export function SortControl(): ReactElement {
  const { t } = useTranslation();
  const preferredSort = useSettings((settings) => settings.sort);
  const hasPosition = useLocationStatus() === 'available';
  const values: Settings['sort'][] = hasPosition ? ['distance', 'name'] : ['name'];
  return (
    <SegmentedControl
      label={t('places.sort.label')}
      options={values.map((value) => ({ value, label: t(`places.sort.${value}`) }))}
      selectedValue={hasPosition ? preferredSort : 'name'}
      onSelect={(sort) => updateSettings({ sort })}
    />
  );
}
