import { setRole } from "../features/moderation/moderator-role";

/** A new moderator of a server that runs in this process. */
export async function signUpModerator(server, account = {}) {
  const moderator = await server.signUp({ displayName: "Idris", ...account });
  await setRole(server.context.db, moderator.email, "moderator");
  return moderator;
}
