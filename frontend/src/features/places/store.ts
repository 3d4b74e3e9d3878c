import { create } from 'zustand';
import { updateSettings } from '@/features/settings';

/** Not persisted: a filter left on at night would open the guide almost empty. */
export const useOpenNowFilter = create<{ isOpenNowOnly: boolean }>()(() => ({
  isOpenNowOnly: false,
}));

export function toggleOpenNowFilter(): void {
  useOpenNowFilter.setState((state) => ({ isOpenNowOnly: !state.isOpenNowOnly }));
}

export function clearFilters(): void {
  updateSettings({ activeCategoryIds: [] });
  useOpenNowFilter.setState({ isOpenNowOnly: false });
}
