import type { ReactElement } from 'react';
import { Outlet, ScrollRestoration } from 'react-router';
import { useMapImportCompletion } from '@/features/town';
import classes from './Layout.module.css';
import { NavigationGuard } from './NavigationGuard';
import { Sidebar } from './Sidebar';

export function Layout(): ReactElement {
  useMapImportCompletion();

  return (
    <div className={classes.layout}>
      <a href="#content" className={classes.skipLink}>
        Skip to content
      </a>
      <Sidebar />
      <main id="content" className={classes.content}>
        <Outlet />
      </main>
      <NavigationGuard />
      <ScrollRestoration />
    </div>
  );
}
