import { Module } from '@nestjs/common';
import { DiaryController } from './diary.controller.ts';
import { DiaryService } from './diary.service.ts';

@Module({ controllers: [DiaryController], providers: [DiaryService] })
export class DiaryModule {}
