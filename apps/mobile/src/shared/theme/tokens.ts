export const colors = {
  page: "#0F0F13",
  card: "#1C1C22",
  raised: "#2A2A35",
  /** Outlines that must be seen against a card: an off switch, a grab handle. */
  outline: "#71717F",
  black: "#000000",
  ink: "#FFFFFF",
  muted: "#A1A1AA",
  brand: "#C4F135",
  accent: "#00B4D8",
  link: "#18A2FB",
  success: "#32D74B",
  warning: "#FFD60A",
  danger: "#FF4534",
  /** `danger` falls short of AA contrast as text on raised and tinted surfaces. */
  dangerText: "#FF8075",
  gold: "#FFD60A",
  silver: "#C7C7D1",
  bronze: "#CD7F32",
} as const;

export type ColorName = keyof typeof colors;

/** Grounds for initials and crests; black text is readable on each. */
export const identityColors = [
  "#8BD3FF",
  "#FFB38A",
  "#B9A7FF",
  "#7FE3C4",
  "#FF9EC4",
  "#F5DC7A",
  "#A9C2FF",
  "#C9E89A",
] as const;

export const radii = { none: 0, sm: 4, md: 8, lg: 12, xl: 16, card: 28, sheet: 32, full: 9999 } as const;

/** Size and line height. */
export const typeScale = {
  xs: [12, 16],
  sm: [14, 20],
  base: [16, 22],
  lg: [18, 24],
  xl: [20, 26],
  "2xl": [24, 30],
  "3xl": [32, 38],
  code: [36, 44],
} as const;

/** A see-through wash of a colour, for the ground behind its own icon or text. */
export function tint(color: ColorName, opacity = 0.14): string {
  return (
    colors[color] +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, "0")
  );
}

/** The colour to write in, where `color` names a status. */
export function textColor(color: ColorName): string {
  return colors[color === "danger" ? "dangerText" : color];
}
