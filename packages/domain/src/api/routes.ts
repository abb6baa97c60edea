import * as z from "zod";

import { character, characterChanges, characterInput, syncInput } from "./characters";
import { conversation, directInput, historyPage, historyQuery, readInput } from "./chat";
import {
  application,
  applicationInput,
  feedPage,
  feedQuery,
  listingChanges,
  listingDetail,
  newListingInput,
} from "./listings";
import {
  awardInput,
  frameAward,
  report,
  reportForReview,
  reportInput,
  reportsQuery,
  userSearchQuery,
  userWithAwards,
} from "./moderation";
import { profile } from "./profiles";
import {
  forgotPasswordInput,
  frame,
  logInInput,
  profileChanges,
  resetPasswordInput,
  signUpInput,
  user,
  verifyInput,
} from "./users";

/** The least that a caller must be. Ownership and membership are checked by the route itself. */
export type Access = "anyone" | "signedIn" | "verified" | "moderator";

export type Route = {
  /** Method and path; `:id` is the only path parameter. */
  at: `${"GET" | "POST" | "PUT" | "PATCH" | "DELETE"} /${string}`;
  access: Access;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The body is an image's bytes rather than JSON. */
  upload?: true;
  gives?: z.ZodType;
  creates?: true;
};

function list<Item extends z.ZodType>(item: Item): z.ZodObject<{ items: z.ZodArray<Item> }> {
  return z.object({ items: z.array(item) });
}

const login = z.object({ token: z.string(), user });

/** The whole HTTP API. The server, the client, the stand-in and the OpenAPI document all follow it. */
// oxfmt-ignore
export const routes = {
  health: { at: "GET /health", access: "anyone", gives: z.object({ status: z.literal("ok") }) },

  signUp: { at: "POST /auth/signup", access: "anyone", body: signUpInput, gives: login, creates: true },
  logIn: { at: "POST /auth/login", access: "anyone", body: logInInput, gives: login.extend({ deletionCancelled: z.boolean() }) },
  getStatus: { at: "GET /auth/status", access: "signedIn", gives: z.object({ user }) },
  verifyEmail: { at: "POST /auth/verify", access: "anyone", body: verifyInput, gives: z.object({ alreadyVerified: z.boolean() }) },
  resendVerification: { at: "POST /auth/resend-verification", access: "signedIn", gives: z.object({ alreadyVerified: z.boolean(), retryAfterSec: z.number() }) },
  logOut: { at: "POST /auth/logout", access: "signedIn" },
  forgotPassword: { at: "POST /auth/forgot-password", access: "anyone", body: forgotPasswordInput },
  resetPassword: { at: "POST /auth/reset-password", access: "anyone", body: resetPasswordInput },

  updateMe: { at: "PATCH /me", access: "signedIn", body: profileChanges, gives: user },
  setAvatar: { at: "PUT /me/avatar", access: "signedIn", upload: true, gives: user },
  removeAvatar: { at: "DELETE /me/avatar", access: "signedIn", gives: user },
  requestDeletion: { at: "POST /me/delete", access: "signedIn" },
  listMyApplications: { at: "GET /me/applications", access: "signedIn", gives: list(application) },
  listMyListings: { at: "GET /me/listings", access: "signedIn", gives: list(listingDetail) },
  listMyFrames: { at: "GET /me/frames", access: "signedIn", gives: list(frame) },
  getProfile: { at: "GET /users/:id", access: "signedIn", gives: profile },
  blockUser: { at: "PUT /users/:id/block", access: "signedIn" },
  unblockUser: { at: "DELETE /users/:id/block", access: "signedIn" },

  getFeed: { at: "GET /listings", access: "signedIn", query: feedQuery, gives: feedPage },
  getListing: { at: "GET /listings/:id", access: "signedIn", gives: listingDetail },
  createListing: { at: "POST /listings", access: "verified", body: newListingInput, gives: listingDetail, creates: true },
  updateListing: { at: "PATCH /listings/:id", access: "verified", body: listingChanges, gives: listingDetail },
  deleteListing: { at: "DELETE /listings/:id", access: "verified" },

  apply: { at: "POST /listings/:id/applications", access: "verified", body: applicationInput, gives: application, creates: true },
  listApplications: { at: "GET /listings/:id/applications", access: "verified", gives: list(application) },
  acceptApplication: { at: "POST /applications/:id/accept", access: "verified", gives: application },
  declineApplication: { at: "POST /applications/:id/decline", access: "verified", gives: application },
  withdrawApplication: { at: "POST /applications/:id/withdraw", access: "verified", gives: application },
  removePlayer: { at: "POST /applications/:id/remove", access: "verified", gives: application },

  listConversations: { at: "GET /conversations", access: "signedIn", gives: list(conversation) },
  getConversation: { at: "GET /conversations/:id", access: "signedIn", gives: conversation },
  openDirect: { at: "POST /conversations/direct", access: "verified", body: directInput, gives: conversation },
  getHistory: { at: "GET /conversations/:id/messages", access: "signedIn", query: historyQuery, gives: historyPage },
  markRead: { at: "POST /conversations/:id/read", access: "signedIn", body: readInput },

  createCharacter: { at: "POST /characters", access: "signedIn", body: characterInput, gives: character, creates: true },
  updateCharacter: { at: "PATCH /characters/:id", access: "signedIn", body: characterChanges, gives: character },
  deleteCharacter: { at: "DELETE /characters/:id", access: "signedIn" },
  syncCharacter: { at: "POST /characters/sync", access: "signedIn", body: syncInput, gives: character },

  listFrames: { at: "GET /frames", access: "signedIn", gives: list(frame) },
  createReport: { at: "POST /reports", access: "signedIn", body: reportInput, gives: report, creates: true },
  listReports: { at: "GET /mod/reports", access: "moderator", query: reportsQuery, gives: list(reportForReview) },
  resolveReport: { at: "POST /mod/reports/:id/resolve", access: "moderator" },
  searchUsers: { at: "GET /mod/users", access: "moderator", query: userSearchQuery, gives: list(userWithAwards) },
  resetProfile: { at: "POST /mod/users/:id/reset-profile", access: "moderator" },
  hideListing: { at: "POST /mod/listings/:id/hide", access: "moderator" },
  unhideListing: { at: "POST /mod/listings/:id/unhide", access: "moderator" },
  hideMessage: { at: "POST /mod/messages/:id/hide", access: "moderator" },
  unhideMessage: { at: "POST /mod/messages/:id/unhide", access: "moderator" },
  awardFrame: { at: "POST /mod/frame-awards", access: "moderator", body: awardInput, gives: frameAward, creates: true },
  revokeFrame: { at: "POST /mod/frame-awards/:id/revoke", access: "moderator", gives: frameAward },
} as const satisfies Record<string, Route>;

