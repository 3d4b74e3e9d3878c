import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { logError } from '@/services/logger';
import { Button } from './Button';
import { Screen } from './Screen';
import { StateMessage } from './StateMessage';

function ErrorState({ onRestart }: { onRestart: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen hasBackdrop>
      <StateMessage
        icon="alert-outline"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
      >
        <Button icon="refresh" label={t('common.crash.action')} onPress={onRestart} />
      </StateMessage>
    </Screen>
  );
}

/** After a render error, offers to mount `children` afresh. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override componentDidCatch(error: Error): void {
    logError('render', error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <ErrorState onRestart={() => this.setState({ hasError: false })} />;
  }
}
