import type { ReactNode } from "react";

import { describeError } from "@/lib/errors";

import { Banner } from "./banner";

/** Shows why an action failed, or nothing while `error` is empty. */
export function ErrorBanner({ error }: { error: unknown }): ReactNode {
  return error ? <Banner tone="danger" message={describeError(error)} /> : null;
}
