import { SERVER_TIME_HEADER } from '@kerbside/core';

import { RequestFailure } from './api-error';

interface HttpRequest<Body> {
  method: string;
  url: string;
  timeoutMs: number;
  headers?: Record<string, string>;
  body?: Body;
}

export interface HttpResponse {
  status: number;
  text: string;
  serverTime: string | null;
}

/** Rejects with a RequestFailure unless a whole response arrives within `timeoutMs`. */
export async function sendRequest({
  url,
  timeoutMs,
  ...init
}: HttpRequest<string>): Promise<HttpResponse> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await fetch(url, { ...init, signal: controller.signal });
    const serverTime = response.headers.get(SERVER_TIME_HEADER);
    return { status: response.status, text: await response.text(), serverTime };
  } catch (cause) {
    throw new RequestFailure(controller.signal.aborted ? 'timeout' : 'unreachable', { cause });
  } finally {
    clearTimeout(timer);
  }
}

/** Uses XMLHttpRequest because fetch does not report upload progress. `fraction` is 0 to 1. */
export function sendForm(
  { method, url, timeoutMs, headers = {}, body }: HttpRequest<FormData>,
  onProgress: (fraction: number) => void,
): Promise<HttpResponse> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open(method, url);
    request.timeout = timeoutMs;
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => onProgress(Math.min(1, loaded / total));
    request.onerror = () => reject(new RequestFailure('unreachable'));
    request.ontimeout = () => reject(new RequestFailure('timeout'));
    request.onload = () =>
      resolve({
        status: request.status,
        text: request.responseText,
        serverTime: request.getResponseHeader(SERVER_TIME_HEADER),
      });
    request.send(body);
  });
}
