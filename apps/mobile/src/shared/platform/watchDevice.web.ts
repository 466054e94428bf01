/** TanStack Query watches a browser's visibility and connection by itself. */
export function watchDevice(): void {}
