import { HttpStatusCode } from 'axios';
import { useEffect, useState } from 'react';
import { apiClient, hasStatus } from '@/services/api-client';

/** `isExpired` turns true when any request is refused for lack of a session. */
export function useSessionExpiry(): { isExpired: boolean; clearExpiry: () => void } {
  const [isExpired, setIsExpired] = useState(false);

  useEffect(() => {
    const interceptorId = apiClient.interceptors.response.use(null, (error) => {
      if (hasStatus(error, HttpStatusCode.Unauthorized)) setIsExpired(true);
      throw error;
    });
    return () => apiClient.interceptors.response.eject(interceptorId);
  }, []);

  return { isExpired, clearExpiry: () => setIsExpired(false) };
}
