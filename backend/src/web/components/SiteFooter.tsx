import type { ReactElement } from 'react';
import type { TownRecord } from '../../services/town-settings';
import { useMessages } from '../page-context';
import { GEOJSON_PATH, LEGAL_PAGES } from '../paths';
import { ContactList } from './ContactList';
import { MapCredit } from './MapCredit';

export function SiteFooter({ town }: { town: TownRecord }): ReactElement {
  const messages = useMessages();
  return (
    <footer className="site-footer">
      <div className="container">
        <div>
          <p className="display-text">{town.name}</p>
          <p>{town.operatorName || messages.townGuide}</p>
        </div>
        <ContactList
          address={town.operatorAddress}
          phone={town.operatorPhone}
          email={town.operatorEmail}
          website={town.operatorWebsite}
        />
        <div className="footer-links">
          {LEGAL_PAGES.filter(({ field }) => town[field]).map(({ path, field }) => (
            <a key={path} href={path}>
              {messages[field]}
            </a>
          ))}
          <a href={GEOJSON_PATH}>{messages.geoJson}</a>
          <MapCredit />
        </div>
      </div>
    </footer>
  );
}
