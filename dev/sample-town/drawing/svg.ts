/** SVG elements in painting order. A part has its origin on the ground, with negative y above it. */
export type Markup = string | Markup[];

export function joinMarkup(markup: Markup): string {
  return typeof markup === 'string' ? markup : markup.map(joinMarkup).join('');
}

/** Returns an SVG file, with its numbers truncated to two decimals. */
export function createSvgDocument(width: number, height: number, content: Markup): string {
  const body = joinMarkup(content).replace(/(\.\d\d)\d+/g, '$1');
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}" stroke-linecap="round" stroke-linejoin="round" fill-rule="evenodd">${body}</svg>`;
}

export function drawRect(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
): string {
  return drawPath(`M${x} ${y}h${width}v${height}h${-width}z`, fill);
}

export function drawPath(path: string, fill: string): string {
  return `<path d="${path}" fill="${fill}"/>`;
}

export function drawLine(path: string, color: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}"/>`;
}

export function drawCircle(x: number, y: number, radius: number, fill: string): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
}

export function drawEllipse(x: number, y: number, rx: number, ry: number, fill: string): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}"/>`;
}

/** Derives an id from a definition's content, so that two definitions with one id are equal. */
function getDefinitionId(content: string): string {
  return content.replace(/[^\w-]/g, '_');
}

/** Fills `path` with `colors`, evenly spaced from top to bottom. */
export function drawGradient(path: string, colors: string[]): Markup {
  const id = getDefinitionId(`gradient${colors.join()}`);
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return [
    `<linearGradient id="${id}" x2="0" y2="1">`,
    stops,
    '</linearGradient>',
    drawPath(path, `url(#${id})`),
  ];
}

export function drawGlow(x: number, y: number, radius: number, color: string): Markup {
  const id = getDefinitionId(`glow${color}`);
  const stops = [0.8, 0.32, 0.1, 0].map(
    (opacity, index) =>
      `<stop offset="${index / 3}" stop-color="${color}" stop-opacity="${opacity}"/>`,
  );
  return [
    `<radialGradient id="${id}">`,
    stops,
    '</radialGradient>',
    drawCircle(x, y, radius, `url(#${id})`),
  ];
}

export function drawAt(x: number, y: number, scale: number, content: Markup): Markup {
  return [`<g transform="translate(${x} ${y}) scale(${scale})">`, content, '</g>'];
}

export function drawScaled(scaleX: number, scaleY: number, content: Markup): Markup {
  return [`<g transform="scale(${scaleX} ${scaleY})">`, content, '</g>'];
}

export function drawMirrored(content: Markup): Markup {
  return drawScaled(-1, 1, content);
}

export function drawRotated(angleDeg: number, content: Markup): Markup {
  return [`<g transform="rotate(${angleDeg})">`, content, '</g>'];
}

export function drawTranslucent(opacity: number, content: Markup): Markup {
  return [`<g opacity="${opacity}">`, content, '</g>'];
}

export function drawClipped(path: string, content: Markup): Markup {
  const id = getDefinitionId(`clip${path}`);
  return [
    `<clipPath id="${id}"><path d="${path}"/></clipPath><g clip-path="url(#${id})">`,
    content,
    '</g>',
  ];
}

export function drawSeries(count: number, drawItem: (index: number) => Markup): Markup {
  return Array.from({ length: count }, (_, index) => drawItem(index));
}

/** Draws `count` copies of `content`, evenly rotated about the origin. */
export function drawRadially(count: number, content: Markup): Markup {
  return drawSeries(count, (index) => drawRotated((360 * index) / count, content));
}

export function getCirclePath(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
}

export function getRoundArchPath(x: number, baseY: number, width: number, height: number): string {
  const radius = width / 2;
  return `M${x - radius} ${baseY}v${radius - height}a${radius} ${radius} 0 0 1 ${width} 0V${baseY}z`;
}

export function getPointedArchPath(
  x: number,
  baseY: number,
  width: number,
  height: number,
): string {
  const rise = width * 0.85;
  const arc = `a${width} ${width} 0 0 1 ${width / 2}`;
  return `M${x - width / 2} ${baseY}v${rise - height}${arc} ${-rise}${arc} ${rise}V${baseY}z`;
}

export function getPolygonPath(points: number[][]): string {
  return `M${points.join(' ')}z`;
}
