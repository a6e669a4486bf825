import { Module } from '@nestjs/common';
import { BookingsModule } from '../bookings/bookings.module.ts';
import { BlocksController } from './blocks.controller.ts';
import { BlocksService } from './blocks.service.ts';

@Module({ imports: [BookingsModule], controllers: [BlocksController], providers: [BlocksService] })
export class BlocksModule {}
