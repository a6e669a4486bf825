import { Module } from '@nestjs/common';
import { BookingsModule } from '../bookings/bookings.module.ts';
import { PackagesController } from './packages.controller.ts';
import { PackagesService } from './packages.service.ts';

@Module({
  imports: [BookingsModule],
  controllers: [PackagesController],
  providers: [PackagesService],
})
export class PackagesModule {}
