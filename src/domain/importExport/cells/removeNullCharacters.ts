/** expo-sqlite on iOS truncates a stored text at its first U+0000. */
export function removeNullCharacters(text: string): string {
  return text.includes('\0') ? text.split('\0').join('') : text;
}
