import {
  drawBand,
  drawBox,
  drawGroup,
  drawLine,
  drawOval,
  drawPerson,
  drawRepeated,
  drawShape,
  drawTree,
  getWave,
} from './shapes';

function drawCar(x: number, y: number, scale: number, color: string): string {
  return drawGroup(
    x,
    y,
    scale,
    drawOval(0, 2, 66, 6, '#0004'),
    drawShape('M-62-10v-16q2-8 16-9l14-18h46l20 18q26 2 28 12v13z', color),
    drawShape('M-37-35l10-13h16v13zM-6-35v-13h18l14 13z', '#cfe4f2'),
    drawBox(55, -27, 7, 5, '#ffe9a8', 2),
    drawRepeated(
      2,
      index =>
        drawOval(index * 72 - 36, -9, 11, 11, '#20242b') +
        drawOval(index * 72 - 36, -9, 5, 5, '#b8bfc9'),
    ),
  );
}

function drawParkedCar(x: number, color: string): string {
  return drawGroup(
    x,
    214,
    1,
    drawOval(0, 1, 42, 6, '#0004'),
    drawBox(-32, -12, 13, 14, '#20242b', 3),
    drawBox(19, -12, 13, 14, '#20242b', 3),
    drawShape('M-31-34l8-24h46l8 24z', color),
    drawShape('M-25-36l6-17h38l6 17z', '#bcd6e8'),
    drawBox(-36, -36, 72, 29, color, 8),
    drawBox(-13, -22, 26, 8, '#20242b', 3),
    drawOval(-25, -24, 6, 4, '#fdf6dd'),
    drawOval(25, -24, 6, 4, '#fdf6dd'),
  );
}

export function drawCourtyard(phase: number): string {
  const swingX = 470 + 16 * getWave(phase, 5);
  return [
    drawBand(0, 200, '#9fcdf2', '#e4f1fa'),
    drawBox(20, 14, 380, 186, '#e8d5b9'),
    drawBox(400, 54, 240, 146, '#c9826b'),
    drawRepeated(24, index =>
      drawBox(
        40 + (index % 8) * 45,
        28 + Math.floor(index / 8) * 40,
        26,
        26,
        index % 5 ? '#7fa3c0' : '#f7e3a6',
        2,
      ),
    ),
    drawRepeated(15, index =>
      drawBox(
        420 + (index % 5) * 45,
        68 + Math.floor(index / 5) * 40,
        24,
        26,
        '#d9e8f2',
        2,
      ),
    ),
    drawBox(188, 154, 44, 46, '#3d556e'),
    drawBox(178, 148, 64, 7, '#6a7684'),
    drawBand(200, 160, '#8dbd6d', '#6aa657'),
    drawShape('M188 200h44l30 92H640v44H0V292H160z', '#d8d2c6'),
    drawOval(480, 262, 92, 19, '#e9cf9a'),
    drawLine(
      'M418 262l14-72h80l14 72M432 190l8 66M512 190l-6 66',
      '#d9534f',
      4,
    ),
    drawLine(`M460 191L${swingX - 10} 242h20L480 191`, '#46505c', 2),
    drawLine(
      'M296 250h62M296 259h62M292 269h70M300 269v12M354 269v12',
      '#8a5a3a',
      5,
    ),
    drawTree(78, 262, 1.35, getWave(phase, 3)),
    drawTree(600, 274, 1.15, getWave(phase, 3, 2)),
    drawPerson(
      ((phase + 0.35) % 1) * 720 - 40,
      320,
      1.1,
      '#1f6fc2',
      getWave(phase, 12),
    ),
  ].join('');
}

export function drawHallway(phase: number): string {
  const doorWidth = 38 * Math.min(1, Math.max(0.1, 0.6 - getWave(phase, 1)));
  return [
    drawBox(0, 0, 640, 360, '#e9e2d5'),
    drawShape('M0 0H640L450 60H190z', '#f7f4ee'),
    drawBand(230, 130, '#b3ab9f', '#8d867d'),
    drawRepeated(9, index =>
      drawLine(
        `M${160 + index * 40} 230L${index * 110 - 120} 360`,
        '#ffffff33',
        1.5,
      ),
    ),
    drawLine('M0 250H640M0 278H640M0 316H640', '#ffffff33', 1.5),
    drawBox(274, 98, 92, 132, '#6f7a86'),
    drawBox(282, 106, 76, 124, '#ffedbd'),
    drawBox(282, 106, doorWidth, 124, '#b8c1cb'),
    drawBox(358 - doorWidth, 106, doorWidth, 124, '#aab4bf'),
    drawBox(306, 80, 28, 12, '#27303a', 2),
    drawOval(320, 86, 3, 3, '#ff9800'),
    drawBox(400, 204, 24, 28, '#b5654a', 4),
    drawRepeated(5, index =>
      drawLine(
        `M412 204q${(index - 2) * 3}-26 ${(index - 2) * 10}-${44 - Math.abs(index - 2) * 8}`,
        '#478a50',
        6,
      ),
    ),
    drawPerson(
      120 + ((phase + 0.3) % 1) * 400,
      250,
      1.7,
      '#d9822b',
      0.8 * getWave(phase, 9),
    ),
    drawShape('M0 0L170 54V262L0 360z', '#cfd9d6'),
    drawShape('M640 0L470 54V262L640 360z', '#c2cecb'),
    drawShape('M44 86L124 98V289L44 335z', '#7b5238'),
    drawOval(110, 200, 3, 4, '#e9c877'),
    drawShape('M496 112L610 96V228L496 198z', '#4f7396'),
    drawLine(
      'M496 141L610 140M496 170L610 184M528 108V206M566 102V216',
      '#c2cecb',
      2,
    ),
    drawOval(320, 24, 54, 9, '#fff3c9'),
  ].join('');
}

export function drawParking(phase: number): string {
  const carColors = ['#c94a45', '#eef1f4', '', '#34507a', '#8b949e', '#3f8a6b'];
  return [
    drawBand(0, 150, '#8fbfe8', '#eef2f0'),
    drawRepeated(9, index =>
      drawBox(
        index * 74,
        30 + ((index * 37) % 50),
        62,
        130,
        index % 2 ? '#b7c6d6' : '#c9d3de',
      ),
    ),
    drawRepeated(5, index =>
      drawTree(50 + index * 138, 146, 0.8, getWave(phase, 3, index)),
    ),
    drawBox(0, 132, 640, 22, '#5d9558'),
    drawBand(152, 208, '#727983', '#4d535c'),
    drawRepeated(7, index =>
      drawLine(
        `M${44 + index * 92} 162L${2 + index * 106} 238`,
        '#f2f2eacc',
        3,
      ),
    ),
    ...carColors.map(
      (color, index) => color && drawParkedCar(68 + index * 101, color),
    ),
    drawRepeated(7, index => drawBox(index * 100 + 4, 338, 52, 5, '#f0d264')),
    drawLine('M270 156V96', '#4a525c', 3),
    drawBox(256, 72, 28, 28, '#1565c0', 4),
    drawLine('M266 94V79h5a4 4 0 0 1 0 9h-5', '#fff', 3),
    drawCar(((phase + 0.4) % 1) * 960 - 160, 312, 1.45, '#f0a92e'),
  ].join('');
}
