import pg from "pg";

/** The server has a few hundred query texts. The cap guards against one that is built without end. */
const mostPrepared = 1_000;
const namesByText = new Map<string, string>();

function nameFor(text: string): string | undefined {
  if (!namesByText.has(text) && namesByText.size < mostPrepared)
    namesByText.set(text, `query_${namesByText.size}`);
  return namesByText.get(text);
}

/** Give this name to `prepare` for a query whose best plan depends on its values. */
export const plannedEachTime = "";

/** Prepares each of Drizzle's queries once for each connection: planning one costs more than running it. */
export class PreparingClient extends pg.Client {
  // `pg` has eight overloads, and this passes all of them through.
  override query(...args: unknown[]): never {
    const [query, values] = args as [pg.QueryConfig | string, unknown];
    if (typeof query === "object" && Array.isArray(values) && values.length > 0) {
      args[0] = { ...query, name: query.name ?? nameFor(query.text) };
    }
    return super.query(...(args as [string])) as never;
  }
}
