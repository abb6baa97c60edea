import type { AddressInfo } from "node:net";
import { setTimeout as sleep } from "node:timers/promises";

import type { FastifyInstance } from "fastify";

import { apiHandlers } from "./api-handlers";
import { startJobs, type Jobs } from "./background-jobs";
import { bundledFolder } from "./bundled-files";
import type { Context } from "./context";
import { openDatabase, toDb } from "./database/database";
import { findViewer } from "./features/accounts/logins";
import { guardSockets } from "./features/accounts/socket-logins";
import { serveChat } from "./features/chat/chat-socket";
import { ensureFrames, serveFrameImages } from "./features/frames/bundled-frames";
import { answerQuestion, ensureBotAccount, tellHelper } from "./features/helper";
import { serveImages } from "./features/images/serve-images";
import { registerApi } from "./http/api";
import { trackConnections } from "./http/connections";
import { createApp, type Output } from "./http/create-app";
import { createRateLimits } from "./http/rate-limits";
import { registerWebApp } from "./http/web-app";
import { createPostman } from "./mail/postman";
import { createRealtime } from "./realtime/realtime";
import type { Settings } from "./settings";

export type ServerOptions = { now?: () => number; output?: Output; webRoot?: string };

export type Server = {
  app: FastifyInstance;
  context: Context;
  jobs: Jobs;
  /** Starts listening, and resolves to the public address. */
  listen: () => Promise<string>;
  /** Finishes what is under way, then lets go of everything. */
  close: () => Promise<void>;
};

const drainMs = 2_000;
const databaseSilenceMs = 10_000;

/** Puts the server together on an up-to-date database, without listening yet. */
export async function buildServer(
  settings: Settings,
  options: ServerOptions = {},
): Promise<Server> {
  const {
    now = () => Date.now(),
    output = process.stdout,
    webRoot = bundledFolder("web"),
  } = options;
  const [engine, app] = await Promise.all([
    openDatabase(settings, databaseSilenceMs),
    createApp(settings, output),
  ]);
  const dropConnections = trackConnections(app.server);
  const context: Context = {
    db: toDb(engine.pool),
    settings,
    log: app.log,
    now,
    realtime: await createRealtime(app, settings.DATABASE_URL ? engine.pool : null),
    rateLimits: createRateLimits(settings.RATE_LIMITS === "on"),
    wakeMailer: () => void jobs.mail.wake(),
    tellHelper,
    afterCommit: (effect) => effect(),
  };

  function publicUrl(): string {
    const { port = settings.PORT } = (app.server.address() ?? {}) as Partial<AddressInfo>;
    const host = ["0.0.0.0", "::"].includes(settings.HOST) ? "localhost" : settings.HOST;
    return settings.PUBLIC_URL ?? `http://${host.includes(":") ? `[${host}]` : host}:${port}`;
  }

  await ensureBotAccount(context);
  await ensureFrames(context);
  registerApi(app, context, apiHandlers, findViewer);
  serveImages(app, context);
  await serveFrameImages(app);
  await registerWebApp(app, webRoot);
  guardSockets(context);
  const sendsFinished = serveChat(context, answerQuestion);
  const jobs = startJobs(context, createPostman(context, publicUrl, output));

  return {
    app,
    context,
    jobs,
    async listen() {
      await jobs.erasure.wake();
      await app.listen({ host: settings.HOST, port: settings.PORT });
      void jobs.sessions.wake();
      return publicUrl();
    },
    async close() {
      const drained = Promise.all([
        ...Object.values(jobs).map((job) => job.stop()),
        app.close(),
        // Sockets are dropped rather than told to go, so that clients reconnect by themselves.
        sendsFinished().then(() => context.realtime.io.engine.close()),
      ]);
      await Promise.race([drained, sleep(drainMs, null, { ref: false })]);
      dropConnections();
      await context.realtime.close();
      await engine.close();
    },
  };
}
