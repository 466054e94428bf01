import "@/shared/theme/global.css";
import type { ReactElement } from "react";
import { AppProviders } from "@/providers/AppProviders";
import { GestureRoot } from "@/providers/GestureRoot";
import { AppStack } from "@/shared/components/layout/AppStack";

export { ErrorBoundary } from "@/shared/crashReports/ErrorBoundary";

export default function RootLayout(): ReactElement {
  return (
    <GestureRoot>
      <AppProviders>
        <AppStack />
      </AppProviders>
    </GestureRoot>
  );
}
