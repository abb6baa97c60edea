import type { Application } from "@tabletop/domain";

const GROUPS = ["pending", "accepted", "declined"] as const;

export type ApplicationRow =
  | { kind: "heading"; key: (typeof GROUPS)[number]; count: number }
  | { kind: "application"; key: string; application: Application };

/** A GM's list, from the server's newest first. Whoever has waited longest leads; the withdrawn are gone. */
export function groupedRows(applications: Application[]): ApplicationRow[] {
  return GROUPS.flatMap((group): ApplicationRow[] => {
    const members = applications.filter(({ status }) => status === group);
    if (members.length === 0) return [];
    if (group === "pending") members.reverse();
    return [
      { kind: "heading", key: group, count: members.length },
      ...members.map((application): ApplicationRow => ({
        kind: "application",
        key: application.id,
        application,
      })),
    ];
  });
}
