import type { ReactNode } from "react";

import { Button, type ButtonProps } from "./button";
import { type ConfirmTexts, useConfirmedAction } from "./use-confirmed-action";

type Props = Pick<ButtonProps, "variant" | "icon" | "style" | "aria-label"> & {
  texts: ConfirmTexts & { button: string };
  perform: () => Promise<unknown>;
};

/** A button that asks first. */
export function ConfirmedAction({ texts, perform, ...button }: Props): ReactNode {
  const { ask, sheet } = useConfirmedAction(texts, perform);
  return (
    <>
      <Button variant="secondary" {...button} label={texts.button} onPress={ask} />
      {sheet}
    </>
  );
}
