import { THEME_COLORS, THEME_NAMES } from '@lookabout/domain';
import { useContext, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { FAVICON, FONT_PACKAGES, STYLESHEET } from '../assets';
import { GuideContext, useLanguage, useMessages } from '../page-context';
import { TOWN_PATH } from '../paths';
import { SiteFooter } from './SiteFooter';
import { SiteNavigation } from './SiteNavigation';

const PRODUCT_NAME = 'Lookabout';

interface LayoutProps extends PropsWithChildren {
  title: string;
  /** A page without it is excluded from search engines. */
  metadata?: ReactNode;
  /** The link that the navigation marks as current. */
  navigationPath?: string;
}

export function Layout({ title, metadata, navigationPath, children }: LayoutProps): ReactElement {
  const language = useLanguage();
  const messages = useMessages();
  const town = useContext(GuideContext)?.town;
  return (
    <html lang={language}>
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{`${title} · ${town?.name ?? PRODUCT_NAME}`}</title>
        {metadata || <meta name="robots" content="noindex" />}
        {THEME_NAMES.map((theme) => (
          <meta
            key={theme}
            name="theme-color"
            media={`(prefers-color-scheme: ${theme})`}
            content={THEME_COLORS[theme].surface}
          />
        ))}
        <link rel="icon" href={FAVICON.path} type={FAVICON.contentType} />
        <link rel="stylesheet" href={STYLESHEET.path} />
        {FONT_PACKAGES.map(({ path }) => (
          <link key={path} rel="stylesheet" href={`${path}/index.css`} />
        ))}
      </head>
      <body>
        <header className="site-header">
          <div className="container">
            <a className="button skip-link" href="#content">
              {messages.skipToContent}
            </a>
            <a className="wordmark display-text" href={TOWN_PATH}>
              <img src={FAVICON.path} alt="" width={32} height={32} />
              {PRODUCT_NAME}
            </a>
            {town && <SiteNavigation currentPath={navigationPath} />}
          </div>
        </header>
        <main id="content">{children}</main>
        {town && <SiteFooter town={town} />}
      </body>
    </html>
  );
}
