import { expect, test } from 'vitest';

const files = import.meta.glob(['./*.json', '../features/*/*.json'], {
  eager: true,
  import: 'default',
});

/** Replaces each text with the set of its placeholders. */
const getStructure = file =>
  JSON.parse(JSON.stringify(file), (_key, value) =>
    typeof value === 'string' ? new Set(value.match(/%{\w+}/g)) : value,
  );

test.each(Object.keys(files).filter(path => path.endsWith('en.json')))(
  '%s has the same keys and placeholders in Russian',
  path => {
    expect(getStructure(files[path.replace('en.json', 'ru.json')])).toEqual(
      getStructure(files[path]),
    );
  },
);
