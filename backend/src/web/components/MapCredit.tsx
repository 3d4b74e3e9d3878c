import type { ReactElement } from 'react';
import { useMessages } from '../page-context';

export function MapCredit(): ReactElement {
  return <a href="https://www.openstreetmap.org/copyright">{useMessages().mapCredit}</a>;
}
