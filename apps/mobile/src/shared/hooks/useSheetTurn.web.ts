/** A browser can swap one sheet for another at once. */
export const useSheetTurn = (wanted: boolean): boolean => wanted;
