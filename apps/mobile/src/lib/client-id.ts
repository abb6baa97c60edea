import { getRandomBytes } from "expo-crypto";
import { v4 as uuid } from "uuid";

/** Names something before it is sent, so that the server stores it once however often it arrives. */
export function newClientId(): string {
  return uuid({ random: getRandomBytes(16) });
}
