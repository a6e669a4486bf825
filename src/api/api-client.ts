import {
  buildRouteUrl,
  IDEMPOTENCY_KEY_HEADER,
  Refusal,
  routes,
  type RouteInput,
  type RouteName,
  type RouteResponse,
  type UploadKind,
} from '@kerbside/core';

import type { Photo } from '@/device/device-parts';

import { RequestFailure } from './api-error';
import { sendForm, sendRequest, type HttpResponse } from './http';
import { syncServerClock } from './server-clock';

const REQUEST_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 120_000;
/** What the server, or a proxy in front of it, responds while it cannot serve. */
const UNAVAILABLE_STATUSES = [502, 503, 504];

interface ApiClientOptions {
  baseUrl: string;
  getToken: () => string | null;
  /** Receives the rejected token, which may no longer be the current one. */
  onUnauthenticated: (token: string) => void;
  onRequestFailure: () => void;
}

function parseJson<Body>(text: string): Body {
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new RequestFailure('unexpected', { cause });
  }
}

function parseResponse<Body>({ status, text }: HttpResponse): Body {
  if (UNAVAILABLE_STATUSES.includes(status)) throw new RequestFailure('unreachable');
  if (status >= 500) throw new RequestFailure('unexpected');
  if (status >= 400) {
    const { code, message, field } = parseJson<Partial<Refusal>>(text);
    throw code && message ? new Refusal(code, message, field) : new RequestFailure('unexpected');
  }
  return parseJson(text || 'null');
}

/** Calls the routes of core's table. A call rejects with a Refusal or a RequestFailure. */
export class ApiClient {
  private readonly options: ApiClientOptions;

  constructor(options: ApiClientOptions) {
    this.options = options;
  }

  /** Resolves a server-relative `path`, such as a photo's. */
  getUrl(path: string): string {
    return this.options.baseUrl.replace(/\/$/, '') + path;
  }

  getToken(): string | null {
    return this.options.getToken();
  }

  getAuthHeaders(): Record<string, string> {
    const token = this.getToken();
    return token ? { authorization: `Bearer ${token}` } : {};
  }

  callRoute<Name extends RouteName>(
    name: Name,
    input: RouteInput<Name>,
    idempotencyKey?: string,
  ): Promise<RouteResponse<Name>> {
    const body = 'body' in input ? JSON.stringify(input.body) : undefined;
    const headers = this.getAuthHeaders();
    if (body) headers['content-type'] = 'application/json';
    if (idempotencyKey) headers[IDEMPOTENCY_KEY_HEADER] = idempotencyKey;

    const { method } = routes[name];
    const url = this.getUrl(buildRouteUrl(name, input as object));
    return this.readResponse(
      sendRequest({ method, url, headers, body, timeoutMs: REQUEST_TIMEOUT_MS }),
    );
  }

  uploadPhoto(
    kind: UploadKind,
    photo: Photo,
    onProgress: (fraction: number) => void,
  ): Promise<RouteResponse<'createUpload'>> {
    const body = new FormData();
    // The DOM's typings do not include React Native's {uri, name, type} form part.
    body.append('file', photo.formPart as Blob);
    const request = {
      method: routes.createUpload.method,
      url: this.getUrl(buildRouteUrl('createUpload', { query: { kind } })),
      headers: this.getAuthHeaders(),
      body,
      timeoutMs: UPLOAD_TIMEOUT_MS,
    };
    return this.readResponse(sendForm(request, onProgress));
  }

  private async readResponse<Body>(pendingResponse: Promise<HttpResponse>): Promise<Body> {
    const sentToken = this.getToken();
    try {
      const response = await pendingResponse;
      if (response.serverTime) syncServerClock(Number(response.serverTime));
      if (response.status === 401 && sentToken) this.options.onUnauthenticated(sentToken);
      return parseResponse(response);
    } catch (error) {
      if (error instanceof RequestFailure) this.options.onRequestFailure();
      throw error;
    }
  }
}
