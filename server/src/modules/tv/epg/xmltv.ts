import { Parser } from 'htmlparser2';
import { EpgError } from './EpgError';

/** Text beyond this length in one element is dropped. */
const MAX_TEXT_LENGTH = 10_000;

/** The zone names that have one meaning in XMLTV files, as UTC offsets. */
const NAMED_OFFSETS: Record<string, string | undefined> = {
  Z: '+0000',
  UT: '+0000',
  UTC: '+0000',
  GMT: '+0000',
  BST: '+0100',
  CET: '+0100',
  CEST: '+0200',
  EET: '+0200',
  EEST: '+0300',
  MSK: '+0300',
};

/** A `programme` element as written, with its first `title` and `desc`. */
export interface XmltvProgramme {
  channel: string;
  start: string;
  stop: string;
  title: string;
  desc: string;
}

/** Parses "YYYYMMDDhhmm[ss] [zone]" into Unix milliseconds, or NaN. The default zone is UTC. */
export function parseXmltvTime(text: string): number {
  const [, year, month, day, hour, minute, second = '00', zone = 'UTC'] =
    /^(\d{4})(\d\d)(\d\d)(\d\d)(\d\d)(\d\d)?\s*([A-Z]+|[+-]\d\d:?\d\d)?$/.exec(
      text.trim(),
    ) ?? [];
  const date = `${year}-${month}-${day}`;
  // Date.parse moves 31 February into March.
  if (new Date(date).getUTCDate() !== Number(day)) {
    return NaN;
  }
  const offset = (NAMED_OFFSETS[zone] ?? zone).replace(/:?(\d\d)$/, ':$1');
  return Date.parse(`${date}T${hour}:${minute}:${second}${offset}`);
}

/** Yields the programmes of a document, and throws EpgError unless it is whole. */
export async function* parseXmltv(
  textChunks: AsyncIterable<string>,
): AsyncGenerator<XmltvProgramme> {
  const completedProgrammes: XmltvProgramme[] = [];
  let rootName: string | undefined;
  let isRootClosed = false;
  let programme: XmltvProgramme | null = null;
  let textField: 'title' | 'desc' | null = null;

  const parser = new Parser(
    {
      onopentag(name, { channel = '', start = '', stop = '' }) {
        rootName ??= name;
        isRootClosed = false;
        if (rootName !== 'tv') {
          throw new EpgError('not_xmltv');
        }
        if (name === 'programme') {
          programme = { channel, start, stop, title: '', desc: '' };
        } else if (
          (name === 'title' || name === 'desc') &&
          !programme?.[name].trim()
        ) {
          textField = name;
        }
      },
      ontext(text) {
        if (programme && textField) {
          programme[textField] = (programme[textField] + text).slice(
            0,
            MAX_TEXT_LENGTH,
          );
        }
      },
      onclosetag(name) {
        isRootClosed = name === 'tv';
        if (name === textField) {
          textField = null;
        } else if (name === 'programme' && programme) {
          completedProgrammes.push(programme);
          programme = null;
        }
      },
    },
    { xmlMode: true },
  );
  // parser.end() is not called: it would close the elements of a truncated file.
  for await (const text of textChunks) {
    parser.write(text);
    yield* completedProgrammes.splice(0);
  }
  if (!isRootClosed) {
    throw new EpgError(rootName ? 'truncated' : 'not_xmltv');
  }
}
