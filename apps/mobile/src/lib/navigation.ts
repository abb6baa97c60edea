import { type Href, router } from "expo-router";

/** After a deep link or a reload there is no history, so `fallback` takes its place. */
export function goBack(fallback: Href = "/"): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

/** Goes there with no screens left behind to go back to. */
export function restartAt(href: Href): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace(href);
}
