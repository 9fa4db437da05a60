import { INPUT_ERROR_CODES, PROBLEM_STATUSES } from '@domivo/domain';
import { TRANSLATIONS } from './translations';

/** Returns each key, without a plural suffix, with its text's placeholders. */
function listSignatures(node, path = ''): string[] {
  if (typeof node !== 'string') {
    return Object.entries(node).flatMap(([key, child]) =>
      listSignatures(child, `${path}.${key}`),
    );
  }
  const placeholders = node.match(/{{\w+}}/g)?.sort() ?? [];
  return [`${path.replace(/_(one|few|many|other)$/, '')} ${placeholders}`];
}

it('has the same keys and placeholders in English and Russian', () => {
  expect(new Set(listSignatures(TRANSLATIONS.ru))).toEqual(
    new Set(listSignatures(TRANSLATIONS.en)),
  );
});

it('words every error code of the API', () => {
  expect(Object.keys(TRANSLATIONS.en.errors)).toEqual(
    expect.arrayContaining(Object.keys(PROBLEM_STATUSES)),
  );
  expect(Object.keys(TRANSLATIONS.en.inputErrors)).toEqual(
    expect.arrayContaining(INPUT_ERROR_CODES),
  );
});
