export interface MailBody {
  text: string;
  html: string;
  /** An iCalendar invitation or cancellation. */
  calendar?: { method: 'REQUEST' | 'CANCEL'; content: string };
}

export interface MailSender {
  send(to: string, subject: string, body: MailBody): Promise<void>;
}

export interface PushData {
  /** The id of the matching socket event, so that the app shows the notification once. */
  id: string;
  bookingId?: string;
}

/** Delivers push notifications. The server's entry point may supply an implementation. */
export interface PushSender {
  register(token: string): Promise<void>;
  send(userId: string, title: string, body: string, data: PushData): Promise<void>;
}
