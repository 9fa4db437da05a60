import {
  mdiAirplane,
  mdiAtom,
  mdiBank,
  mdiChartLine,
  mdiChefHat,
  mdiCity,
  mdiCompass,
  mdiDramaMasks,
  mdiEarth,
  mdiFilmstrip,
  mdiFlower,
  mdiImageFilterHdr,
  mdiLighthouse,
  mdiMovieOpen,
  mdiMusic,
  mdiPaw,
  mdiSoccer,
  mdiTeddyBear,
  mdiTrophy,
  mdiWhiteBalanceSunny,
} from '@mdi/js';
import type { Scene } from './loopFormat';

export type Show = [
  title: string,
  durationMinutes: number,
  description: string,
];

export interface Genre {
  scene: Scene;
  shows: Show[];
}

const GENERAL: Genre = {
  scene: 'studio',
  shows: [
    [
      'The Day in Brief',
      30,
      'The main stories from home and abroad, with the weather.',
    ],
    [
      'Open Studio',
      60,
      'Guests from theatre, science and sport answer viewers’ questions.',
    ],
    [
      'Five Right Answers',
      45,
      'Two families compete in a quiz where every mistake costs a turn.',
    ],
    [
      'Dinner for Four',
      45,
      'A chef cooks three courses from whatever is in a stranger’s fridge.',
    ],
    [
      'The Long Interview',
      75,
      'One guest, no script and time to finish a thought.',
    ],
    ['Room by Room', 50, 'Designers rebuild a small flat in a single weekend.'],
    ['On Stage', 90, 'A concert recording, introduced by the performers.'],
  ],
};
const NEWS: Genre = {
  scene: 'studio',
  shows: [
    [
      'World Report',
      60,
      'Correspondents on four continents explain the day’s events.',
    ],
    [
      'Market Hour',
      55,
      'Shares, currencies and what they mean for household budgets.',
    ],
    [
      'City Desk',
      35,
      'Transport, housing and the decisions of the city council.',
    ],
    ['News and Weather', 30, 'The headlines and a five-day forecast.'],
    ['Both Sides', 60, 'Two experts debate the question of the week.'],
    [
      'Tomorrow’s Technology',
      40,
      'Inventions that are about to leave the laboratory.',
    ],
  ],
};
const SPORT: Genre = {
  scene: 'pitch',
  shows: [
    [
      'Football: Harbour v Northside',
      115,
      'The league leaders visit a side that is unbeaten at home.',
    ],
    [
      'Goals of the Week',
      30,
      'Every goal of the round, with the viewers’ top five.',
    ],
    [
      'The Tactics Board',
      45,
      'Former coaches take the weekend’s matches apart.',
    ],
    [
      'Cup Classics',
      90,
      'A final from the archive, recalled by those who played in it.',
    ],
    [
      'Football: Rovers v Lakeside',
      115,
      'A derby that decides the last place in the play-offs.',
    ],
    ['The Academy', 40, 'A season with the youngest players of a big club.'],
  ],
};
const NATURE: Genre = {
  scene: 'landscape',
  shows: [
    [
      'Lakes of the North',
      55,
      'A journey under sail through the last weeks of summer.',
    ],
    [
      'Above the Clouds',
      60,
      'How plants, animals and people live at three thousand metres.',
    ],
    [
      'The Great Migration',
      50,
      'Cameras follow a flock of cranes across six countries.',
    ],
    ['Slow Roads', 45, 'Villages and valleys that the motorway has passed by.'],
    [
      'A Year in the Forest',
      80,
      'Four seasons in the life of one old pine and its tenants.',
    ],
    [
      'How Rivers Work',
      35,
      'From a glacier to the sea, explained by a geologist.',
    ],
  ],
};
const FILM: Genre = {
  scene: 'landscape',
  shows: [
    [
      'The Last Ferry',
      105,
      'Drama. Two strangers miss a boat and spend a night on an island.',
    ],
    [
      'A Summer at the Lake',
      95,
      'Comedy. Three sisters inherit a hotel with one permanent guest.',
    ],
    [
      'North Pass',
      120,
      'Adventure. A guide leads a rescue party into an early winter.',
    ],
    [
      'Letters to Vera',
      100,
      'Romance. A postman delivers a bag of mail forty years late.',
    ],
    [
      'Behind the Scenes',
      25,
      'Directors talk about the shot that took the longest.',
    ],
  ],
};
const CHILDREN: Genre = {
  scene: 'landscape',
  shows: [
    [
      'The Little Sailboat',
      25,
      'Pip sets out to find where the sun goes at night.',
    ],
    ['Mountain Friends', 30, 'A goat and a marmot open a post office.'],
    [
      'Why Is It So?',
      20,
      'Short answers to big questions about clouds, echoes and stars.',
    ],
    ['Captain Gull', 45, 'A treasure map turns out to be upside down.'],
    ['Draw with Us', 25, 'A boat, a lake and a sunset in ten lines.'],
  ],
};

const CHANNELS: [
  name: string,
  genre: Genre,
  color: string,
  iconPath: string,
][] = [
  ['Meridian One', GENERAL, '#1565c0', mdiWhiteBalanceSunny],
  ['Globe 24', NEWS, '#c62828', mdiEarth],
  ['Kickoff', SPORT, '#2e7d32', mdiSoccer],
  ['Highlands', NATURE, '#00838f', mdiImageFilterHdr],
  ['Picture Hall', FILM, '#4527a0', mdiMovieOpen],
  ['Little Bear', CHILDREN, '#ef6c00', mdiTeddyBear],
  ['Our City', NEWS, '#37474f', mdiCity],
  ['Lighthouse', GENERAL, '#0277bd', mdiLighthouse],
  ['Podium', SPORT, '#b8860b', mdiTrophy],
  ['Paws', NATURE, '#6d4c41', mdiPaw],
  ['Silver Reel', FILM, '#546e7a', mdiFilmstrip],
  ['Saffron', GENERAL, '#d84315', mdiChefHat],
  ['Far Away', NATURE, '#0288d1', mdiAirplane],
  ['Ticker', NEWS, '#1b5e20', mdiChartLine],
  ['Encore', GENERAL, '#ad1457', mdiMusic],
  ['Particle', NATURE, '#283593', mdiAtom],
  ['Footlights', FILM, '#6a1b9a', mdiDramaMasks],
  ['Epoch', GENERAL, '#795548', mdiBank],
  ['Young Explorer', CHILDREN, '#00897b', mdiCompass],
  ['Greenhouse', NATURE, '#558b2f', mdiFlower],
];

/** Invented channels, for which the fake media server publishes a guide. */
export const LINEUP = CHANNELS.map(([name, genre, color, iconPath], index) => ({
  number: index + 1,
  name,
  xmltvId: `${name.toLowerCase().replace(' ', '-')}.tv`,
  genre,
  color,
  iconPath,
}));
