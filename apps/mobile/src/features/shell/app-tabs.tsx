import { type BottomTabNavigationOptions, Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon, type IconName } from "@/components/icon";
import { colors, sizes, spacing, typography } from "@/constants/theme";
import { MAX_UNREAD_SHOWN, unreadLabel } from "@/lib/unread-label";

function tabOptions(title: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={icon}
        size="lg"
        color={focused ? "accent" : "secondary"}
        weight={focused ? "fill" : "regular"}
      />
    ),
  };
}

export function AppTabs({ unreadCount = 0 }: { unreadCount?: number }): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const margin = (useWindowDimensions().width - sizes.content) / 2;
  const unread = unreadCount > 0 && {
    tabBarBadge: unreadLabel(unreadCount),
    tabBarAccessibilityLabel: t("tabs.messagesUnread", { count: unreadCount }),
  };
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        // The bar has a fixed height, which larger labels would overflow.
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.secondary,
        tabBarLabelPosition: "below-icon",
        tabBarLabelStyle: typography.caption,
        tabBarBadgeStyle: {
          color: colors.onFill,
          fontSize: typography.captionStrong.fontSize,
          fontWeight: typography.captionStrong.fontWeight,
          // Three characters are wider than the icon that the badge hangs on.
          ...(unreadCount > MAX_UNREAD_SHOWN && { minWidth: spacing.xxl, end: -spacing.lg }),
        },
        tabBarStyle: {
          height: sizes.row + insets.bottom,
          paddingHorizontal: Math.max(margin, insets.left, insets.right),
        },
      }}
    >
      <Tabs.Screen name="index" options={tabOptions(t("tabs.feed"), "compass")} />
      <Tabs.Screen
        name="messages"
        options={{ ...tabOptions(t("tabs.messages"), "chatsCircle"), ...unread }}
      />
      <Tabs.Screen name="profile" options={tabOptions(t("tabs.profile"), "userCircle")} />
    </Tabs>
  );
}
