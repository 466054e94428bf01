/**
 * A copy of an error that is safe to report. A message may quote an address, a step count or a
 * date, so it loses every e-mail address and number. Attached data, such as a request, is left behind.
 */
export function withoutPersonalData(thrown: unknown): Error {
  if (!(thrown instanceof Error)) return new Error(`A value of type ${typeof thrown} was thrown.`);
  const message = thrown.message.replace(/\S+(@|%40)\S+/g, "[e-mail]").replace(/\d+/g, "#");
  const safe = new Error(message);
  safe.name = thrown.name;
  safe.stack = thrown.stack?.replace(thrown.message, () => message);
  return safe;
}
