import type { Coordinate } from '@lookabout/domain';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Camera: undefined;
  /** With `placeId`, the map centres on that place and selects it. */
  Map: { placeId: string } | undefined;
  List: undefined;
  Favourites: undefined;
  More: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  ShoppingGuide: undefined;
  PlaceDetail: { placeId: string };
  NoteEditor: { placeId: string };
  Directions: { placeId: string };
  /** `placeId` is the place at `origin`, if there is one. */
  LookAround: { origin: Coordinate; placeId?: string };
  /** With `placeId`, the form is filled in as a report about that place. */
  Contact: { placeId: string } | undefined;
  Appearance: undefined;
  Language: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;
