import { getAccountNotificationText, routes } from '@kerbside/core';
import { Controller, Header } from '@nestjs/common';
import { renderBrandedHtml } from '../branding/branded-page.ts';
import { Database } from '../database/database.ts';
import { Endpoint, Input, type EndpointInput } from '../http/endpoint.ts';
import { RateLimiter } from '../rate-limits/rate-limiter.ts';
import { CurrentUser, type Principal } from '../sessions/principal.ts';
import { NotificationsService } from './notifications.service.ts';
import { PushTokensService } from './push-tokens.service.ts';

/** Mail clients do not follow custom URL schemes, so emails link to this page. */
function renderAppLinkPage(heading: string, appPath: string): string {
  return renderBrandedHtml({
    heading,
    paragraphs: ['The details are in the Kerbside app.'],
    action: { label: 'Open Kerbside', url: `kerbside://${appPath}` },
    footer: 'Nothing happened? Open this link on the phone where you use Kerbside.',
  });
}

@Controller()
export class NotificationsController {
  constructor(
    private readonly database: Database,
    private readonly notifications: NotificationsService,
    private readonly pushTokens: PushTokensService,
    private readonly rateLimiter: RateLimiter,
  ) {}

  @Endpoint(routes.savePushToken)
  savePushToken(
    @CurrentUser() user: Principal,
    @Input() { body }: EndpointInput<typeof routes.savePushToken>,
  ): Promise<void> {
    return this.pushTokens.saveToken(user, body.token);
  }

  @Endpoint(routes.deletePushToken)
  deletePushToken(
    @CurrentUser() user: Principal,
    @Input() { body }: EndpointInput<typeof routes.deletePushToken>,
  ): Promise<void> {
    return this.pushTokens.deleteToken(user.id, body.token);
  }

  @Endpoint(routes.sendTestNotification)
  async sendTestNotification(@CurrentUser() user: Principal): Promise<void> {
    await this.rateLimiter.countAttempt('testNotificationsPerUser', user.id);
    const text = getAccountNotificationText({ kind: 'test' });
    await this.notifications.notifyUsers(this.database.manager, [
      { userId: user.id, event: 'account.updated', text, emailCategory: 'booking' },
    ]);
  }

  @Endpoint(routes.openBooking)
  @Header('Content-Type', 'text/html; charset=utf-8')
  openBooking(@Input() { params }: EndpointInput<typeof routes.openBooking>): string {
    return renderAppLinkPage('Open this lesson', `bookings/${params.id}`);
  }

  @Endpoint(routes.openApp)
  @Header('Content-Type', 'text/html; charset=utf-8')
  openApp(): string {
    return renderAppLinkPage('Open your account', '');
  }
}
