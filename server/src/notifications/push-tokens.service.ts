import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.ts';
import type { Principal } from '../sessions/principal.ts';
import { hashToken } from '../sessions/tokens.ts';
import { lockCurrentUser } from '../users/lock-user.ts';
import { PushDelivery } from './push-delivery.ts';
import { PushTokenEntity } from './push-token.entity.ts';

@Injectable()
export class PushTokensService {
  constructor(
    private readonly database: Database,
    private readonly pushDelivery: PushDelivery,
  ) {}

  /** Replaces the session's previous token, and takes `token` over from any other account. */
  async saveToken(principal: Principal, token: string): Promise<void> {
    const { id: userId, sessionId } = principal;
    await this.database.runTransaction(async (manager) => {
      await lockCurrentUser(manager, principal);
      await manager.delete(PushTokenEntity, { sessionId });
      const row = { tokenHash: hashToken(token), token, userId, sessionId };
      await manager.upsert(PushTokenEntity, row, ['tokenHash']);
    });
    void this.pushDelivery.registerToken(token);
  }

  async deleteToken(userId: string, token: string): Promise<void> {
    await this.database.manager.delete(PushTokenEntity, { userId, tokenHash: hashToken(token) });
  }

  async listTokens(userId: string): Promise<string[]> {
    const rows = await this.database.manager.findBy(PushTokenEntity, { userId });
    return rows.map(({ token }) => token);
  }
}
