import { routes, type InstructorProfile } from '@kerbside/core';
import { Controller, type StreamableFile } from '@nestjs/common';
import { Endpoint, Input, type EndpointInput } from '../http/endpoint.ts';
import { RateLimiter } from '../rate-limits/rate-limiter.ts';
import { CurrentUser, type Principal } from '../sessions/principal.ts';
import { SubmissionsService } from './submissions.service.ts';

@Controller()
export class VerificationController {
  constructor(
    private readonly submissions: SubmissionsService,
    private readonly rateLimiter: RateLimiter,
  ) {}

  @Endpoint(routes.submitInstructorProfile)
  async submitInstructorProfile(@CurrentUser() user: Principal): Promise<InstructorProfile> {
    await this.rateLimiter.countAttempt('submissionsPerUser', user.id);
    return this.submissions.submitProfile(user);
  }

  @Endpoint(routes.getBadgeImageForReview)
  getBadgeImageForReview(
    @Input() { params }: EndpointInput<typeof routes.getBadgeImageForReview>,
  ): Promise<StreamableFile> {
    return this.submissions.readPendingBadgeImage(params.token);
  }
}
