import NetInfo from "@react-native-community/netinfo";
import { focusManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";

import { api } from "@/lib/api";
import { isOnline, setOnline, useOnline } from "@/lib/connectivity";
import { serverUrl } from "@/lib/server-url";

const PROBE_INTERVAL_MS = 3000;

NetInfo.configure({
  reachabilityUrl: serverUrl("/health"),
  reachabilityMethod: "GET",
  reachabilityTest: async (response) => response.ok,
  // The phone's own check asks about the internet, and the server may be on the local network.
  useNativeReachability: false,
});

focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener("change", (state) =>
    setFocused(state === "active"),
  );
  return () => subscription.remove();
});

/** Every call's outcome sets the online state, so asking is all there is to do. */
function probe(): void {
  api.health().catch(() => undefined);
}

export function ConnectivitySync(): null {
  const online = useOnline();

  useEffect(
    () =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
        if (isConnected === false) setOnline(false);
        else if (!isOnline() || isInternetReachable === false) probe();
      }),
    [],
  );

  useEffect(() => {
    if (online) return undefined;
    const timer = setInterval(probe, PROBE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [online]);

  return null;
}
