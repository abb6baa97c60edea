import { OperatorError } from "../operator-error";
import type { Server } from "../server";

/** SIGTERM must end the process within five seconds, even when the database hangs. */
const exitDeadlineMs = 4_500;

/** Listens until the process is told to stop. */
export async function serve(server: Server): Promise<void> {
  const address = await server.listen().catch(async (error: Error) => {
    await server.close();
    const { HOST, PORT } = server.context.settings;
    throw new OperatorError(`Can't listen on HOST ${HOST}, PORT ${PORT}: ${error.message}`);
  });

  let stopping: Promise<never> | undefined;
  function stop(): void {
    setTimeout(() => process.exit(1), exitDeadlineMs);
    stopping ??= server.close().then(() => process.exit(0));
  }
  process.on("SIGTERM", stop).on("SIGINT", stop);
  console.log(`Tabletop Group Finder is running at ${address}/app/`);
}
