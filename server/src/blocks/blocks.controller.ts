import { routes, type Block, type SavedBlock } from '@kerbside/core';
import { Controller } from '@nestjs/common';
import { Endpoint, Input, type EndpointInput } from '../http/endpoint.ts';
import { CurrentUser, type Principal } from '../sessions/principal.ts';
import { BlocksService } from './blocks.service.ts';

@Controller()
export class BlocksController {
  constructor(private readonly blocks: BlocksService) {}

  @Endpoint(routes.createBlock)
  createBlock(
    @CurrentUser() user: Principal,
    @Input() { body }: EndpointInput<typeof routes.createBlock>,
  ): Promise<SavedBlock> {
    return this.blocks.createBlock(user.id, body);
  }

  @Endpoint(routes.getBlock)
  getBlock(
    @CurrentUser() user: Principal,
    @Input() { params }: EndpointInput<typeof routes.getBlock>,
  ): Promise<SavedBlock> {
    return this.blocks.getBlock(user.id, params.id);
  }

  @Endpoint(routes.updateBlock)
  updateBlock(
    @CurrentUser() user: Principal,
    @Input() { params, body }: EndpointInput<typeof routes.updateBlock>,
  ): Promise<SavedBlock> {
    return this.blocks.updateBlock(user.id, params.id, body);
  }

  @Endpoint(routes.deleteBlock)
  deleteBlock(
    @CurrentUser() user: Principal,
    @Input() { params }: EndpointInput<typeof routes.deleteBlock>,
  ): Promise<void> {
    return this.blocks.deleteBlock(user.id, params.id);
  }

  @Endpoint(routes.skipBlockOccurrence)
  skipBlockOccurrence(
    @CurrentUser() user: Principal,
    @Input() { params, body }: EndpointInput<typeof routes.skipBlockOccurrence>,
  ): Promise<Block> {
    return this.blocks.skipOccurrence(user.id, params.id, body.date);
  }

  @Endpoint(routes.restoreBlockOccurrence)
  restoreBlockOccurrence(
    @CurrentUser() user: Principal,
    @Input() { params, body }: EndpointInput<typeof routes.restoreBlockOccurrence>,
  ): Promise<SavedBlock> {
    return this.blocks.restoreOccurrence(user.id, params.id, body.date);
  }

  @Endpoint(routes.cancelBlockClashes)
  cancelBlockClashes(
    @CurrentUser() user: Principal,
    @Input() { params, body }: EndpointInput<typeof routes.cancelBlockClashes>,
  ): Promise<SavedBlock> {
    return this.blocks.cancelClashes(user.id, params.id, body);
  }
}
