import {
  drawBand,
  drawBox,
  drawGroup,
  drawLine,
  drawOval,
  drawPerson,
  drawRepeated,
  drawShape,
  getWave,
} from './shapes';

export function drawStudio(phase: number): string {
  const eyeHeight = getWave(phase, 3) > 0.99 ? 0.4 : 2.2;
  return [
    drawBand(0, 360, '#0b1f4b', '#1d4f9c'),
    drawRepeated(16, index => {
      const top = 170 - ((index * 47) % 80);
      return (
        drawBox(index * 41, top, 36, 200, '#0f2a5e') +
        drawRepeated(12, light =>
          drawBox(
            index * 41 + 6 + (light % 3) * 9,
            top + 10 + Math.floor(light / 3) * 18,
            5,
            8,
            (index + light * 5) % 4 ? '#2c559b' : '#ffd98a',
          ),
        )
      );
    }),
    drawRepeated(6, index => drawOval(70 + index * 100, 0, 22, 9, '#cfe6ff')),
    drawBox(346, 46, 248, 158, '#8fc4ff', 12),
    drawBox(350, 50, 240, 150, '#123a7d', 9),
    drawOval(415, 125, 48, 48, '#2f8be6'),
    drawRepeated(6, index => {
      const radius = 48 * Math.cos(Math.PI * ((index / 6 + phase) % 1));
      return drawLine(
        `M415 77A${Math.abs(radius)} 48 0 0 ${radius > 0 ? 1 : 0} 415 173`,
        '#bfe0ff',
        1.2,
      );
    }),
    drawLine('M367 125h96M374 101h82M374 149h82', '#bfe0ff', 1.2),
    drawRepeated(5, index => {
      const height = 36 + index * 11 + 10 * getWave(phase, 2, index);
      return drawBox(
        484 + index * 19,
        172 - height,
        12,
        height,
        index === 4 ? '#ff9800' : '#7cc0ff',
        3,
      );
    }),
    drawShape('M138 280q0-84 40-92h54q40 8 40 92z', '#c8384a'),
    drawShape('M188 188h34l-17 54z', '#fff'),
    drawGroup(
      205 + 2 * getWave(phase, 2),
      142 + getWave(phase, 5),
      1,
      drawBox(-35, -40, 70, 86, '#43281c', 32),
      drawBox(-9, 20, 18, 34, '#e5b088', 8),
      drawOval(0, 0, 25, 30, '#f2c29b'),
      drawShape(
        'M-28-2q2-36 30-33q26 2 26 33q-10-10-16-22q-16 16-40 22',
        '#43281c',
      ),
      drawOval(-9, 1, 2.2, eyeHeight, '#2b1d18'),
      drawOval(9, 1, 2.2, eyeHeight, '#2b1d18'),
      drawOval(0, 17, 6, 2.2 + 1.4 * getWave(phase, 31), '#b4454a'),
    ),
    drawShape('M60 282h520l-24 78H84z', '#0e2f6b'),
    drawBox(36, 266, 568, 18, '#eaf2fc', 9),
    drawBox(70, 306, 500, 4, '#ff9800'),
    drawShape('M290 266l8-42h64l-8 42z', '#b9c7d9'),
  ].join('');
}

