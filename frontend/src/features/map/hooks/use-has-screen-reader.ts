import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { logRejection } from '@/services/logger';

export function useHasScreenReader(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    logRejection(
      'isScreenReaderEnabled',
      AccessibilityInfo.isScreenReaderEnabled().then(setIsEnabled),
    );
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', setIsEnabled);
    return () => subscription?.remove();
  }, []);
  return isEnabled;
}
