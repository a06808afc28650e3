/** Resolves once the current state is on screen. A frame callback runs before its frame is drawn. */
export function waitForPaint(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}
