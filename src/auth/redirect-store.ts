import { getOtherRole, type Role, type User } from '@kerbside/core';

import type { KeyValueStorage } from '@/device/device-parts';

const STORAGE_KEY = 'kerbside.deep-link';

/** Matches the path of a signed-in screen in `kerbside://…`, `exp://…/--/…` or `https://…`. */
const PROTECTED_PATH_PATTERN = /\/(?:bookings|learner|instructor|settings)\/.+$/;

const HOME_HREFS: Record<Role, string> = {
  learner: '/learner/search',
  instructor: '/instructor/dashboard',
};

const ONBOARDING_HREFS: Record<Role, string> = {
  learner: '/learner/onboarding',
  instructor: '/instructor/setup/profile',
};

type RedirectedUser = Pick<User, 'role' | 'name'>;

/** An instructor may leave setup unfinished; a learner must finish onboarding. */
function getHomeHref({ role, name }: RedirectedUser): string {
  return role === 'learner' && name === null ? ONBOARDING_HREFS.learner : HOME_HREFS[role];
}

function getProtectedPath(url: string | null): string | null {
  return url?.match(PROTECTED_PATH_PATTERN)?.[0] ?? null;
}

function isBookingPath(path: string | null): boolean {
  return path?.startsWith('/bookings/') ?? false;
}

/** Decides where `/` leads. The router falls back to `/` whenever a guard removes a screen. */
export class RedirectStore {
  /** Whether the last session ended with a 401 and nobody has signed in since. */
  hasSessionExpired = false;
  private readonly storage: KeyValueStorage;
  private currentPath: string | null = null;
  private deepLink: string | null = null;
  private queuedHrefs: string[] = [];

  constructor(storage: KeyValueStorage) {
    this.storage = storage;
  }

  /** The link is stored because fetching a code from the mail app can end this app's process. */
  async restoreDeepLink(): Promise<void> {
    this.deepLink = await this.storage.getItem(STORAGE_KEY);
  }

  /** Keeps a `url` that was opened while signed out, if it names a protected screen. */
  captureDeepLink(url: string | null): void {
    const path = getProtectedPath(url);
    if (path) this.setDeepLink(path);
  }

  setCurrentUrl(url: string | null): void {
    this.currentPath = getProtectedPath(url);
  }

  handleSignIn(user: RedirectedUser, firstHref?: string): void {
    const isLinkAllowed = !this.deepLink?.startsWith(`/${getOtherRole(user.role)}/`);
    const linkHref = isLinkAllowed ? this.deepLink : null;
    const destination = user.name === null ? ONBOARDING_HREFS[user.role] : linkHref;
    this.queuedHrefs = [firstHref, destination].filter((href) => typeof href === 'string');
    this.hasSessionExpired = false;
    this.setDeepLink(null);
  }

  handleExpiry(): void {
    this.hasSessionExpired = true;
    if (isBookingPath(this.currentPath)) this.setDeepLink(this.currentPath);
  }

  /** `user` is null while signed out. A queued destination is returned only once. */
  takeNextHref(user: RedirectedUser | null): string {
    if (user) return this.queuedHrefs.shift() ?? getHomeHref(user);
    const hasAccount = this.hasSessionExpired || isBookingPath(this.deepLink);
    return hasAccount ? '/sign-in' : '/welcome';
  }

  private setDeepLink(path: string | null): void {
    this.deepLink = path;
    void (path ? this.storage.setItem(STORAGE_KEY, path) : this.storage.removeItem(STORAGE_KEY));
  }
}
