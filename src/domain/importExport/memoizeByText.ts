/**
 * Caches `compute` by its argument. Names, codes and dates repeat across the rows of a file, mostly
 * in adjacent rows, where a comparison is cheaper than hashing the text.
 */
export function memoizeByText<Result>(compute: (text: string) => Result): (text: string) => Result {
  const entryByText = new Map<string, { text: string; result: Result }>();
  let lastEntry: { text: string; result: Result } | undefined;
  return (text) => {
    if (lastEntry?.text !== text) lastEntry = entryByText.get(text);
    if (lastEntry === undefined) {
      lastEntry = { text, result: compute(text) };
      entryByText.set(text, lastEntry);
    }
    return lastEntry.result;
  };
}
