import { Module, type OnModuleInit } from '@nestjs/common';
import { loadPostcodeTable, loadTownIndex } from './bundled-data.ts';
import { PostcodesController } from './postcodes.controller.ts';

@Module({ controllers: [PostcodesController] })
export class PostcodesModule implements OnModuleInit {
  /** A missing or damaged data file stops the start-up instead of failing a request. */
  onModuleInit(): void {
    loadPostcodeTable();
    loadTownIndex();
  }
}
