import { useProfileRefresh } from "@/features/profile/hooks/useProfileRefresh";

/** What runs for as long as someone is signed in, whatever the screen. */
export function SignedInServices(): null {
  useProfileRefresh();
  return null;
}
