import camera from './camera.json';
import common from './common.json';
import directions from './directions.json';
import favourites from './favourites.json';
import feedback from './feedback.json';
import location from './location.json';
import map from './map.json';
import places from './places.json';
import settings from './settings.json';
import sync from './sync.json';

export const en = {
  camera,
  common,
  directions,
  favourites,
  feedback,
  location,
  map,
  places,
  settings,
  sync,
};
