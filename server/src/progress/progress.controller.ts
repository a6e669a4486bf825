import { routes, type Progress, type RouteResponse, type StudentDetail } from '@kerbside/core';
import { Controller } from '@nestjs/common';
import { Endpoint, Input, type EndpointInput } from '../http/endpoint.ts';
import { CurrentUser, type Principal } from '../sessions/principal.ts';
import { ProgressService } from './progress.service.ts';
import { StudentsService } from './students.service.ts';

@Controller()
export class ProgressController {
  constructor(
    private readonly progress: ProgressService,
    private readonly students: StudentsService,
  ) {}

  @Endpoint(routes.getProgress)
  getProgress(@CurrentUser() user: Principal): Promise<Progress> {
    return this.progress.getProgress(user.id);
  }

  @Endpoint(routes.listStudents)
  listStudents(
    @CurrentUser() user: Principal,
    @Input() { query }: EndpointInput<typeof routes.listStudents>,
  ): Promise<RouteResponse<'listStudents'>> {
    return this.students.listStudents(user.id, query);
  }

  @Endpoint(routes.getStudent)
  getStudent(
    @CurrentUser() user: Principal,
    @Input() { params }: EndpointInput<typeof routes.getStudent>,
  ): Promise<StudentDetail> {
    return this.students.getStudent(user.id, params.id);
  }

  @Endpoint(routes.recordProgress)
  async recordProgress(
    @CurrentUser() user: Principal,
    @Input() { params, body }: EndpointInput<typeof routes.recordProgress>,
  ): Promise<StudentDetail> {
    await this.progress.recordProgress(user, params.id, body);
    return this.students.getStudent(user.id, params.id);
  }
}
