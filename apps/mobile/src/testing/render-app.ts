import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  createFakeRoutes,
  createFakeSocket,
  createFakeWorld,
  type FakeWorld,
} from "@tabletop/api-client/fakes";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { getCalendars } from "expo-localization";
import { renderRouter } from "expo-router/testing-library";

import { rememberDestination } from "@/features/auth/destination";
import { setOnline } from "@/lib/connectivity";
import { rereadDeviceZone } from "@/lib/device-zone";
import { queryClient } from "@/lib/query-client";
import { startSession, useSession } from "@/lib/session";
import { transport } from "@/lib/transport";

type Options = Partial<FakeWorld> & {
  signedIn?: boolean;
  /** Runs before the first render, to add handlers or plan failures. */
  prepare?: (fakes: ReturnType<typeof createFakes>) => void;
};

function createFakes(contents: Partial<FakeWorld>) {
  const world = createFakeWorld(contents);
  return { world, routes: createFakeRoutes(world), socket: createFakeSocket(world) };
}

/** Lets that much fake time pass, with all the work that it triggers. */
export function pass(ms = 0) {
  return act(() => jest.advanceTimersByTimeAsync(ms));
}

export async function press(name: string | RegExp, role = "button") {
  fireEvent.press(await screen.findByRole(role, { name }));
  await pass(10);
}

export async function fill(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await pass();
}

async function launch(path: string) {
  queryClient.clear();
  setOnline(true);
  rereadDeviceZone();
  rememberDestination();
  const router = renderRouter("./src/app", { initialUrl: path });
  await pass();
  await pass(50);
  return router;
}

/** The real app at `path`, on the stand-ins. Signed in as `me`, on a device in `me.timezone`. */
export async function renderApp(
  path: string,
  { signedIn = true, prepare, ...contents }: Options = {},
) {
  const fakes = createFakes(contents);
  transport.fetch = fakes.routes.fetch;
  transport.openSocket = () => {
    setTimeout(() => fakes.socket.connected && fakes.socket.emit("connect"));
    return fakes.socket;
  };
  jest.mocked(getCalendars).mockReturnValue([{ timeZone: fakes.world.me.timezone }]);
  await AsyncStorage.clear();
  useSession.setState(useSession.getInitialState());
  prepare?.(fakes);
  if (signedIn) startSession({ token: "fake-token", user: { ...fakes.world.me } });

  let router = await launch(path);
  return {
    ...fakes,
    pathname: () => router.getPathname(),
    callsTo: (name: string) => fakes.routes.calls.filter((call) => call.name === name),
    /** Closes the app and opens it again, with the query cache read back from the device. */
    async restart(at = path) {
      await pass(2000);
      router.unmount();
      router = await launch(at);
    },
  };
}

// Pending timers hold throttled writes, which must not leak into the next test.
afterEach(async () => {
  if ("clock" in setTimeout) await pass(2000);
});
