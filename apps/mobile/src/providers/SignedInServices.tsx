import { useProfileRefresh } from "@/features/profile/hooks/useProfileRefresh";
import { useReceiptDelivery } from "@/features/store/hooks/useReceiptDelivery";

/** What runs for as long as someone is signed in, whatever the screen. */
export function SignedInServices(): null {
  useProfileRefresh();
  useReceiptDelivery();
  return null;
}
