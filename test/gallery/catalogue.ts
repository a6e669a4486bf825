import type { Scene } from './scene.ts';
import { accountScenes } from './scenes/account.ts';
import { diaryScenes } from './scenes/diary.ts';
import { lessonScenes } from './scenes/lessons.ts';
import { progressScenes } from './scenes/progress.ts';
import { searchScenes } from './scenes/search.ts';
import { setupScenes } from './scenes/setup.ts';

export const SCENES: Scene[] = [
  accountScenes,
  searchScenes,
  lessonScenes,
  setupScenes,
  diaryScenes,
  progressScenes,
].flat(2);
