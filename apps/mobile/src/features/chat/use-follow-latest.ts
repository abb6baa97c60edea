import type { FlashListProps, FlashListRef } from "@shopify/flash-list";
import { type RefObject, useEffect, useEffectEvent, useRef, useState } from "react";

import { sizes, spacing } from "@/constants/theme";

import { isStored, type Line, lineKey } from "./lines";

/** Within this distance the reader counts as being there. */
const NEAR = 80;
/** Room left above a long message, for a glimpse of what it answers. */
const LEAD_IN = sizes.row + spacing.md;

type Following = {
  /** False once the reader has scrolled away from the latest message. */
  isFollowing: boolean;
  jumpToLatest: () => void;
  listProps: Pick<FlashListProps<Line>, "onScroll" | "onLayout" | "onContentSizeChange" | "onLoad">;
};

/**
 * Keeps the latest message in view as messages arrive and as the keyboard or composer takes room.
 * One that is taller than the view is shown from its start.
 */
export function useFollowLatest(
  list: RefObject<FlashListRef<Line> | null>,
  lines: Line[],
  userId: string,
): Following {
  const [isFollowing, setIsFollowing] = useState(true);
  const view = useRef({ following: true, offset: 0, height: 0, contentHeight: 0 });
  const latest = lines.at(-1);

  function setFollowing(following: boolean): void {
    view.current.following = following;
    setIsFollowing(following);
  }

  function startOfLatest(): number {
    const layout = list.current?.getLayout(lines.length - 1);
    if (!list.current || !layout || latest?.sender.id === userId) return Infinity;
    return layout.y + list.current.getFirstItemOffset() - LEAD_IN;
  }

  function settle(): void {
    const { following, offset, height, contentHeight } = view.current;
    if (!following || !height || !contentHeight) return;
    const start = startOfLatest();
    const end = Math.max(0, contentHeight - height);
    const hasReadOn = offset > start + LEAD_IN + NEAR;
    // Noted here, because the list does not report every scroll that it makes itself.
    view.current.offset = hasReadOn ? end : Math.min(start, end);
    list.current?.scrollToOffset({ offset: view.current.offset });
  }

  function jumpToLatest(): void {
    setFollowing(true);
    settle();
  }

  const justWritten = latest && !isStored(latest) ? lineKey(latest) : undefined;
  const showOwnMessage = useEffectEvent(jumpToLatest);
  useEffect(() => {
    if (justWritten) showOwnMessage();
  }, [justWritten]);

  return {
    isFollowing,
    jumpToLatest,
    listProps: {
      onLoad: settle,
      onLayout({ nativeEvent: { layout } }) {
        view.current.height = layout.height;
        settle();
      },
      onContentSizeChange(_width, contentHeight) {
        view.current.contentHeight = contentHeight;
        settle();
      },
      onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
        const offset = contentOffset.y;
        const end = contentSize.height - layoutMeasurement.height;
        const start = startOfLatest();
        const movedUp = offset < view.current.offset;
        view.current.offset = offset;
        if (end - offset < NEAR || Math.abs(start - offset) < LEAD_IN + NEAR) setFollowing(true);
        else if (movedUp || offset > start) setFollowing(false);
      },
    },
  };
}
