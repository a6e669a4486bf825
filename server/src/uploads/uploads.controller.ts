import { routes, type RouteResponse } from '@kerbside/core';
import { Controller, Header, Req, type StreamableFile } from '@nestjs/common';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';
import type { FastifyRequest } from 'fastify';
import { Endpoint, Input, type EndpointInput } from '../http/endpoint.ts';
import { RateLimiter } from '../rate-limits/rate-limiter.ts';
import { CurrentUser, type Principal } from '../sessions/principal.ts';
import { readUploadedFile } from './read-uploaded-file.ts';
import { UploadsService } from './uploads.service.ts';

@Controller()
export class UploadsController {
  constructor(
    private readonly uploads: UploadsService,
    private readonly rateLimiter: RateLimiter,
  ) {}

  @Endpoint(routes.createUpload)
  @ApiConsumes('multipart/form-data')
  @ApiBody({
    schema: {
      type: 'object',
      required: ['file'],
      properties: { file: { type: 'string', format: 'binary' } },
    },
  })
  async createUpload(
    @CurrentUser() user: Principal,
    @Input() { query }: EndpointInput<typeof routes.createUpload>,
    @Req() request: FastifyRequest,
  ): Promise<RouteResponse<'createUpload'>> {
    await this.rateLimiter.countAttempt('uploadsPerUser', user.id);
    const input = await readUploadedFile(request);
    return { url: await this.uploads.storeImage(user, query.kind, input) };
  }

  /** `private` keeps shared caches from serving a photo after its account is deleted. */
  @Endpoint(routes.getPhoto)
  @Header('Cache-Control', 'private, max-age=31536000, immutable')
  getPhoto(@Input() { params }: EndpointInput<typeof routes.getPhoto>): Promise<StreamableFile> {
    return this.uploads.readImage({ id: params.id, kind: 'photo' });
  }

  @Endpoint(routes.getBadgeImage)
  getBadgeImage(
    @CurrentUser() user: Principal,
    @Input() { params }: EndpointInput<typeof routes.getBadgeImage>,
  ): Promise<StreamableFile> {
    return this.uploads.readImage({ id: params.id, kind: 'badge', ownerId: user.id });
  }
}
