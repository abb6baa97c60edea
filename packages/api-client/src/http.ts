import {
  ApiError,
  errorBody,
  queryString,
  routeAddress,
  routeNames,
  routes,
  type Route,
  type RouteArguments,
  type RouteName,
  type RouteOutput,
} from "@tabletop/domain";

type Call<Name extends RouteName> =
  object extends RouteArguments<Name>
    ? (args?: RouteArguments<Name>) => Promise<RouteOutput<Name>>
    : (args: RouteArguments<Name>) => Promise<RouteOutput<Name>>;

/** One function for each route. Each rejects with an `ApiError` and nothing else. */
export type Api = { [Name in RouteName]: Call<Name> };

export type ApiOptions = {
  serverUrl: string;
  getToken: () => string | null | undefined;
  /** Hears how every call ended, with the token it carried; for signing out and connectivity. */
  onOutcome?: (error: ApiError | null, token: string | null | undefined) => void;
  fetch?: typeof fetch;
};

type Arguments = { id?: string; query?: object; body?: unknown };

const usualTimeoutMs = 8_000;
/** These wait on an upload or on the sheet site. */
const longTimeoutsMs: Partial<Record<RouteName, number>> = {
  setAvatar: 60_000,
  syncCharacter: 30_000,
};

function encodeBody(route: Route, body: unknown): { body?: BodyInit; type?: string } {
  if (route.upload) return { body: body as BodyInit, type: "application/octet-stream" };
  return route.body ? { body: JSON.stringify(body), type: "application/json" } : {};
}

export function createApi(options: ApiOptions): Api {
  async function exchange(
    name: RouteName,
    args: Arguments,
    init: { token?: string | null; signal: AbortSignal },
  ): Promise<unknown> {
    const { method, path } = routeAddress(name);
    const { body, type } = encodeBody(routes[name], args.body);
    const address =
      path.replace(":id", encodeURIComponent(args.id ?? "")) + queryString(args.query);
    const response = await (options.fetch ?? fetch)(options.serverUrl + address, {
      method,
      body,
      signal: init.signal,
      headers: {
        ...(type && { "content-type": type }),
        ...(init.token && { authorization: `Bearer ${init.token}` }),
      },
    });
    if (response.status === 204) return undefined;
    const answer: unknown = await response.json();
    if (response.ok) return answer;
    const refusal = errorBody.parse(answer);
    throw new ApiError(refusal.code, refusal);
  }

  async function call(name: RouteName, args: Arguments = {}): Promise<unknown> {
    const token = options.getToken();
    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(), longTimeoutsMs[name] ?? usualTimeoutMs);
    try {
      const answer = await exchange(name, args, { token, signal: timeout.signal });
      options.onOutcome?.(null, token);
      return answer;
    } catch (cause) {
      // A proxy's error page or a Wi-Fi login page is no answer from our server either.
      const error = cause instanceof ApiError ? cause : new ApiError("unreachable");
      options.onOutcome?.(error, token);
      throw error;
    } finally {
      clearTimeout(timer);
    }
  }

  return Object.fromEntries(
    routeNames.map((name) => [name, (args?: Arguments) => call(name, args)]),
  ) as Api;
}
