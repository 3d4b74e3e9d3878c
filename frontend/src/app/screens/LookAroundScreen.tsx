import type { ReactElement } from 'react';
import type { ScreenProps } from '@/constants/navigation';
import { LookAround } from '@/features/camera';

export function LookAroundScreen({ route }: ScreenProps<'LookAround'>): ReactElement {
  return <LookAround origin={route.params.origin} placeId={route.params.placeId} />;
}
