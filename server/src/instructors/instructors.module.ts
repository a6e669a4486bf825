import { Module } from '@nestjs/common';
import { UploadsModule } from '../uploads/uploads.module.ts';
import { InstructorProfilesController } from './instructor-profiles.controller.ts';
import { InstructorProfilesService } from './instructor-profiles.service.ts';

@Module({
  imports: [UploadsModule],
  controllers: [InstructorProfilesController],
  providers: [InstructorProfilesService],
  exports: [InstructorProfilesService],
})
export class InstructorsModule {}
