import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

const LOCK_NAME = 'preview-database';
/** After a reload, the previous page holds the lock for a moment. */
const MESSAGE_DELAY_MS = 1000;

/** Renders `children` once no other tab does, because only one tab can open the app's database. */
export function SingleTabGate({ children }: PropsWithChildren): ReactNode {
  const [hasLock, setHasLock] = useState(false);
  const [isMessageShown, setIsMessageShown] = useState(false);

  useEffect(() => {
    let releaseLock: () => void;
    const lockRelease = new Promise<void>((resolve) => (releaseLock = resolve));
    void navigator.locks.request(LOCK_NAME, () => {
      setHasLock(true);
      return lockRelease;
    });
    const timer = setTimeout(() => setIsMessageShown(true), MESSAGE_DELAY_MS);
    return () => {
      clearTimeout(timer);
      releaseLock();
    };
  }, []);

  if (hasLock) return children;
  return (
    <div className="loading" role="status">
      {isMessageShown &&
        'The preview is open in another tab. Close that tab, and the app starts here.'}
    </div>
  );
}
