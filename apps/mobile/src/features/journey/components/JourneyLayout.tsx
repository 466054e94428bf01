import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { Screen } from "@/shared/components/layout/Screen";

interface JourneyLayoutProps {
  map: ReactNode;
  /** Stays in view under the panel. */
  footer?: ReactNode;
  /** For a panel too short to need half the screen. */
  tallMap?: boolean;
  children: ReactNode;
}

/** The map is outside the scrolling panel, so a drag on it is always the map's. */
export function JourneyLayout({ map, footer, tallMap = false, children }: JourneyLayoutProps): ReactElement {
  return (
    <Screen title="Journey" width="wide" scroll={false}>
      <View className="flex-1 md:flex-row">
        <View
          className={`min-h-[170px] px-5 pt-1 md:flex-1 md:pb-5 md:pr-0 ${tallMap ? "flex-1" : "basis-[42%]"}`}
        >
          {map}
        </View>
        <View className={`md:shrink-0 md:grow-0 md:basis-[400px] ${tallMap ? "shrink" : "flex-1"}`}>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="gap-4 px-5 py-4 md:pt-1"
          >
            {children}
          </ScrollView>
          {footer ? <View className="gap-3 border-t border-raised px-5 py-3 md:pb-5">{footer}</View> : null}
        </View>
      </View>
    </Screen>
  );
}
