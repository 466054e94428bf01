import { useState, type ReactElement, type ReactNode } from "react";
import { RefreshControl, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { usePageTitle } from "@/shared/hooks/usePageTitle";
import { colors } from "@/shared/theme/tokens";
import { AboveKeyboard } from "./AboveKeyboard";
import { Header, type HeaderProps } from "./Header";

const WIDTHS = { narrow: "max-w-[440px]", regular: "max-w-[680px]", wide: "max-w-[1080px]", full: "" };

interface ScreenProps extends HeaderProps {
  /** Takes the place of the standard header; null for none. */
  header?: ReactNode;
  /** Stays put under the content, above the keyboard. */
  footer?: ReactNode;
  /** False for content that scrolls by itself. It then gets no padding. */
  scroll?: boolean;
  width?: keyof typeof WIDTHS;
  /** A tab bar below already keeps clear of the home bar. */
  inTabs?: boolean;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  scroll = true,
  width = "regular",
  inTabs = false,
  onRefresh,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [refreshing, setRefreshing] = useState(false);
  usePageTitle(headerProps.title);

  const column = `w-full self-center ${WIDTHS[width]}`;
  const bottomInset = inTabs ? 0 : insets.bottom;
  const underContent = footer ? 0 : bottomInset;
  const refreshControl = onRefresh && (
    <RefreshControl
      refreshing={refreshing}
      tintColor={colors.brand}
      onRefresh={() => {
        setRefreshing(true);
        void onRefresh().finally(() => setRefreshing(false));
      }}
    />
  );

  return (
    <AboveKeyboard style={{ backgroundColor: colors.page }}>
      <View
        role="main"
        className="flex-1"
        style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
      >
        <View className={column}>{header === undefined ? <Header {...headerProps} /> : header}</View>
        {scroll ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={{ flexGrow: 1 }}
          >
            <View className={`grow gap-4 px-5 pt-2 ${column}`} style={{ paddingBottom: underContent + 24 }}>
              {children}
            </View>
          </ScrollView>
        ) : (
          <View className={`flex-1 ${column}`} style={{ paddingBottom: underContent }}>
            {children}
          </View>
        )}
        {footer ? (
          <View className="border-t border-raised pt-3" style={{ paddingBottom: Math.max(bottomInset, 12) }}>
            <View className={`gap-3 px-5 ${column}`}>{footer}</View>
          </View>
        ) : null}
      </View>
    </AboveKeyboard>
  );
}
