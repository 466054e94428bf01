import { Tabs } from "expo-router";
import type { ComponentProps, ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon, type IconName } from "@/shared/components/ui/Icon";
import { colors, typeScale } from "@/shared/theme/tokens";

const BAR_HEIGHT = 58;

function tab(title: string, icon: IconName): ComponentProps<typeof Tabs.Screen>["options"] {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => <Icon name={icon} size={24} color={focused ? "brand" : "muted"} />,
  };
}

/** `boardRoute` is the name of the Board's route file. */
export function LeagueTabs({ boardRoute = "board" }: { boardRoute?: string }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        // The bar has a fixed height, which larger labels would spill out of.
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.muted,
        tabBarStyle: { height: BAR_HEIGHT + insets.bottom, borderTopWidth: 1 },
        tabBarLabelStyle: { fontSize: typeScale.xs[0], lineHeight: typeScale.xs[1], fontWeight: "600" },
      }}
    >
      <Tabs.Screen name={boardRoute} options={tab("Board", "podium-outline")} />
      <Tabs.Screen name="days" options={tab("Days", "calendar-outline")} />
    </Tabs>
  );
}
