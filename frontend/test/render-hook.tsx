import { renderHook } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import type { Adapters } from '@/adapters';
import { AdaptersContext } from '@/contexts/adapters-context';

export function renderHookWithAdapters<Result>(adapters: Adapters, useSubject: () => Result) {
  function AdaptersProvider({ children }: PropsWithChildren) {
    return <AdaptersContext value={adapters}>{children}</AdaptersContext>;
  }
  return renderHook(useSubject, { wrapper: AdaptersProvider });
}
