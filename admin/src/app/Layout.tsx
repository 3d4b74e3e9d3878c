import type { ReactElement } from 'react';
import { Outlet, ScrollRestoration } from 'react-router';
import { UnsavedChangesDialog } from '@/components/UnsavedChangesDialog';
import { useRefreshAfterMapImport } from '@/features/town';
import classes from './Layout.module.css';
import { Sidebar } from './Sidebar';

export function Layout(): ReactElement {
  useRefreshAfterMapImport();

  return (
    <div className={classes.layout}>
      <a href="#content" className={classes.skipLink}>
        Skip to content
      </a>
      <Sidebar />
      <main id="content" className={classes.content}>
        <Outlet />
      </main>
      <UnsavedChangesDialog />
      <ScrollRestoration />
    </div>
  );
}
