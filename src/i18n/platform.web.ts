/** Screen readers and hyphenation follow the page's language. */
export function declareLanguage(language: string) {
  document.documentElement.lang = language;
}
