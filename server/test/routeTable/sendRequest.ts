import type { InjectOptions } from 'fastify';

import type { TestContext } from '../testContext';

export interface RouteRequest {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
  /** Sent as the file part of a multipart body. */
  file?: { name: string; content: Buffer | string };
  /** Sent unchanged, in place of `body` and `file`. */
  rawBody?: { contentType: string; content: Buffer | string };
}

function buildUrl(pattern: string, { params = {}, query = {} }: RouteRequest): string {
  const path = pattern.replace(/:(\w+)/g, (_, name) =>
    encodeURIComponent(String(params[name]).toWellFormed()),
  );
  // An array becomes a repeated parameter.
  const entries = Object.entries(query).flatMap(([name, value]) =>
    [value].flat().map((item) => [name, String(item)]),
  );
  return `${path}?${new URLSearchParams(entries)}`;
}

function encodeBody({ body, file, rawBody }: RouteRequest) {
  if (rawBody) return rawBody;
  if (body !== undefined) return { contentType: 'application/json', content: JSON.stringify(body) };
  if (!file) return {};

  const content = new FormData();
  content.append('file', new Blob([file.content]), file.name);
  return { content };
}

export function sendRequest({ app }: TestContext, routeName: string, request: RouteRequest, token?: string) {
  const [method, pattern] = routeName.split(' ');
  const { contentType, content } = encodeBody(request);
  return app.inject({
    method: method as InjectOptions['method'],
    url: buildUrl(pattern, request),
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(contentType && { 'content-type': contentType }),
    },
    payload: content,
  });
}