export type RouteName = keyof typeof routes;
type Spec<Name extends RouteName> = (typeof routes)[Name];

type IdPart<R> = R extends { at: `${string}:id${string}` } ? { id: string } : unknown;
type QueryPart<R> = R extends { query: infer Schema } ? { query: z.output<Schema> } : unknown;
type SentBody<R> = R extends { body: infer Schema } ? { body: z.input<Schema> } : unknown;
type ParsedBody<R> = R extends { body: infer Schema } ? { body: z.output<Schema> } : unknown;
type Upload<R, Bytes> = R extends { upload: true } ? { body: Bytes } : unknown;

/** What a caller passes. */
export type RouteArguments<Name extends RouteName, R = Spec<Name>> = IdPart<R> &
  Partial<QueryPart<R>> &
  SentBody<R> &
  Upload<R, Blob | ArrayBuffer>;

/** What a handler receives, checked and tidied. */
export type RouteInput<Name extends RouteName, R = Spec<Name>> = IdPart<R> &
  QueryPart<R> &
  ParsedBody<R> &
  Upload<R, Uint8Array>;

export type RouteOutput<Name extends RouteName> =
  Spec<Name> extends { gives: infer Schema } ? z.output<Schema> : void;

export const routeNames = Object.keys(routes) as RouteName[];

export function routeAddress(name: RouteName): { method: string; path: string } {
  const [method = "", path = ""] = routes[name].at.split(" ");
  return { method, path };
}

/** `?a=1&b=2,3` from the values that are set, or nothing. */
export function queryString(query: object = {}): string {
  const pairs = Object.entries(query)
    .map(([name, value]) => [name, String(value ?? "")])
    .filter(([, value]) => value !== "");
  return pairs.length > 0 ? `?${new URLSearchParams(pairs).toString()}` : "";
}
