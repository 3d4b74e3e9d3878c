import {
  createMailUrl,
  createPhoneUrl,
  createWebsiteUrl,
  type Place,
  type WheelchairAccess,
} from '@lookabout/domain';
import {
  mdiEmailOutline,
  mdiMapMarkerOutline,
  mdiPhone,
  mdiWeb,
  mdiWheelchairAccessibility,
} from '@mdi/js';
import type { ReactElement } from 'react';
import { useMessages } from '../page-context';
import { Icon } from './Icon';

interface ContactListProps extends Pick<Place, 'phone' | 'email' | 'website'> {
  address: string;
  wheelchair?: WheelchairAccess | null;
}

export function ContactList({
  address,
  phone,
  email,
  website,
  wheelchair,
}: ContactListProps): ReactElement | null {
  const messages = useMessages();
  const shortWebsite = website?.replace(/^https?:\/\/|\/$/g, '');
  const rows = [
    { iconPath: mdiMapMarkerOutline, text: address },
    { iconPath: mdiPhone, text: phone, url: createPhoneUrl(phone) },
    { iconPath: mdiEmailOutline, text: email, url: createMailUrl(email) },
    { iconPath: mdiWeb, text: shortWebsite, url: createWebsiteUrl(website) },
    { iconPath: mdiWheelchairAccessibility, text: wheelchair && messages.wheelchair[wheelchair] },
  ].filter((row) => row.text);
  if (rows.length === 0) return null;

  return (
    <ul className="contact-list">
      {rows.map(({ iconPath, text, url }) => (
        <li key={iconPath}>
          <Icon path={iconPath} />
          {url ? <a href={url}>{text}</a> : <span>{text}</span>}
        </li>
      ))}
    </ul>
  );
}
