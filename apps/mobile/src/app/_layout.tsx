import "@/shared/theme/global.css";
import type { ReactElement } from "react";
import { AppProviders } from "@/providers/AppProviders";
import { AppStack } from "@/shared/components/layout/AppStack";

export default function RootLayout(): ReactElement {
  return (
    <AppProviders>
      <AppStack />
    </AppProviders>
  );
}
