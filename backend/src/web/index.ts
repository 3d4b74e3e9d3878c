import type { Router } from '../api/router';

export const webRouter: Router = () => undefined;
