import { QueryClientProvider } from "@tanstack/react-query";
import { DarkTheme, ThemeProvider } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { type PropsWithChildren, type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { InputRoot } from "@/components/keyboard";
import { ToastHost } from "@/components/toast";
import { colors } from "@/constants/theme";
import { queryClient } from "@/lib/query-client";
import { useSession } from "@/lib/session";

import { ConnectivitySync } from "./connectivity-sync";
import { SessionSync } from "./session-sync";
import { keepCacheStored, restoreCache } from "./stored-cache";

void SplashScreen.preventAutoHideAsync();

const navigationTheme = {
  ...DarkTheme,
  colors: {
    primary: colors.accent,
    background: colors.canvas,
    card: colors.canvas,
    text: colors.text,
    border: colors.line,
    notification: colors.dangerFill,
  },
};

async function restoreFromDevice(): Promise<void> {
  await useSession.persist.rehydrate();
  // The library has already removed a snapshot that it could not read.
  await restoreCache().catch(() => undefined);
}

/** Holds the splash screen until the login and the cache have been read from the device. */
export function AppProviders({ children }: PropsWithChildren): ReactNode {
  const [restored, setRestored] = useState(false);

  useEffect(() => {
    void restoreFromDevice().then(() => setRestored(true));
  }, []);

  useEffect(() => {
    if (!restored) return undefined;
    SplashScreen.hide();
    return keepCacheStored();
  }, [restored]);

  if (!restored) return <View style={styles.canvas} />;
  return (
    <InputRoot>
      <QueryClientProvider client={queryClient}>
        <ThemeProvider value={navigationTheme}>
          <StatusBar style="light" />
          <ConnectivitySync />
          <SessionSync />
          {children}
          <ToastHost />
        </ThemeProvider>
      </QueryClientProvider>
    </InputRoot>
  );
}

const styles = StyleSheet.create({ canvas: { flex: 1, backgroundColor: colors.canvas } });
