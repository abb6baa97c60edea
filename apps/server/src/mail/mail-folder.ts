import { randomUUID } from "node:crypto";
import { mkdir, readdir, rename, rm, writeFile } from "node:fs/promises";
import path from "node:path";

async function mailFolder(dataDir: string): Promise<string> {
  const folder = path.join(dataDir, "mail");
  await mkdir(folder, { recursive: true, mode: 0o700 });
  return folder;
}

/** Names sort by time and hold the user's id, which is how erasure finds them. */
export async function writeLocalMail(
  dataDir: string,
  userId: string,
  sentAt: number,
  eml: Buffer,
): Promise<void> {
  const file = path.join(
    await mailFolder(dataDir),
    `${sentAt}-${userId}-${randomUUID().slice(0, 8)}`,
  );
  await writeFile(`${file}.part`, eml);
  await rename(`${file}.part`, `${file}.eml`);
}

export async function eraseLocalMail(dataDir: string, userIds: Set<string>): Promise<void> {
  const folder = await mailFolder(dataDir);
  const names = (await readdir(folder)).filter((name) =>
    userIds.has(/^\d+-(.{36})/.exec(name)?.[1] ?? ""),
  );
  await Promise.all(names.map((name) => rm(path.join(folder, name), { force: true })));
}
