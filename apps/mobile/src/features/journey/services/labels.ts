import type { Offset } from "./camera";

export type Label = Offset & { name: string; strong: boolean; always?: boolean };

export const LABEL = { width: 160, height: 16, below: 11 };
const LETTER_WIDTH = 7;
const SPACING = { strong: 2, weak: 14 };

function halfWidth({ name }: Label): number {
  return Math.min(LABEL.width, name.length * LETTER_WIDTH) / 2;
}

function collide(one: Label, other: Label): boolean {
  const spacing = one.strong ? SPACING.strong : SPACING.weak;
  return (
    Math.abs(one.x - other.x) < halfWidth(one) + halfWidth(other) + spacing &&
    Math.abs(one.y - other.y) < LABEL.height + LABEL.below + spacing
  );
}

function covers(label: Label, { x, y }: Offset): boolean {
  const isOwn = label.x === x && label.y === y;
  return (
    !isOwn &&
    Math.abs(label.x - x) < halfWidth(label) + 8 &&
    y > label.y + 4 &&
    y < label.y + LABEL.below + LABEL.height + 4
  );
}

/** Keeps each label, in order, that is clear of those before it and of the pins. A name hangs under its point. */
export function withoutOverlaps(labels: Label[], pins: Offset[]): Label[] {
  const kept: Label[] = [];
  for (const label of labels) {
    const isCrowded = kept.some(
      (other) => collide(label, other) || (other.strong && other.name === label.name),
    );
    if (!isCrowded && (label.always || !pins.some((pin) => covers(label, pin)))) kept.push(label);
  }
  return kept;
}
