import { DrizzleQueryError } from "drizzle-orm";

/** The driver's own error. Drizzle's wrapper quotes the query's values, which must not be logged. */
export function withoutQueryValues(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

function codeOf(error: unknown): string {
  return (withoutQueryValues(error) as { code?: string } | undefined)?.code ?? "";
}

const connectionFailureCode =
  /^(08|57P|25P03|53300|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOST|ENET)/;

export function isDatabaseDown(error: unknown): boolean {
  const cause = withoutQueryValues(error);
  return (
    connectionFailureCode.test(codeOf(error)) ||
    (cause instanceof Error &&
      /connection (terminated|error)|trying to connect/i.test(cause.message))
  );
}

const lostRaceCodes = new Set(["23505", "40P01"]);
const maxAttempts = 4;

/** Runs `work` again after a deadlock or a duplicate key; the second run sees what won the race. */
export async function retryLostRace<Result>(work: () => Promise<Result>): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await work();
    } catch (error) {
      if (attempt === maxAttempts || !lostRaceCodes.has(codeOf(error))) throw error;
    }
  }
}
