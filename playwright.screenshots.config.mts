import { defineConfig } from '@playwright/test';
import testConfig from './playwright.config.mts';

export default defineConfig(testConfig, { testMatch: 'gallery/screenshots.ts' });
