import { NAME_LENGTH, textField, UNIT_SIZE, type Mode } from "@step-league/core";
import { z } from "zod";

export const MODE_NAMES: Record<Mode, string> = { solo: "Solo", duo: "Duo", team: "Team" };

/** "3 to 10", or "2" where the size is fixed. */
export function unitSizeText(mode: Mode): string {
  const { min, max } = UNIT_SIZE[mode];
  return min === max ? String(min) : `${min} to ${max}`;
}

/** The rule for a unit's name, under the name that players know it by. */
export function unitNameFieldFor(mode: Mode): z.ZodString {
  return textField(`${MODE_NAMES[mode]} name`, ...NAME_LENGTH);
}
