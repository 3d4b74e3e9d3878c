import type { Router } from '../router';

export const tilesRouter: Router = () => undefined;
