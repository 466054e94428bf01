/** Crashlytics has no web version, and the browser's console already shows the error. */
export const reportError: (error: unknown) => void = () => {};
