import type { Frame } from "@tabletop/domain";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { api } from "@/lib/api";
import { useSocketEvent } from "@/lib/socket";
import { useRefetchOnFocus } from "@/lib/use-refetch-on-focus";

export function useMyFrames(): UseQueryResult<Frame[]> {
  const frames = useQuery({
    queryKey: ["my-frames"],
    queryFn: async () => (await api.listMyFrames()).items,
    meta: { persist: true },
  });
  useRefetchOnFocus(frames);
  useSocketEvent("account:update", () => void frames.refetch());
  return frames;
}
