import { drawCastleHill, drawCastleSteps, drawValley } from './castle-scenes';
import { drawChurchStreet, drawChurchyard, drawNave, drawPriory } from './church-scenes';
import { drawMuseumGallery } from './museum-gallery';
import { drawParkAvenue, drawParkPond } from './park-scenes';
import {
  drawBridgeArch,
  drawJubileeBridge,
  drawMillPool,
  drawMillWheel,
  drawOldBridge,
  drawQuay,
} from './river-scenes';
import { drawStation } from './station-scene';
import {
  drawGateStreet,
  drawGuildhallFront,
  drawMarketSquare,
  drawMarketStall,
  drawMuseumFront,
  drawWestGate,
} from './street-scenes';
import { drawCoffeeTable, drawDinnerTable } from './table-scenes';

/** The scenes that the `pictures` of a place can name. */
export const SCENES = {
  'bridge-arch': drawBridgeArch,
  'castle-hill': drawCastleHill,
  'castle-steps': drawCastleSteps,
  'church-street': drawChurchStreet,
  churchyard: drawChurchyard,
  'coffee-table': drawCoffeeTable,
  'dinner-table': drawDinnerTable,
  'gate-street': drawGateStreet,
  guildhall: drawGuildhallFront,
  'jubilee-bridge': drawJubileeBridge,
  'market-square': drawMarketSquare,
  'market-stall': drawMarketStall,
  mill: drawMillPool,
  'mill-wheel': drawMillWheel,
  museum: drawMuseumFront,
  'museum-gallery': drawMuseumGallery,
  'old-bridge': drawOldBridge,
  'park-avenue': drawParkAvenue,
  'park-pond': drawParkPond,
  'priory-ruins': drawPriory,
  quay: drawQuay,
  'rose-window': drawNave,
  station: drawStation,
  valley: drawValley,
  'west-gate': drawWestGate,
};
