import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [{ name: 'large-text', tab: 'List', textScale: 2 }];
