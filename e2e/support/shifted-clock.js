// Loaded into the server before its own code. Time keeps flowing from wherever a test sets it.
const realNow = Date.now;
let shiftMs = Number(process.env.CLOCK_SHIFT_MS);

Date.now = () => realNow() + shiftMs;

process.on("message", (newShiftMs) => {
  shiftMs = newShiftMs;
  process.send("shifted");
});
