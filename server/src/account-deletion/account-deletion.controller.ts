import { routes, type DeletionPreview } from '@kerbside/core';
import { Controller } from '@nestjs/common';
import { Endpoint } from '../http/endpoint.ts';
import { CurrentUser, type Principal } from '../sessions/principal.ts';
import { AccountDeletionService } from './account-deletion.service.ts';

@Controller()
export class AccountDeletionController {
  constructor(private readonly deletion: AccountDeletionService) {}

  @Endpoint(routes.getDeletionPreview)
  getDeletionPreview(@CurrentUser() user: Principal): Promise<DeletionPreview> {
    return this.deletion.getPreview(user);
  }

  @Endpoint(routes.deleteMe)
  deleteMe(@CurrentUser() user: Principal): Promise<void> {
    return this.deletion.deleteAccount(user);
  }
}
