import { identityColors } from "./tokens";

/** The same name always gets the same colour. */
export function identityColor(name: string): string {
  const hash = [...name].reduce((sum, letter) => (sum * 31 + (letter.codePointAt(0) ?? 0)) % 65_521, 7);
  return identityColors[hash % identityColors.length] ?? identityColors[0];
}
