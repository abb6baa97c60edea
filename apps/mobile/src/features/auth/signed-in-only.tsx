import { Redirect, useUnstableGlobalHref } from "expo-router";
import { type PropsWithChildren, type ReactNode, useEffect, useState } from "react";

import { CurrentUserContext } from "@/lib/current-user";
import { useSession } from "@/lib/session";

import { rememberDestination } from "./destination";

export function SignedInOnly({ children }: PropsWithChildren): ReactNode {
  const { user, expired } = useSession();
  const [arrivedSignedOut] = useState(user === null);
  // Whoever logs in after a deliberate logout starts at the Feed.
  if (!user) return <RedirectToLogin resume={arrivedSignedOut || expired} />;
  return <CurrentUserContext value={user}>{children}</CurrentUserContext>;
}

function RedirectToLogin({ resume }: { resume: boolean }): ReactNode {
  const [address] = useState(useUnstableGlobalHref());
  useEffect(() => rememberDestination(resume ? address : undefined), [resume, address]);
  return <Redirect href="/login" />;
}
