import { Module } from '@nestjs/common';
import { SearchController } from './search.controller.ts';
import { SearchService } from './search.service.ts';
import { SlotsService } from './slots.service.ts';

@Module({ controllers: [SearchController], providers: [SearchService, SlotsService] })
export class SearchModule {}
