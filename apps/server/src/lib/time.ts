/** Epoch milliseconds. All of the server's time comes from one of these, never from SQL. */
export type Clock = () => number;

export function iso(instant: number): string {
  return new Date(instant).toISOString();
}

export function isoOrNull(instant: number | null | undefined): string | null {
  return instant == null ? null : iso(instant);
}
