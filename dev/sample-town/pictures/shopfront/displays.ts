import {
  mdiAirballoon,
  mdiBagSuitcase,
  mdiBaguette,
  mdiBicycle,
  mdiBookOpenPageVariant,
  mdiBottleTonicPlus,
  mdiCandy,
  mdiCheese,
  mdiClockOutline,
  mdiCoffee,
  mdiContentCut,
  mdiDramaMasks,
  mdiEarth,
  mdiFeather,
  mdiFlowerTulip,
  mdiFoodApple,
  mdiGift,
  mdiGlassMugVariant,
  mdiGlassWine,
  mdiHammer,
  mdiHanger,
  mdiIceCream,
  mdiKettle,
  mdiLamp,
  mdiMortarPestle,
  mdiPalette,
  mdiSailBoat,
  mdiShoeFormal,
  mdiShoeHeel,
  mdiSilverwareForkKnife,
  mdiTeddyBear,
  mdiToolbox,
  mdiViolin,
  mdiWateringCan,
} from '@mdi/js';
import { drawCrate } from '../../drawing/parts/street-furniture';
import { drawAt } from '../../drawing/svg';
import {
  createIconArticle,
  drawBooks,
  drawBottles,
  drawBouquet,
  drawBread,
  drawCake,
  drawCheese,
  drawGarment,
  drawIceCream,
  drawJar,
  drawMantelClock,
  drawParcel,
  drawTeapot,
  drawVase,
  type DrawArticle,
} from './goods';

export interface Display {
  /** The icon on the hanging sign. */
  emblemPath: string;
  /** `shelves` has rows of small articles, `showcase` one row of large ones, `tables` a counter and guests. */
  layout: 'shelves' | 'showcase' | 'tables';
  articles: DrawArticle[];
}

function defineDisplay(
  emblemPath: string,
  layout: Display['layout'],
  articles: DrawArticle[],
): Display {
  return { emblemPath, layout, articles };
}

const drawFruit: DrawArticle = (random) =>
  drawAt(0, 0, 1.45, drawCrate(random.pickItem([0, 1, 2, 3, 4])));

/** The window displays that the `shopfront` of a place can name. */
export const DISPLAYS = {
  antiques: defineDisplay(mdiClockOutline, 'shelves', [
    drawMantelClock,
    drawVase,
    drawMantelClock,
    createIconArticle(mdiLamp),
  ]),
  beer: defineDisplay(mdiGlassMugVariant, 'tables', [drawBottles]),
  bicycles: defineDisplay(mdiBicycle, 'showcase', [createIconArticle(mdiBicycle)]),
  books: defineDisplay(mdiBookOpenPageVariant, 'shelves', [drawBooks]),
  bread: defineDisplay(mdiBaguette, 'shelves', [drawBread, drawBread, drawBread, drawCake]),
  cheese: defineDisplay(mdiCheese, 'shelves', [drawCheese, drawCheese, drawJar]),
  clothes: defineDisplay(mdiHanger, 'showcase', [drawGarment]),
  coffee: defineDisplay(mdiCoffee, 'tables', [drawCake, drawJar]),
  dining: defineDisplay(mdiSilverwareForkKnife, 'tables', [drawBottles, drawVase]),
  flowers: defineDisplay(mdiFlowerTulip, 'shelves', [drawBouquet]),
  fruit: defineDisplay(mdiFoodApple, 'shelves', [drawFruit]),
  gifts: defineDisplay(mdiGift, 'shelves', [drawParcel, drawTeapot, drawParcel, drawJar]),
  haircuts: defineDisplay(mdiContentCut, 'showcase', [
    drawJar,
    createIconArticle(mdiContentCut),
    drawBouquet,
  ]),
  ices: defineDisplay(mdiIceCream, 'tables', [drawIceCream]),
  medicines: defineDisplay(mdiMortarPestle, 'shelves', [
    drawJar,
    createIconArticle(mdiMortarPestle),
    drawJar,
    createIconArticle(mdiBottleTonicPlus),
  ]),
  pottery: defineDisplay(mdiPalette, 'shelves', [drawVase, drawVase, drawTeapot]),
  shoes: defineDisplay(
    mdiShoeFormal,
    'shelves',
    [mdiShoeFormal, mdiShoeHeel].map(createIconArticle),
  ),
  stationery: defineDisplay(mdiFeather, 'shelves', [
    drawBooks,
    createIconArticle(mdiFeather),
    drawParcel,
  ]),
  sweets: defineDisplay(mdiCandy, 'shelves', [drawJar]),
  tea: defineDisplay(mdiKettle, 'tables', [drawTeapot, drawCake]),
  theatre: defineDisplay(mdiDramaMasks, 'showcase', [
    drawGarment,
    ...[mdiDramaMasks, mdiViolin].map(createIconArticle),
  ]),
  tools: defineDisplay(
    mdiHammer,
    'shelves',
    [mdiWateringCan, mdiToolbox, mdiHammer, mdiLamp].map(createIconArticle),
  ),
  toys: defineDisplay(mdiTeddyBear, 'shelves', [
    drawParcel,
    ...[mdiTeddyBear, mdiSailBoat].map(createIconArticle),
  ]),
  travel: defineDisplay(
    mdiEarth,
    'showcase',
    [mdiBagSuitcase, mdiAirballoon, mdiSailBoat].map(createIconArticle),
  ),
  wine: defineDisplay(mdiGlassWine, 'shelves', [drawBottles]),
};
