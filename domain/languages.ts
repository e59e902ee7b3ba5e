export const LANGUAGES = ['de', 'fr', 'it', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Swiss German and Romansh speakers read German. */
const READS_GERMAN = ['gsw', 'rm'];

/** The first of a device's languages, given as tags such as `fr-CH`, that Gerla has. */
export function pickLanguage(tags: readonly string[]): Language {
  for (const tag of tags) {
    const [spoken = ''] = tag.toLowerCase().split(/[-_]/);
    const match = READS_GERMAN.includes(spoken) ? 'de' : LANGUAGES.find((known) => known === spoken);
    if (match) return match;
  }
  return 'en';
}
