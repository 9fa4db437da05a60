import { validateHeaderValue } from 'node:http';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  createDigestAuthorization,
  parseDigestHeader,
} from './httpAuthentication';

const quotedText = fc.stringMatching(/^[\w ,=:/+@.-]{1,40}$/);

test('a challenge parses alike in any order and spacing', () => {
  fc.assert(
    fc.property(
      fc.record({ realm: quotedText, nonce: quotedText, opaque: quotedText }),
      fc.shuffledSubarray(['realm', 'nonce', 'opaque'], { minLength: 3 }),
      fc.constantFrom(',', ', ', ' ,\t'),
      (parameters, names, separator) => {
        const fields = names.map(name => `${name}="${parameters[name]}"`);
        expect(
          parseDigestHeader(
            `Digest ${[...fields, 'Algorithm=MD5'].join(separator)}`,
          ),
        ).toEqual({ ...parameters, algorithm: 'MD5' });
      },
    ),
  );
});

test('any challenge gives no authorization, or a valid header', () => {
  const credentials = { username: 'admin', password: 'пароль' };
  fc.assert(
    fc.property(fc.string(), fc.string(), (realm, nonce) => {
      const authorization = createDigestAuthorization(
        `Digest realm=${realm}, nonce=${nonce}`,
        credentials,
        'GET',
        '/',
      );
      expect(() =>
        validateHeaderValue('Authorization', authorization ?? ''),
      ).not.toThrow();
    }),
  );
});
