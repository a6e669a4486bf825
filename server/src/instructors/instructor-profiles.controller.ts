import { routes, type InstructorProfile } from '@kerbside/core';
import { Controller } from '@nestjs/common';
import { Endpoint, Input, type EndpointInput } from '../http/endpoint.ts';
import { CurrentUser, type Principal } from '../sessions/principal.ts';
import { InstructorProfilesService } from './instructor-profiles.service.ts';

@Controller()
export class InstructorProfilesController {
  constructor(private readonly profiles: InstructorProfilesService) {}

  @Endpoint(routes.getInstructorProfile)
  getInstructorProfile(@CurrentUser() user: Principal): Promise<InstructorProfile> {
    return this.profiles.getProfile(user.id);
  }

  @Endpoint(routes.updateInstructorProfile)
  updateInstructorProfile(
    @CurrentUser() user: Principal,
    @Input() { body }: EndpointInput<typeof routes.updateInstructorProfile>,
  ): Promise<InstructorProfile> {
    return this.profiles.updateProfile(user, body);
  }

  @Endpoint(routes.setAvailability)
  setAvailability(
    @CurrentUser() user: Principal,
    @Input() { body }: EndpointInput<typeof routes.setAvailability>,
  ): Promise<InstructorProfile> {
    return this.profiles.setAvailability(user, body.rules);
  }
}
