import type { Router } from '../router';

export const routeRouter: Router = () => undefined;
