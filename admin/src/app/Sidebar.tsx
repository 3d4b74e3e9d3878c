import { Badge, Text, VisuallyHidden } from '@mantine/core';
import {
  mdiAccountCircleOutline,
  mdiCityVariantOutline,
  mdiMapMarkerMultipleOutline,
  mdiMessageTextOutline,
  mdiShapeOutline,
  mdiTableArrowUp,
  mdiViewDashboardOutline,
} from '@mdi/js';
import type { ReactElement, ReactNode } from 'react';
import { NavLink } from 'react-router';
import { Icon } from '@/components/Icon';
import { Wordmark } from '@/components/Wordmark';
import { useOverview } from '@/features/overview';
import { useTown } from '@/features/town';
import classes from './Sidebar.module.css';

interface SidebarLinkProps {
  to: string;
  icon: string;
  label: string;
  children?: ReactNode;
}

function SidebarLink({ to, icon, label, children }: SidebarLinkProps): ReactElement {
  return (
    <NavLink to={to} className={classes.link}>
      <Icon path={icon} />
      {label}
      {children}
    </NavLink>
  );
}

export function Sidebar(): ReactElement {
  const town = useTown().data;
  const undeliveredCount = useOverview().data?.undeliveredMessageCount ?? 0;

  return (
    <header className={classes.sidebar}>
      <div className={classes.stickyArea}>
        <div className={classes.brand}>
          <Wordmark />
          <Text size="sm" c="dimmed" truncate>
            {town ? `Guide to ${town.name}` : 'Town guide'}
          </Text>
        </div>
        <nav className={classes.links}>
          <SidebarLink to="/" icon={mdiViewDashboardOutline} label="Overview" />
          <SidebarLink to="/places" icon={mdiMapMarkerMultipleOutline} label="Places" />
          <SidebarLink to="/categories" icon={mdiShapeOutline} label="Categories" />
          <SidebarLink to="/import" icon={mdiTableArrowUp} label="Import, export" />
          <SidebarLink to="/town" icon={mdiCityVariantOutline} label="Town" />
          <SidebarLink to="/feedback" icon={mdiMessageTextOutline} label="Feedback">
            {undeliveredCount > 0 && (
              <Badge color="error" className={classes.count}>
                {undeliveredCount}
                <VisuallyHidden> not delivered</VisuallyHidden>
              </Badge>
            )}
          </SidebarLink>
          <SidebarLink to="/account" icon={mdiAccountCircleOutline} label="Account" />
        </nav>
      </div>
    </header>
  );
}
