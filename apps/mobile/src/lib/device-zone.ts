import { zoneName } from "@tabletop/domain";
import { getCalendars } from "expo-localization";
import { create } from "zustand";

function readDeviceZone(): string {
  return zoneName(getCalendars()[0].timeZone ?? "") ?? "UTC";
}

/** The device's zone, whatever the user's override. `getState()` reads it outside React. */
export const useDeviceZone = create<string>(readDeviceZone);

export function rereadDeviceZone(): void {
  useDeviceZone.setState(readDeviceZone());
}
