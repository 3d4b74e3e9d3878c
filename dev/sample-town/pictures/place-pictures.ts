import { applyLight, type Light } from '../drawing/light';
import { createSvgDocument } from '../drawing/svg';
import { createRandom } from '../random';
import type { Feature } from '../town-data';
import { PICTURE_HEIGHT, PICTURE_WIDTH, type Scene } from './backdrops';
import { drawShopfront } from './shopfront/shopfront';

export interface Picture {
  caption: string;
  svg: string;
}

function drawPicture(scene: Scene, light: Light, seed: number): string {
  const content = applyLight(light, 0, scene(light, createRandom(seed)));
  return createSvgDocument(PICTURE_WIDTH, PICTURE_HEIGHT, content);
}

/** Draws the `pictures` or the `shopfront` of `place`. `seed` varies their details. */
export function drawPlacePictures({ tags, pictures, shopfront }: Feature, seed: number): Picture[] {
  if (shopfront) {
    const scene: Scene = (_light, random) =>
      drawShopfront({ ...shopfront, name: tags.name }, random);
    return [
      { caption: `${tags.name} from the street`, svg: drawPicture(scene, shopfront.light, seed) },
    ];
  }
  return pictures.map(({ scene, light, caption }, index) => ({
    caption,
    svg: drawPicture(scene, light, seed + index),
  }));
}
