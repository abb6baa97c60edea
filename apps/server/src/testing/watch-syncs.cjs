// Preloaded into a server, and so into its database thread. Notes each fsync that the operating
// system has carried out, by inode, and fails them all once the file BROKEN_DISK exists.
const fs = require("node:fs");

const { fsyncSync } = fs;
fs.fsyncSync = (descriptor) => {
  if (fs.existsSync(process.env.BROKEN_DISK))
    throw Object.assign(new Error("EIO"), { code: "EIO" });
  fsyncSync(descriptor);
  fs.appendFileSync(process.env.SYNC_LOG, `${fs.fstatSync(descriptor).ino}\n`);
};
