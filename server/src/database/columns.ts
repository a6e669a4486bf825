import type { Instant } from '@kerbside/core';
import { Column, type ColumnOptions, type ValueTransformer } from 'typeorm';

const instantTransformer: ValueTransformer = {
  to: (value: Instant | null | undefined) => (typeof value === 'number' ? new Date(value) : value),
  from: (value: Date | null) => value?.getTime() ?? null,
};

/** A `timestamptz` column whose entity property holds epoch milliseconds. */
export function InstantColumn(options: ColumnOptions = {}): PropertyDecorator {
  return Column('timestamptz', { ...options, transformer: instantTransformer });
}
