import type { PropsWithChildren, ReactElement } from 'react';
import { Icon } from './Icon';

export function StateMessage({
  iconPath,
  children,
}: PropsWithChildren<{ iconPath: string }>): ReactElement {
  return (
    <div className="state-message">
      <span className="state-icon">
        <Icon path={iconPath} />
      </span>
      {children}
    </div>
  );
}
