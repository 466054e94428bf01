import type { ReactElement } from "react";
import { RequireSession } from "@/features/auth/components/RequireSession";
import { SignedInServices } from "@/providers/SignedInServices";
import { AppStack } from "@/shared/components/layout/AppStack";

export default function PrivateLayout(): ReactElement {
  return (
    <RequireSession>
      <SignedInServices />
      <AppStack />
    </RequireSession>
  );
}
