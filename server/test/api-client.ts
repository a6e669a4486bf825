import {
  buildRouteUrl,
  routes,
  type RouteInput,
  type RouteName,
  type RouteResponse,
} from '@kerbside/core';

/** Untyped, so that a test can send invalid input. */
export interface RawInput {
  params?: object;
  query?: object;
  body?: unknown;
  /** Sent as the multipart field "file". */
  file?: Uint8Array;
  headers?: Record<string, string>;
}

export interface ApiResponse {
  status: number;
  headers: Headers;
  /** Parsed JSON, a Buffer for any other content, or undefined when empty. */
  body: any;
}

function encodeBody({ body, file }: RawInput): Blob | FormData | undefined {
  if (file) {
    const form = new FormData();
    form.set('file', new Blob([new Uint8Array(file)], { type: 'image/jpeg' }), 'photo.jpg');
    return form;
  }
  return body === undefined
    ? undefined
    : new Blob([JSON.stringify(body)], { type: 'application/json' });
}

async function decodeBody(response: Response): Promise<unknown> {
  if (response.headers.get('content-type')?.includes('json')) return response.json();
  const bytes = Buffer.from(await response.arrayBuffer());
  return bytes.length > 0 ? bytes : undefined;
}

export class ApiClient {
  constructor(
    readonly baseUrl: string,
    readonly token?: string,
  ) {}

  withToken(token: string): ApiClient {
    return new ApiClient(this.baseUrl, token);
  }

  /** Resolves for every status. */
  async sendRequest(name: RouteName, input: RawInput = {}): Promise<ApiResponse> {
    const response = await fetch(this.baseUrl + buildRouteUrl(name, input), {
      method: routes[name].method,
      headers: { ...(this.token && { authorization: `Bearer ${this.token}` }), ...input.headers },
      body: encodeBody(input),
    });
    return { status: response.status, headers: response.headers, body: await decodeBody(response) };
  }

  /** Returns the response body, and throws unless the status is 2xx. */
  async callRoute<Name extends RouteName>(
    name: Name,
    input?: RouteInput<Name> & Pick<RawInput, 'file' | 'headers'>,
  ): Promise<RouteResponse<Name>> {
    const { status, body } = await this.sendRequest(name, input as RawInput | undefined);
    if (status >= 300) throw new Error(`${name} responded ${status}: ${JSON.stringify(body)}`);
    return body;
  }
}
