export const NOTICES = [
  {
    title: 'No hot water on Tuesday',
    body: 'We are replacing a valve in the basement of 12 Lipovaya Street. Hot water will be off from 10:00 to 16:00.\n\nPlease keep your taps closed. Afterwards the water may run rusty for a few minutes.',
    ageHours: 7.3,
  },
  {
    title: 'Lift inspection in entrance 2',
    body: 'The passenger lift will be out of service on Friday from 09:00 to 13:00 for its yearly inspection. The goods lift will run as usual.',
    ageHours: 58.6,
  },
  {
    title: 'Owners’ meeting',
    body: 'The annual meeting takes place on the last Saturday of this month at 12:00 in the courtyard.\n\nOn the agenda:\n1. Last year’s report.\n2. A new playground.\n3. Guest parking rules.\n\nPlease bring an identity document.',
    ageHours: 222.1,
  },
  {
    title: 'Send your readings by the 25th',
    body: 'Readings that reach us by the 25th go into that month’s bill. Without them we charge your average consumption.',
    ageHours: 491.8,
  },
];

/** `resolution` is in thousandths; the other numbers are in whole units. */
export const METERS = [
  {
    kind: 'cold_water',
    serial: '2104873',
    firstValue: 44,
    monthlyUse: 6.2,
    resolution: 1,
  },
  {
    kind: 'hot_water',
    serial: '2104911',
    firstValue: 27,
    monthlyUse: 3.6,
    resolution: 1,
  },
  {
    kind: 'electricity',
    serial: '0093552',
    firstValue: 5630,
    monthlyUse: 215,
    resolution: 100,
  },
] as const;

export const MANAGEMENT_REQUESTS = [
  {
    topic: 'electrical',
    text: 'The light on the fifth-floor landing has been out since Sunday.',
    ageHours: 300.4,
    status: 'done',
    reason: 'We replaced the lamp and the motion sensor.',
  },
  {
    topic: 'heating',
    text: 'The bedroom radiator is barely warm, while the others are hot.',
    ageHours: 33.7,
    status: 'in_progress',
    reason: 'A plumber will call you to arrange a visit.',
  },
] as const;
