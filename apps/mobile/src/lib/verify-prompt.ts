import { create } from "zustand";

import { useSession } from "./session";

export const useVerifyPrompt = create(() => ({ open: false }));

export function setVerifyPromptOpen(open: boolean): void {
  useVerifyPrompt.setState({ open });
}

/** True for a verified account. Otherwise it opens the verify prompt, and the caller stops. */
export function requireVerified(): boolean {
  const verified = useSession.getState().user?.emailVerified === true;
  if (!verified) setVerifyPromptOpen(true);
  return verified;
}
