/** The entries of a comma-separated list that may run over several lines. */
export function entriesOf(list: string): string[] {
  return list
    .split(",")
    .map((entry) => entry.trim())
    .filter((entry) => entry !== "");
}

export function wordsOf(list: string): string[] {
  return list.trim().split(/\s+/);
}

/** Reads entries such as `pls|plz = please` into a map from each left side to the right side. */
export function tableOf(list: string): Map<string, string> {
  return new Map(
    entriesOf(list).flatMap((entry) => {
      const [sources = "", target = ""] = entry.split(" = ");
      return sources.split("|").map((source) => [source, target] as const);
    }),
  );
}
