import { Global, Module } from '@nestjs/common';
import { MailModule } from '../mail/mail.module.ts';
import { DeliveryCleanup } from './delivery-cleanup.ts';
import { MailDelivery } from './mail-delivery.ts';
import { NotificationsController } from './notifications.controller.ts';
import { NotificationsService } from './notifications.service.ts';
import { PushDelivery } from './push-delivery.ts';
import { PushTokensService } from './push-tokens.service.ts';

@Global()
@Module({
  imports: [MailModule],
  controllers: [NotificationsController],
  providers: [NotificationsService, MailDelivery, PushDelivery, DeliveryCleanup, PushTokensService],
  exports: [NotificationsService],
})
export class NotificationsModule {}
