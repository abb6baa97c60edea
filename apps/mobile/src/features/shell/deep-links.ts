/** The app's own scheme, or a server's address, then the web build's prefix if the link has it. */
const LINK_START = /^(?:tabletop:\/*|https?:\/\/[^/?#]+\/*)(?:app(?:\/+|(?=[?#]|$)))?/i;

/**
 * The screen's address in a link that opens the phone app. The router's own reading decodes the
 * query too early, which cuts "D&D 5e" in two. Links of the development tools pass unchanged.
 */
export function redirectSystemPath({ path }: { path: string }): string {
  return path.includes("://expo-development-client") ? path : path.replace(LINK_START, "/");
}
