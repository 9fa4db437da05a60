import { expect, test } from 'vitest';
import { seedHelp } from '../../../../dev/seed/help';
import { startTestBackend } from '../../../../dev/testing/testBackend';

const backend = await startTestBackend();
const admin = await backend.createStaff('admin');
const TEXT = { en: '<b>Text</b>', ru: 'Текст' };
const ENTRY = { topic: 'tv', question: TEXT, answer: TEXT, position: 15 };

test('anyone reads what staff have published, in their order', async () => {
  await seedHelp(backend);
  await admin.api.post('/staff/faq-entries', {
    ...ENTRY,
    answer: { ...TEXT, ru: ' Текст\u0000\ud800' },
  });
  const text = { en: 'a'.repeat(20_000), ru: 'я'.repeat(20_000) };
  await admin.api.put('/staff/privacy-policy/current', { text });

  const { body } = await backend.api.get('/help');
  expect(body.faqEntries[1]).toMatchObject(ENTRY);
  expect(body.contacts).toHaveLength(2);
  expect(body.privacyPolicy).toEqual({ text });
});

test('a text is required in both languages', async () => {
  const { body } = await admin.api.post('/staff/faq-entries', {
    ...ENTRY,
    question: { en: 'Why?', ru: ' ' },
  });
  expect(body.errors).toEqual([{ field: 'question.ru', code: 'required' }]);
});
