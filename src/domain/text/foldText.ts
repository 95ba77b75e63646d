const ASCII_PATTERN = /^[ -~]*$/;

/** Lowercases `text` and removes its accents. */
export function foldText(text: string): string {
  // On Hermes, `normalize` calls into the platform's Unicode library.
  if (ASCII_PATTERN.test(text)) return text.toLowerCase();
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}
