// One style throughout, the same as in the server's messages.
const GROUPED = new Intl.NumberFormat("en-US");

/** 12,500 */
export function formatNumber(value: number): string {
  return GROUPED.format(value);
}

/** "1 pass", "3 passes" */
export function plural(count: number, one: string, many = `${one}s`): string {
  return `${formatNumber(count)} ${count === 1 ? one : many}`;
}

/** 1st, 12th, 23rd */
export function ordinal(place: number): string {
  const isTeen = Math.floor(place / 10) % 10 === 1;
  return place + ((!isTeen && ["th", "st", "nd", "rd"][place % 10]) || "th");
}
