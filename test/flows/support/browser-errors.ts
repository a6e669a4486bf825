import type { BrowserContext } from '@playwright/test';

const LOOPBACK_URL = /^(https?:\/\/(127\.0\.0\.1|localhost)[:/]|blob:|data:)/;

/** Chromium itself logs an error for each API refusal, and for any request made while offline. */
function isExpectedNetworkError(text: string, apiUrl: string): boolean {
  const isApiRefusal = text.includes(apiUrl) && /status of 4\d\d/.test(text);
  return isApiRefusal || text.includes('ERR_INTERNET_DISCONNECTED');
}

/** Collects console errors, uncaught exceptions and requests to other hosts. */
export class BrowserErrors {
  private readonly messages: string[] = [];
  private readonly allowedPatterns: RegExp[] = [];

  watchContext(context: BrowserContext, apiUrl: string): void {
    context.on('console', (message) => {
      if (message.type() !== 'error') return;
      const text = `${message.text()} (${message.location().url})`;
      if (!isExpectedNetworkError(text, apiUrl)) this.messages.push(text);
    });
    context.on('weberror', (error) => this.messages.push(String(error.error().stack)));
    context.on('request', (request) => {
      if (!LOOPBACK_URL.test(request.url()))
        this.messages.push(`External request: ${request.url()}`);
    });
  }

  /** Accepts errors that the test provokes on purpose. */
  allowPattern(pattern: RegExp): void {
    this.allowedPatterns.push(pattern);
  }

  listUnexpected(): string[] {
    return this.messages.filter(
      (text) => !this.allowedPatterns.some((pattern) => pattern.test(text)),
    );
  }
}
