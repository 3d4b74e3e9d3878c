import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useAdapters } from '@/contexts/adapters-context';
import { logError } from '@/services/logger';

interface CameraSupport {
  status: 'unknown' | 'supported' | 'noSensors' | 'noCamera';
  reportMissingCamera: () => void;
}

export function useCameraSupport(): CameraSupport {
  const { sensors } = useAdapters();
  const [sensorStatus, setSensorStatus] = useState<CameraSupport['status']>('unknown');
  const [hasCamera, setHasCamera] = useState(true);

  useEffect(() => {
    sensors.isAvailable().then(
      (isAvailable) => setSensorStatus(isAvailable ? 'supported' : 'noSensors'),
      (error: unknown) => {
        logError('sensors.isAvailable', error);
        setSensorStatus('noSensors');
      },
    );
  }, [sensors]);

  // A mount error can be temporary, as when another app holds the camera, so each visit retries.
  useFocusEffect(useCallback(() => () => setHasCamera(true), []));

  return {
    status: hasCamera ? sensorStatus : 'noCamera',
    reportMissingCamera: useCallback(() => setHasCamera(false), []),
  };
}
