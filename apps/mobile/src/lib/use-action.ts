import { ApiError, type ErrorCode } from "@tabletop/domain";
import { useMutation, type UseMutationOptions } from "@tanstack/react-query";
import { useRef } from "react";
import type { FieldPath, FieldValues, UseFormReturn } from "react-hook-form";

type Action<Input, Result> = {
  run: (input: Input) => void;
  busy: boolean;
  error: Error | null;
  result: Result | undefined;
  reset: () => void;
};

/** A mutation that ignores taps while it runs, even two in the same frame. */
export function useAction<Result, Input = void>(
  options: UseMutationOptions<Result, Error, Input>,
): Action<Input, Result> {
  const mutation = useMutation(options);
  const running = useRef(false);

  function run(input: Input): void {
    if (running.current) return;
    running.current = true;
    const finish = (): void => {
      running.current = false;
    };
    void mutation.mutateAsync(input).then(finish, finish);
  }

  return {
    run,
    busy: mutation.isPending,
    error: mutation.error,
    result: mutation.data,
    reset: mutation.reset,
  };
}

type FormAction<Result> = Omit<Action<never, Result>, "run"> & { submit: () => void };

/**
 * Validates a form, then sends it once. The server's complaints about a field appear beside that
 * field; `error` holds any other failure, for an `ErrorBanner`.
 */
export function useFormAction<Values extends FieldValues, Output, Result>(
  form: UseFormReturn<Values, unknown, Output>,
  {
    fieldByCode,
    ...options
  }: UseMutationOptions<Result, Error, Output> & {
    /** Refusals that belong beside a field, though the server names none. */
    fieldByCode?: Partial<Record<ErrorCode, FieldPath<Values>>>;
  },
): FormAction<Result> {
  function ownFieldErrors(error: unknown): [FieldPath<Values>, string][] {
    if (!(error instanceof ApiError)) return [];
    const field = fieldByCode?.[error.code];
    if (field) return [[field, error.message]];
    const entries = Object.entries(error.fields ?? {}) as [FieldPath<Values>, string][];
    return entries.filter(([name]) => form.getValues(name) !== undefined);
  }

  const { run, error, ...action } = useAction<Result, Output>({
    ...options,
    onError: (failure, ...rest) => {
      ownFieldErrors(failure).forEach(([name, message], index) => {
        form.setError(name, { message }, { shouldFocus: index === 0 });
      });
      return options.onError?.(failure, ...rest);
    },
  });

  return {
    ...action,
    error: ownFieldErrors(error).length > 0 ? null : error,
    submit: () => void form.handleSubmit((values) => run(values))(),
  };
}
