interface NamedUnit {
  name: string | null;
  players: readonly { userId: string | null; displayName: string | null }[];
}

/**
 * The duos and teams whose names would give away someone who deletes their account: their own if it
 * has any part of their name, and another if it has all of it and no player of that name.
 */
export function unitsNamedAfter<U extends NamedUnit>(
  person: { id: string; displayName: string },
  units: readonly U[],
): U[] {
  const parts = partsOf(person.displayName);
  const hasAll = (text: string | null): boolean => parts.every((part) => part.test(text ?? ""));
  return units.filter(({ name, players }) => {
    if (name === null || !parts.some((part) => part.test(name))) return false;
    if (players.some((player) => player.userId === person.id)) return true;
    return hasAll(name) && !players.some((player) => hasAll(player.displayName));
  });
}

/** Each word, as a whole word where letters have case. Other scripts may put no space around a name. */
function partsOf(name: string): RegExp[] {
  const words = name.match(/[\p{L}\p{M}]{2,}/gu) ?? [];
  return words.map((word) => new RegExp(`(?<!\\p{LC})${word}s?(?!\\p{LC})`, "iu"));
}
