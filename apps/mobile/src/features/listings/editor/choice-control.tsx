import type { ListingInput } from "@tabletop/domain";
import { type ReactNode, useImperativeHandle, useRef } from "react";
import { type Control, useController } from "react-hook-form";
import { View } from "react-native";

import type { ListingDraft } from "./listing-draft";

type Bound<Value> = { value: Value; onChange: (value: Value) => void; error?: string };

type Props<Name extends keyof ListingDraft> = {
  control: Control<ListingDraft, unknown, ListingInput>;
  name: Name;
  reveal: (field: View) => void;
  children: (bound: Bound<ListingDraft[Name]>) => ReactNode;
};

/** Binds a picker to the form. It can't take focus as a text field does, so an error scrolls to it. */
export function ChoiceControl<Name extends keyof ListingDraft>({
  control,
  name,
  reveal,
  children,
}: Props<Name>): ReactNode {
  const view = useRef<View>(null);
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  useImperativeHandle(ref, () => ({ focus: () => view.current && reveal(view.current) }));
  // A list's errors come one for each entry.
  const message = [error].flat().find((problem) => problem?.message)?.message;

  return (
    <View ref={view} collapsable={false}>
      {children({ value: value as ListingDraft[Name], onChange, error: message })}
    </View>
  );
}
