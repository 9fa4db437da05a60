export const SCENE_WIDTH = 640;
export const SCENE_HEIGHT = 480;

function drawWindows(left: number, top: number, columnCount: number): string {
  return Array.from({ length: columnCount * 5 }, (_, index) => {
    const x = left + (index % columnCount) * 42;
    const y = top + Math.floor(index / columnCount) * 46;
    const fill = index % 5 === 2 ? '#ffe3a3' : '#8fb0c8';
    return `<rect x="${x}" y="${y}" width="22" height="28" rx="2" fill="${fill}"/>`;
  }).join('');
}

function drawTree(x: number, scale: number, swayDegrees: number): string {
  return `
    <g transform="translate(${x} 350) scale(${scale}) rotate(${swayDegrees})">
      <path d="M-7 0 -4-110H4L7 0Z" fill="#7a5a44"/>
      <circle cx="-34" cy="-112" r="42" fill="#5c9a5e"/>
      <circle cx="34" cy="-118" r="44" fill="#6aa866"/>
      <circle cy="-158" r="48" fill="#7fb973"/>
    </g>`;
}

function drawCourtyard(wave: number): string {
  return `
    <g filter="url(#defocus)">
      <rect x="-20" y="-20" width="680" height="520" fill="url(#sky)"/>
      <ellipse cx="${270 + wave * 3}" cy="44" rx="62" ry="14" fill="#fff" opacity=".8"/>
      <rect x="-20" y="50" width="215" height="290" fill="#ecd2b6"/>
      ${drawWindows(20, 72, 4)}
      <rect x="430" y="84" width="230" height="256" fill="#d9a58c"/>
      ${drawWindows(452, 104, 5)}
      <rect x="-20" y="330" width="680" height="60" fill="#93c07a"/>
      <rect x="-20" y="380" width="680" height="120" fill="#cfc8bd"/>
      ${drawTree(92, 1, wave)}
      ${drawTree(548, 0.9, -wave)}
    </g>`;
}

function drawHead(wave: number, isBlinking: boolean): string {
  const eyes = [298, 342].map(
    x => `
      <ellipse cx="${x}" cy="186" rx="5.5" ry="${isBlinking ? 1 : 6.5}" fill="#3a2a24"/>
      <path d="M${x - 10} 171q10-7 20 0" fill="none" stroke="#5a3626" stroke-width="3.5"/>`,
  );
  return `
    <g transform="rotate(${wave * 2.5} 320 260)" stroke-linecap="round">
      <path d="M248 190c-6-118 150-118 144 0l6 74q-78 30-156 0Z" fill="#6b3f2a"/>
      <path d="M300 236h40v50q-20 24-40 0Z" fill="#e2a682"/>
      <ellipse cx="320" cy="188" rx="57" ry="68" fill="#f4c3a0"/>
      <path d="M259 184c-10-92 130-98 122 0q-12-34-38-46-32 26-72 24Z" fill="#6b3f2a"/>
      ${eyes.join('')}
      <circle cx="285" cy="210" r="10" fill="#ee9484" opacity=".45"/>
      <circle cx="355" cy="210" r="10" fill="#ee9484" opacity=".45"/>
      <path d="M314 207q6 5 12 0" fill="none" stroke="#d6946f" stroke-width="3"/>
      <path d="M301 221q19 5 38 0c-5 21-33 21-38 0Z" fill="#fff" stroke="#c4574f" stroke-width="3" stroke-linejoin="round"/>
    </g>`;
}

function drawCourier(phase: number, wave: number): string {
  const armDegrees = Math.sin(phase * 6 * Math.PI) * 9;
  return `
    <g transform="translate(0 ${wave * 2})" stroke-linecap="round">
      <path d="M212 490V352q0-72 84-78h48q84 6 84 78v138Z" fill="#f0a63a"/>
      <path d="M296 274h48l-24 66Z" fill="#fdf6ea"/>
      <path d="m294 270-22 22 48 52Zm52 0 22 22-48 52Z" fill="#d98a22"/>
      ${drawHead(wave, phase > 0.6 && phase < 0.64)}
      <path d="m402 320 44 62" stroke="#f0a63a" stroke-width="46"/>
      <g transform="rotate(${armDegrees} 446 382)">
        <path d="m436 264-5-27m13 25-1-32m10 32 3-30m5 34 7-23m-33 39-16-16" stroke="#f4c3a0" stroke-width="10"/>
        <ellipse cx="448" cy="276" rx="19" ry="24" fill="#f4c3a0"/>
        <path d="m446 382 2-68" stroke="#e5982c" stroke-width="42"/>
      </g>
      <g transform="rotate(-4 290 430)">
        <rect x="216" y="372" width="164" height="124" rx="5" fill="#c9965e"/>
        <rect x="284" y="372" width="28" height="124" fill="#e6c897"/>
        <rect x="324" y="392" width="44" height="32" rx="2" fill="#fff"/>
        <path d="M331 402h30m-30 7h30m-30 7h18" stroke="#8a9199" stroke-width="2"/>
      </g>
      <path d="m230 328-32 104 22 22" fill="none" stroke="#e5982c" stroke-width="42" stroke-linejoin="round"/>
      <ellipse cx="246" cy="458" rx="26" ry="18" fill="#f4c3a0"/>
    </g>`;
}

/** Draws a courier who waves at the panel. `phase` runs from 0 to 1 and loops. */
export function drawVisitorScene(phase: number): string {
  const wave = Math.sin(phase * 2 * Math.PI);
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${SCENE_WIDTH}" height="${SCENE_HEIGHT}">
      <linearGradient id="sky" x2="0" y2="1">
        <stop stop-color="#9ccbf0"/><stop offset=".7" stop-color="#fdeed8"/>
      </linearGradient>
      <radialGradient id="vignette" r=".75">
        <stop offset=".6" stop-opacity="0"/><stop offset="1" stop-opacity=".4"/>
      </radialGradient>
      <filter id="defocus"><feGaussianBlur stdDeviation="2.5"/></filter>
      ${drawCourtyard(wave)}
      ${drawCourier(phase, wave)}
      <rect width="100%" height="100%" fill="url(#vignette)"/>
    </svg>`;
}
