import { type Href, Redirect } from "expo-router";
import type { ReactNode } from "react";
import { create } from "zustand";

const FEED = "/";

const useDestination = create<Href>(() => FEED);

/** Notes where a signed-out visitor was going. Without an address, the Feed. */
export function rememberDestination(address: string = FEED): void {
  useDestination.setState(address as Href, true);
}

export function RedirectToDestination(): ReactNode {
  return <Redirect href={useDestination()} />;
}
