import type { ServerFrame } from '@kerbside/core';

/** The PostgreSQL NOTIFY channel that every server listens on. */
export const EVENT_CHANNEL = 'kerbside_events';

/** A NOTIFY payload. PostgreSQL limits its JSON to 8000 bytes. */
export type ChannelMessage =
  { userId: string; frame: ServerFrame } | { userId: string; revokedSessionId: string };
