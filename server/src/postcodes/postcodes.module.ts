import { Module } from '@nestjs/common';
import { PostcodesController } from './postcodes.controller.ts';

@Module({ controllers: [PostcodesController] })
export class PostcodesModule {}
