import type { Clock, MailSender, PushSender } from '@kerbside/core';
import { Inject, Module, type DynamicModule } from '@nestjs/common';
import type { Logger } from 'pino';
import type { Settings } from './settings.ts';

/** The dependencies that an entry point passes to the server. */
export interface Runtime {
  settings: Settings;
  clock: Clock;
  logger: Logger;
  mailSender: MailSender;
  pushSender?: PushSender;
}

const SETTINGS = Symbol('Settings');
const CLOCK = Symbol('Clock');
const LOGGER = Symbol('Logger');
const MAIL_SENDER = Symbol('MailSender');
const PUSH_SENDER = Symbol('PushSender');

export const InjectSettings = (): ParameterDecorator => Inject(SETTINGS);
export const InjectClock = (): ParameterDecorator => Inject(CLOCK);
export const InjectLogger = (): ParameterDecorator => Inject(LOGGER);
export const InjectMailSender = (): ParameterDecorator => Inject(MAIL_SENDER);
/** Injects `PushSender | null`. */
export const InjectPushSender = (): ParameterDecorator => Inject(PUSH_SENDER);

@Module({})
export class RuntimeModule {
  static register(runtime: Runtime): DynamicModule {
    const providers = [
      { provide: SETTINGS, useValue: runtime.settings },
      { provide: CLOCK, useValue: runtime.clock },
      { provide: LOGGER, useValue: runtime.logger },
      { provide: MAIL_SENDER, useValue: runtime.mailSender },
      { provide: PUSH_SENDER, useValue: runtime.pushSender ?? null },
    ];
    return { module: RuntimeModule, global: true, providers, exports: providers };
  }
}
