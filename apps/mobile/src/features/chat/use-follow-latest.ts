import type { FlashListProps, FlashListRef } from "@shopify/flash-list";
import { type RefObject, useEffect, useEffectEvent, useRef, useState } from "react";

import { sizes, spacing } from "@/constants/theme";

import { isStored, type Line, lineKey } from "./lines";

/** Within this distance the reader counts as being there. */
const NEAR = 80;
const FAR_SCREENS = 4;
const ROUNDING = 2;
/** Room left above a long message, for a glimpse of what it answers. */
const LEAD_IN = sizes.row + spacing.md;
/** For this long after a change, scrolling is the list measuring its rows and not the reader. */
const SETTLING_MS = 300;

type Following = {
  /** False once the reader has scrolled away from the latest message. */
  isFollowing: boolean;
  jumpToLatest: () => void;
  listKey: number;
  /** Only a browser calls `onWheel`. */
  listProps: Partial<FlashListProps<Line>> & { onWheel: () => void };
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
  const [listKey, setListKey] = useState(0);
  const view = useRef({
    following: true,
    height: 0,
    contentHeight: 0,
    /** Where the list is held; null once the reader moves it. */
    heldAt: 0 as number | null,
    settlingUntil: 0,
    /** The long message that the reader has read down through. */
    readThrough: "",
  });
  const latest = lines.at(-1);
  const latestKey = latest ? lineKey(latest) : "";
  const isJustWritten = !!latest && !isStored(latest);

  function setFollowing(following: boolean): void {
    view.current.following = following;
    setIsFollowing(following);
  }

  function startOfLatest(): number {
    const layout = list.current?.getLayout(lines.length - 1);
    if (!list.current || !layout || latest?.sender.id === userId) return Infinity;
    return Math.max(0, layout.y + list.current.getFirstItemOffset() - LEAD_IN);
  }

  function hold(offset: number): void {
    view.current.heldAt = offset;
    list.current?.scrollToOffset({ offset });
  }

  function settle(): void {
    const { following, height, contentHeight, readThrough } = view.current;
    if (!following || !height || !contentHeight) return;
    const end = Math.max(0, contentHeight - height);
    view.current.settlingUntil = performance.now() + SETTLING_MS;
    hold(readThrough === latestKey ? end : Math.min(startOfLatest(), end));
  }

  function jumpToLatest(): void {
    const { height, contentHeight } = view.current;
    const distance = contentHeight - (list.current?.getAbsoluteLastScrollOffset() ?? 0);
    const isFar = !view.current.following && distance > FAR_SCREENS * height;
    setFollowing(true);
    if (!isFar) return settle();
    // Scrolling past unmeasured rows lands short, while a new list opens at its end.
    Object.assign(view.current, { contentHeight: 0, heldAt: 0, settlingUntil: 0 });
    setListKey(listKey + 1);
  }

  function yieldToReader(): void {
    view.current.heldAt = null;
  }

  const showLatest = useEffectEvent(() => (isJustWritten ? jumpToLatest() : settle()));
  // oxlint-disable-next-line react/set-state-in-effect -- the state mirrors a scroll position
  useEffect(() => showLatest(), [latestKey]);

  return {
    isFollowing,
    jumpToLatest,
    listKey,
    listProps: {
      onLoad: settle,
      onScrollBeginDrag: yieldToReader,
      onTouchMove: yieldToReader,
      onWheel: yieldToReader,
      onLayout({ nativeEvent: { layout } }) {
        view.current.height = layout.height;
        settle();
      },
      onContentSizeChange(_width, contentHeight) {
        view.current.contentHeight = contentHeight;
        if (view.current.heldAt !== null) settle();
      },
      onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
        const { heldAt, settlingUntil, contentHeight } = view.current;
        // The list is still finding its first position.
        if (!settlingUntil) return;
        const offset = contentOffset.y;
        const end = Math.max(0, contentSize.height - layoutMeasurement.height);
        if (heldAt !== null) {
          if (Math.abs(offset - Math.min(heldAt, end)) < ROUNDING) return;
          const isResizing = Math.abs(contentSize.height - contentHeight) > ROUNDING;
          if (isResizing || performance.now() < settlingUntil) return hold(heldAt);
        }
        const start = startOfLatest();
        view.current.heldAt = Math.abs(end - offset) < ROUNDING ? offset : null;
        view.current.readThrough = offset > start + NEAR ? latestKey : "";
        setFollowing(end - offset < NEAR || Math.abs(start - offset) < NEAR);
      },
    },
  };
}
