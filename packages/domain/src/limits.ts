/** Every figure that the product enforces. Forms, routes and the bot's answers all read them here. */
export const limits = {
  email: { max: 254 },
  password: { min: 8, max: 256 },
  displayName: { min: 2, max: 30 },
  bio: { max: 300 },
  title: { min: 5, max: 80 },
  catalogueName: { min: 1, max: 60 },
  tones: { max: 3 },
  seats: { min: 1, max: 10 },
  durationMin: { min: 30, max: 720 },
  description: { max: 4000 },
  applicationMessage: { max: 500 },
  message: { min: 1, max: 2000 },
  characterName: { min: 1, max: 128 },
  className: { min: 1, max: 60 },
  classes: { max: 20 },
  level: { min: 1, max: 100 },
  stat: { min: 0, max: 999 },
  sheetLink: { min: 1, max: 2000 },
  reason: { min: 1, max: 500 },

  feedPageSize: 20,
  listingsPerAd: 8,
  upcomingSessions: 8,
  firstSessionYearsAhead: 10,
  historyPageSize: 50,
  historyPageMax: 100,
  helperCards: 3,
  charactersPerUser: 100,

  resendWaitSec: 60,
  syncWaitMin: 10,
  verifyLinkHours: 24,
  resetLinkHours: 1,
  loginIdleDays: 90,
  deletionGraceDays: 14,

  requestBytes: 64 * 1024,
  imageBytes: 10 * 1024 * 1024,
  imagePixels: 50_000_000,
} as const;

export const reservedNames = { bot: "Helper Bot", erased: "Deleted user" } as const;