export function drawPitch(phase: number): string {
  const ballX = 320 + 190 * getWave(phase, 1);
  const ballY = 240 + 45 * getWave(phase, 2, 1);
  const crowdColors = ['#d9534f', '#dfe6f0', '#4a7fd0', '#e9b949', '#61708a'];
  return [
    drawBand(0, 100, '#101a30', '#2b3a58'),
    drawRepeated(240, index =>
      drawOval(
        (index % 48) * 13.5 + (Math.floor(index / 48) % 2) * 6,
        18 + Math.floor(index / 48) * 14,
        4,
        5,
        `${crowdColors[((index * index) % 13) % 5]}aa`,
      ),
    ),
    drawRepeated(8, index =>
      drawBox(index * 80, 88, 80, 18, index % 2 ? '#1565c0' : '#f4f6f8'),
    ),
    drawBand(106, 254, '#2f8f46', '#46b257'),
    drawRepeated(6, index =>
      drawShape(
        `M${index * 112 - 16} 106h56L${index * 170 - 105} 360h-85z`,
        '#ffffff14',
      ),
    ),
    drawLine(
      'M70 124H570L660 340H-20zM320 124V340M52 168H140L112 280H5M588 168H500L528 280H635M250 220a70 32 0 1 0 140 0a70 32 0 1 0-140 0',
      '#ffffffcc',
      2,
    ),
    drawLine('M41 194v-44L19 198v50M599 194v-44l22 48v50', '#fff', 4),
    drawRepeated(12, index => {
      const y = 150 + index * 15;
      const x =
        140 +
        ((index * 151) % 370) +
        62 * getWave(phase, 1, index * 0.15 - 1) +
        12 * getWave(phase, 3, index);
      return drawPerson(
        x,
        y,
        y / 400 + 0.1,
        index % 2 ? '#e53935' : '#f5f7fa',
        getWave(phase, 18, index),
      );
    }),
    drawOval(ballX, ballY + 5, 6, 2, '#0004'),
    drawOval(ballX, ballY - 26 * Math.abs(getWave(phase, 4)), 5, 5, '#fff'),
  ].join('');
}

export function drawLandscape(phase: number): string {
  return [
    drawBand(0, 240, '#5b8fd6', '#ffd9a8'),
    drawOval(450, 122, 52, 52, '#fff3d133'),
    drawOval(450, 122, 30, 30, '#fff6dc'),
    drawRepeated(3, index =>
      drawGroup(
        90 + index * 225 + 18 * getWave(phase, 1, index),
        46 + (index % 2) * 22,
        1,
        drawBox(-45, 0, 90, 16, '#f4f3f8', 8),
        drawOval(-8, 0, 22, 14, '#f4f3f8'),
      ),
    ),
    drawShape(
      'M0 240V170L70 120l50 40l80-84l100 110l50-36l80 56l110-76l100 60v50z',
      '#8186b8',
    ),
    drawShape('M200 76l34 37l-20-5l-12 14l-14-15l-24 7z', '#fdf4f0'),
    drawShape('M0 240V196q80-34 170 8t220 14t250-14v36z', '#4d6796'),
    drawBand(238, 122, '#f0c9a6', '#2f6ca3'),
    drawRepeated(8, index => {
      const width = 44 + index * 9 + 14 * getWave(phase, 4, index * 2);
      return drawBox(
        450 - width / 2,
        245 + index * 11,
        width,
        2.5,
        '#fff6dc99',
        1,
      );
    }),
    drawGroup(
      320 + 50 * getWave(phase, 1),
      286 + 1.5 * getWave(phase, 5),
      1,
      drawShape('M-28 0h56l-10 11h-38z', '#7a3b2e'),
      drawShape('M0-3v-58l28 58zM-4-3v-46l-20 46z', '#fffaf2'),
    ),
    drawRepeated(4, index => {
      const wingY = 4 * getWave(phase, 20, index);
      return drawGroup(
        phase * 800 - 40 - index * 26,
        96 + ((index * 17) % 30),
        1,
        drawLine(`M-8 ${wingY}Q-4-4 0 0Q4-4 8 ${wingY}`, '#34405e', 1.6),
      );
    }),
    drawShape('M0 360V290q130 6 240 70z', '#1d3f3f'),
    drawRepeated(4, index =>
      drawGroup(
        20 + index * 40,
        304 + index * 9,
        1.3 - index * 0.2,
        drawShape(
          'M0-100l16 34h-8l16 32h-9l17 34h-64l17-34h-9l16-32h-8z',
          '#173536',
        ),
      ),
    ),
  ].join('');
}
