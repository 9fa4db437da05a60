import fc from 'fast-check';
import { expect, test } from 'vitest';
import { EpgError } from './EpgError';
import { parseXmltv } from './xmltv';

const titles = fc.array(fc.stringMatching(/^[a-zА-я&<>"']{1,20}$/));

function createDocument(programmeTitles) {
  const elements = programmeTitles.map(title => {
    const text = title.replaceAll('&', '&amp;').replaceAll('<', '&#60;');
    return `<programme channel="1" start="202503041200"><title>${text}</title></programme>`;
  });
  return `<?xml version="1.0"?><tv>${elements.join('\n')}</tv>`;
}

async function readTitles(chunks) {
  const parsedTitles = [];
  for await (const { title } of parseXmltv(chunks)) {
    parsedTitles.push(title);
  }
  return parsedTitles;
}

test('the result does not depend on the chunk length', () =>
  fc.assert(
    fc.asyncProperty(
      titles,
      fc.integer({ min: 1, max: 50 }),
      async (expectedTitles, chunkLength) => {
        const chunks = createDocument(expectedTitles).match(
          new RegExp(`.{1,${chunkLength}}`, 'gs'),
        );
        expect(await readTitles(chunks)).toEqual(expectedTitles);
      },
    ),
  ));

test('a document that is cut at any position is refused', () =>
  fc.assert(
    fc.asyncProperty(
      titles.map(createDocument),
      fc.nat(),
      async (text, position) => {
        await expect(
          readTitles([text.slice(0, position % text.length)]),
        ).rejects.toThrow(EpgError);
      },
    ),
  ));
