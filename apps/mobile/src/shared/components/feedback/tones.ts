import type { ColorName } from "@/shared/theme/tokens";
import type { IconName } from "../ui/Icon";

export const TONES = {
  info: { color: "accent", icon: "information-circle" },
  success: { color: "success", icon: "checkmark-circle" },
  warning: { color: "warning", icon: "warning" },
  danger: { color: "danger", icon: "alert-circle" },
} as const satisfies Record<string, { color: ColorName; icon: IconName }>;

export type Tone = keyof typeof TONES;
