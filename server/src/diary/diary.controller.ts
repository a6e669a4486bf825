import { routes, type DiaryWeek } from '@kerbside/core';
import { Controller } from '@nestjs/common';
import { Endpoint, Input, type EndpointInput } from '../http/endpoint.ts';
import { CurrentUser, type Principal } from '../sessions/principal.ts';
import { DiaryService } from './diary.service.ts';

@Controller()
export class DiaryController {
  constructor(private readonly diary: DiaryService) {}

  @Endpoint(routes.getDiary)
  getDiary(
    @CurrentUser() user: Principal,
    @Input() { query }: EndpointInput<typeof routes.getDiary>,
  ): Promise<DiaryWeek> {
    return this.diary.getWeek(user.id, query.weekStart);
  }
}
