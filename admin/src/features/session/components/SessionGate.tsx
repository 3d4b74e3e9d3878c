import { useQuery } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { accountQuery } from '../services/account-query';
import { SessionExpiryDialog } from './SessionExpiryDialog';
import { SignInPage } from './SignInPage';

export function SessionGate({ children }: { children: ReactNode }): ReactElement {
  const account = useQuery(accountQuery).data;
  if (!account) return <SignInPage />;

  return (
    <>
      {children}
      <SessionExpiryDialog email={account.email} />
    </>
  );
}
