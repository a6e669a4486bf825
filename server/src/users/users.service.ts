import type { ParsedRouteInput, User } from '@kerbside/core';
import { Injectable } from '@nestjs/common';
import { Database, defineStatement } from '../database/database.ts';
import type { Principal } from '../sessions/principal.ts';
import { lockCurrentUser } from './lock-user.ts';
import { updateUser } from './update-user.ts';
import { toUserView, type UserRow } from './user-view.ts';

const getUserStatement = defineStatement<UserRow>(
  'get_user',
  `SELECT id, role, email, name, phone, has_provisional_licence AS "hasProvisionalLicence",
     password_hash AS "passwordHash", email_confirmed_at AS "emailConfirmedAt",
     booking_emails_enabled AS "bookingEmailsEnabled",
     reminder_emails_enabled AS "reminderEmailsEnabled", created_at AS "createdAt"
   FROM users WHERE id = $1`,
);

@Injectable()
export class UsersService {
  constructor(private readonly database: Database) {}

  async getUser(userId: string): Promise<User> {
    const [user] = await this.database.runStatement(getUserStatement, [userId]);
    return toUserView(user);
  }

  updateDetails(
    principal: Principal,
    changes: ParsedRouteInput<'updateMe'>['body'],
  ): Promise<User> {
    return this.database.runTransaction(async (manager) => {
      const user = await lockCurrentUser(manager, principal);
      return toUserView(await updateUser(manager, user, changes));
    });
  }
}
