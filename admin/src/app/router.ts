import { createBrowserRouter } from 'react-router';
import { Layout } from './Layout';
import { AccountScreen } from './screens/AccountScreen';
import { CategoriesScreen } from './screens/CategoriesScreen';
import { ErrorScreen } from './screens/ErrorScreen';
import { FeedbackScreen } from './screens/FeedbackScreen';
import { ImportScreen } from './screens/ImportScreen';
import { NewPlaceScreen } from './screens/NewPlaceScreen';
import { NotFoundScreen } from './screens/NotFoundScreen';
import { OverviewScreen } from './screens/OverviewScreen';
import { PlaceScreen } from './screens/PlaceScreen';
import { PlacesScreen } from './screens/PlacesScreen';
import { TownScreen } from './screens/TownScreen';

const SCREEN_ROUTES = [
  { index: true, Component: OverviewScreen },
  { path: 'places', Component: PlacesScreen },
  { path: 'places/new', Component: NewPlaceScreen },
  { path: 'places/edit/:placeId', Component: PlaceScreen },
  { path: 'categories', Component: CategoriesScreen },
  { path: 'import', Component: ImportScreen },
  { path: 'town', Component: TownScreen },
  { path: 'feedback', Component: FeedbackScreen },
  { path: 'account', Component: AccountScreen },
  { path: '*', Component: NotFoundScreen },
];

export const router = createBrowserRouter(
  [{ Component: Layout, ErrorBoundary: ErrorScreen, children: SCREEN_ROUTES }],
  { basename: '/admin' },
);
