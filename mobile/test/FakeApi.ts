import { AxiosError, type AxiosAdapter, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

/** A method and a literal path without its query string, such as `GET /v1/vehicles`. */
type Route = string;

interface ApiRequest {
  body: unknown;
  params: Record<string, unknown>;
  headers: Record<string, unknown>;
}

/** A function may return a promise, to control when the response arrives. */
type ResponseBody = ((request: ApiRequest) => unknown) | object | null;

type Script = (config: InternalAxiosRequestConfig) => Promise<AxiosResponse>;

const unscriptedRoutes: Route[] = [];

/** Runs after each test, because the app would otherwise catch the rejection and hide it. */
export function assertNoUnscriptedRequests(): void {
  const routes = new Set(unscriptedRoutes.splice(0));
  if (routes.size > 0) throw new Error(`FakeApi has no script for: ${[...routes].join(', ')}`);
}

function parseUrl(config: InternalAxiosRequestConfig): URL {
  return new URL(`${config.baseURL ?? ''}${config.url ?? ''}`);
}

function parseRequest(config: InternalAxiosRequestConfig): ApiRequest {
  return {
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    params: { ...Object.fromEntries(parseUrl(config).searchParams), ...config.params },
    headers: { ...config.headers.toJSON() },
  };
}

/** Serializes `body` as the server does, so that the app never shares an object with the test. */
function buildResponse(config: InternalAxiosRequestConfig, status: number, body: unknown): AxiosResponse {
  return { config, status, statusText: '', headers: {}, data: JSON.stringify(body) };
}

/** A scripted axios transport. The latest script for a route handles every later request to it. */
export class FakeApi {
  private readonly scripts = new Map<Route, Script>();
  private readonly requests = new Map<Route, ApiRequest[]>();

  readonly adapter: AxiosAdapter = (config) => {
    const route = `${config.method?.toUpperCase()} ${parseUrl(config).pathname}`;
    this.requests.set(route, [...this.getRequests(route), parseRequest(config)]);

    const script = this.scripts.get(route);
    if (script) return script(config);

    unscriptedRoutes.push(route);
    return Promise.reject(new Error(`FakeApi has no script for: ${route}`));
  };

  /** Responds with 200, or with 204 when there is no body. */
  respond(route: Route, body?: ResponseBody): void {
    this.scripts.set(route, async (config) => {
      const data: unknown = typeof body === 'function' ? await body(parseRequest(config)) : body;
      return buildResponse(config, data === undefined ? 204 : 200, data);
    });
  }

  respondWithError(route: Route, status: number, code: string): void {
    this.scripts.set(route, (config) => {
      const message = `Request failed with status code ${status}`;
      const response = buildResponse(config, status, { error: { code, message } });
      const axiosCode = status < 500 ? AxiosError.ERR_BAD_REQUEST : AxiosError.ERR_BAD_RESPONSE;
      return Promise.reject(new AxiosError(message, axiosCode, config, {}, response));
    });
  }

  failWithNetworkError(route: Route): void {
    this.scripts.set(route, (config) =>
      Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config, {})),
    );
  }

  /** Never responds, which holds a screen in its loading state. */
  leavePending(route: Route): void {
    this.scripts.set(route, () => new Promise(() => undefined));
  }

  /** Returns the requests received on `route`, oldest first. */
  getRequests(route: Route): ApiRequest[] {
    return this.requests.get(route) ?? [];
  }
}
