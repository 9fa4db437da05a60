import { type FaqEntry, type Language, normalizeInput } from '@domivo/domain';

/** Makes "WiFi" equal "Wi-Fi" and "платеж" equal "платёж". */
function normalizeSearchText(text: string): string {
  return normalizeInput(text)
    .toLowerCase()
    .replace(/ё/g, 'е')
    .replace(/[-'’"“”«».,!?:;()]/g, '');
}

/** Returns the entries that contain every typed word, in any order. */
export function searchFaq(
  entries: FaqEntry[],
  language: Language,
  searchText: string,
): FaqEntry[] {
  const words = normalizeSearchText(searchText).split(' ');
  return entries.filter(({ question, answer }) => {
    const text = normalizeSearchText(
      `${question[language]} ${answer[language]}`,
    );
    return words.every(word => text.includes(word));
  });
}
