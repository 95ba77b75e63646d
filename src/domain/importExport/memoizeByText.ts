/** Caches `compute` by its argument. Names, codes and dates repeat across the rows of a file. */
export function memoizeByText<Result>(compute: (text: string) => Result): (text: string) => Result {
  const resultByText = new Map<string, Result>();
  return (text) => {
    const cachedResult = resultByText.get(text);
    if (cachedResult !== undefined) return cachedResult;

    const result = compute(text);
    resultByText.set(text, result);
    return result;
  };
}
