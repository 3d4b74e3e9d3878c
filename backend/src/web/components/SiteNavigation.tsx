import { mdiShoppingOutline, mdiViewListOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { useMessages } from '../page-context';
import { SHOPPING_PATH, TOWN_PATH } from '../paths';
import { Icon } from './Icon';

export function SiteNavigation({ currentPath }: { currentPath?: string }): ReactElement {
  const messages = useMessages();
  const links = [
    { path: TOWN_PATH, iconPath: mdiViewListOutline, label: messages.places },
    { path: SHOPPING_PATH, iconPath: mdiShoppingOutline, label: messages.shoppingGuide },
  ];
  return (
    <nav className="site-navigation" aria-label={messages.mainNavigation}>
      {links.map(({ path, iconPath, label }) => (
        <a key={path} href={path} aria-current={path === currentPath}>
          <Icon path={iconPath} />
          {label}
        </a>
      ))}
    </nav>
  );
}
