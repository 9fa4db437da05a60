// SVG fragments on a 640 by 360 canvas. `phase` runs from 0 to 1 over a loop.

export type SceneRenderer = (phase: number) => string;

/** A sine that completes `cycleCount` cycles in a loop. */
export function getWave(phase: number, cycleCount: number, offset = 0): number {
  return Math.sin(2 * Math.PI * phase * cycleCount + offset);
}

export function drawRepeated(
  count: number,
  drawItem: (index: number) => string,
): string {
  return Array.from({ length: count }, (_, index) => drawItem(index)).join('');
}

export function drawBox(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  radius = 0,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export function drawOval(
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  fill: string,
): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}"/>`;
}

export function drawShape(path: string, fill: string): string {
  return `<path d="${path}" fill="${fill}"/>`;
}

export function drawLine(path: string, stroke: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round"/>`;
}

export function drawGroup(
  x: number,
  y: number,
  scale: number,
  ...parts: string[]
): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})">${parts.join('')}</g>`;
}

/** A full-width band with a vertical gradient. */
export function drawBand(
  y: number,
  height: number,
  topColor: string,
  bottomColor: string,
): string {
  return `<linearGradient id="band${y}" x2="0" y2="1"><stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/></linearGradient>${drawBox(0, y, 640, height, `url(#band${y})`)}`;
}

/** A figure whose feet are at (`x`, `y`). `stride` runs from -1 to 1. */
export function drawPerson(
  x: number,
  y: number,
  scale: number,
  color: string,
  stride: number,
): string {
  return drawGroup(
    x,
    y,
    scale,
    drawOval(0, 1, 13, 3, '#0003'),
    drawLine(`M${stride * 9} -2L0 -26L${-stride * 9} -2`, '#263248', 6),
    drawLine(`M${stride * 12} -27L0 -45L${-stride * 12} -27`, color, 5),
    drawBox(-7, -50, 14, 27, color, 6),
    drawOval(0, -59, 7, 7, '#4a3228'),
    drawOval(1, -57, 6, 6, '#f2c29b'),
  );
}

export function drawTree(
  x: number,
  y: number,
  scale: number,
  sway: number,
): string {
  return drawGroup(
    x,
    y,
    scale,
    drawOval(6, 0, 38, 7, '#0002'),
    drawBox(-4, -50, 8, 50, '#6d4c36'),
    drawOval(sway - 18, -62, 26, 23, '#3f7d4a'),
    drawOval(sway + 19, -64, 25, 23, '#478a50'),
    drawOval(sway * 2, -86, 29, 27, '#5aa05c'),
  );
}
