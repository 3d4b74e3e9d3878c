import type { Router } from '../../router';

export const adminRouter: Router = () => undefined;
