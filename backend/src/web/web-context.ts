import type { AppContext } from '../core/app-context';
import type { WebContent } from '../services/web-content';

/** What the routers of the web guide receive. */
export interface WebContext extends AppContext {
  /** Returns the content of the current revision. */
  getContent: () => Promise<WebContent>;
}
