import { Module } from '@nestjs/common';
import { ProgressController } from './progress.controller.ts';
import { ProgressService } from './progress.service.ts';
import { StudentsService } from './students.service.ts';

@Module({ controllers: [ProgressController], providers: [ProgressService, StudentsService] })
export class ProgressModule {}
