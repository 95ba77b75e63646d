/** Resolves after the next frame, so that a busy state shows before synchronous work starts. */
export function waitForNextFrame(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 0)));
}
