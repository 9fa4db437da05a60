import { DAY_MS, MINUTE_MS } from '@domivo/domain';
import { LINEUP, type Show } from './lineup';

const GUIDE_RADIUS_MS = 5 * DAY_MS;

export function formatXmltvTime(timeMs: number): string {
  return `${new Date(timeMs).toISOString().replace(/\D/g, '').slice(0, 14)} +0000`;
}

export function formatProgramme(
  xmltvId: string,
  startMs: number,
  [title, durationMinutes, description]: Show,
): string {
  const start = formatXmltvTime(startMs);
  const stop = formatXmltvTime(startMs + durationMinutes * MINUTE_MS);
  return `<programme channel="${xmltvId}" start="${start}" stop="${stop}"><title>${title}</title><desc>${description}</desc></programme>\n`;
}

/** An XMLTV file of the days around now. A programme's time never changes. */
export function formatGuide(): string {
  const firstMs = Date.now() - GUIDE_RADIUS_MS;
  const elements: string[] = [];
  for (const { xmltvId, number, genre } of LINEUP) {
    const cycleMs = genre.shows.reduce(
      (totalMs, show) => totalMs + show[1] * MINUTE_MS,
      0,
    );
    // The offset keeps the channels of one genre on different shows.
    let timeMs = firstMs - ((firstMs + number * 85 * MINUTE_MS) % cycleMs);
    while (timeMs < firstMs + 2 * GUIDE_RADIUS_MS) {
      for (const show of genre.shows) {
        elements.push(formatProgramme(xmltvId, timeMs, show));
        timeMs += show[1] * MINUTE_MS;
      }
    }
  }
  return `<?xml version="1.0" encoding="UTF-8"?>\n<tv>\n${elements.join('')}</tv>\n`;
}
