export { PANORAMA_HEIGHT, PANORAMA_UNITS_PER_DEGREE, PANORAMA_WIDTH } from './projection';
export { drawPanoramaSvg } from './draw-panorama';
