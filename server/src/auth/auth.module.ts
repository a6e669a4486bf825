import { Module } from '@nestjs/common';
import { MailModule } from '../mail/mail.module.ts';
import { PlacesModule } from '../places/places.module.ts';
import { UsersModule } from '../users/users.module.ts';
import { AuthController } from './auth.controller.ts';
import { CredentialsController } from './credentials.controller.ts';
import { CredentialsService } from './credentials.service.ts';
import { OneTimeCodesService } from './one-time-codes.service.ts';
import { SignInService } from './sign-in.service.ts';

@Module({
  imports: [MailModule, PlacesModule, UsersModule],
  controllers: [AuthController, CredentialsController],
  providers: [CredentialsService, OneTimeCodesService, SignInService],
})
export class AuthModule {}
