import { customType, uuid } from "drizzle-orm/pg-core";

/** A UTC instant, read and written as ISO 8601 like everywhere else in the product. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => "timestamp (3) with time zone",
  fromDriver: (value) => new Date(value).toISOString(),
});

export const bytes = customType<{ data: Buffer }>({ dataType: () => "bytea" });

export const randomId = () => uuid().primaryKey().defaultRandom();
