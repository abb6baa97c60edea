import type { FeedFilters, FeedPage } from "@tabletop/domain";
import { useRef } from "react";

import { refreshListing } from "@/features/listings/use-listing";
import { api } from "@/lib/api";
import { useSocketEvent } from "@/lib/socket";

async function recheck({ asOf, items }: FeedPage, filters: FeedFilters): Promise<void> {
  const fresh = await api.getFeed({ query: { ...filters, asOf } });
  // A missing card may only have moved to the next page, so its listing has the last word.
  for (const { id } of items) if (!fresh.items.some((card) => card.id === id)) refreshListing(id);
}

/**
 * A disconnected app misses the events that take cards away. Afterwards each loaded page is checked
 * once, when it is in view. Returns the function to tell which listings are.
 */
export function useRecheck(
  pages: FeedPage[] | undefined,
  filters: FeedFilters,
): (listingIds: string[]) => void {
  const unchecked = useRef(new Set<string>());
  const inView = useRef<string[]>([]);

  function checkPagesInView(): void {
    for (const page of pages ?? []) {
      const isInView = page.items.some(({ id }) => inView.current.includes(id));
      if (isInView && unchecked.current.delete(page.asOf))
        recheck(page, filters).catch(() => unchecked.current.add(page.asOf));
    }
  }

  const wasDisconnected = useRef(false);
  useSocketEvent("disconnect", () => {
    wasDisconnected.current = true;
  });
  useSocketEvent("connect", () => {
    if (!wasDisconnected.current) return;
    unchecked.current = new Set(pages?.map(({ asOf }) => asOf));
    checkPagesInView();
  });

  return (listingIds) => {
    inView.current = listingIds;
    checkPagesInView();
  };
}
