import { applyLight, type Light } from '../drawing/light';
import { createSvgDocument } from '../drawing/svg';
import { createRandom } from '../random';
import type { Feature } from '../town-data';
import { PICTURE_HEIGHT, PICTURE_WIDTH, type Scene } from './backdrops';
import { drawShopfront } from './shopfront/shopfront';

interface Picture {
  caption: string;
  svg: string;
}

function drawPicture(scene: Scene, light: Light, seed: number): string {
  const content = applyLight(light, 0, scene(light, createRandom(seed)));
  return createSvgDocument(PICTURE_WIDTH, PICTURE_HEIGHT, content);
}

function getShopfrontPictures({ tags, shopfront }: Feature): Feature['pictures'] {
  if (!shopfront) return [];
  const scene: Scene = (light, random) =>
    drawShopfront({ ...shopfront, name: tags.name }, light, random);
  return [{ scene, light: shopfront.light, caption: `${tags.name} from the street` }];
}

/** Draws the `shopfront` and then the `pictures` of `place`. `seed` varies their details. */
export function drawPlacePictures(place: Feature, seed: number): Picture[] {
  return [...getShopfrontPictures(place), ...place.pictures].map(
    ({ scene, light, caption }, index) => ({
      caption,
      svg: drawPicture(scene, light, seed + index),
    }),
  );
}
