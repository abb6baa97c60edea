import { type ReactNode, type RefObject, useLayoutEffect } from "react";
import { View, type ViewProps } from "react-native";

/** Cells that are already in order among themselves. */
const indexOf = new WeakMap<Element, number>();

function putInOrder(cell: Element, index: number): void {
  const cells = [...(cell.parentElement?.children ?? [])];
  const position = cells.indexOf(cell);
  const next = cells.slice(0, position).find((other) => (indexOf.get(other) ?? index) > index);
  const previous = cells.slice(position).findLast((other) => (indexOf.get(other) ?? index) < index);
  next?.before(cell);
  previous?.after(cell);
  indexOf.set(cell, index);
}

type Props = ViewProps & { index: number; ref: RefObject<View | null> };

/** FlashList reuses cells in any order, but Tab and a browser's screen reader follow the document's. */
export function ListCell({ index, ref, ...props }: Props): ReactNode {
  useLayoutEffect(() => {
    const cell = ref.current as unknown as Element;
    putInOrder(cell, index);
    return () => void indexOf.delete(cell);
  }, [index, ref]);
  return <View ref={ref} {...props} />;
}
