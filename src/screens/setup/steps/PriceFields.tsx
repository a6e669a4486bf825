import {
  formatPackageName,
  formatShortPrice,
  getPackageSaving,
  PACKAGE_HOURS,
  suggestPackagePrices,
  type InstructorProfile,
  type PackageHours,
} from '@kerbside/core';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import type { DraftForm } from '@/screens/setup/use-profile-form';
import { Button } from '@/ui/Button';
import { FormTextField } from '@/ui/form/FormTextField';
import { Pill } from '@/ui/Pill';
import { SectionHeader } from '@/ui/SectionHeader';
import { Stack } from '@/ui/Stack';

import { describePackageRate, formatPriceInput } from './price-text';
import { createPriceInputSchema, type HoursStepValues } from './step-schemas';

const priceInputProps = { prefix: '£', inputMode: 'decimal', autoComplete: 'off' } as const;

function parsePrice(text: string, hours: number): number | null {
  return createPriceInputSchema(hours).safeParse(text).data ?? null;
}

function hasCustomPackagePrices({ pricePerHourPence, packagePrices }: InstructorProfile): boolean {
  if (pricePerHourPence === null || packagePrices === null) return false;
  const suggestedPrices = suggestPackagePrices(pricePerHourPence);
  return PACKAGE_HOURS.some((hours) => packagePrices[hours] !== suggestedPrices[hours]);
}

interface PriceFieldsProps {
  form: DraftForm<HoursStepValues>;
  profile: InstructorProfile;
}

/** The package prices follow the hourly price until the instructor edits one of them. */
export function PriceFields({ form, profile }: PriceFieldsProps): ReactNode {
  const [isCustom, setIsCustom] = useState(() => hasCustomPackagePrices(profile));

  function fillPackagePrices(hourlyText: string): void {
    const pricePerHourPence = parsePrice(hourlyText, 1);
    const prices = pricePerHourPence === null ? null : suggestPackagePrices(pricePerHourPence);
    for (const hours of PACKAGE_HOURS) {
      form.setValue(`package${hours}`, formatPriceInput(prices?.[hours]), { shouldDirty: true });
      form.clearErrors(`package${hours}`);
    }
    setIsCustom(false);
  }

  return (
    <Stack gap="md">
      <SectionHeader title="Prices" detail="Learners pay you directly" />
      <FormTextField
        {...priceInputProps}
        form={form}
        name="pricePerHourPence"
        label="Price for an hour"
        hint={isCustom ? undefined : 'We suggest package prices from this.'}
        onChangeText={isCustom ? undefined : fillPackagePrices}
      />
      {PACKAGE_HOURS.map((hours) => (
        <PackagePriceField key={hours} form={form} hours={hours} onEdit={() => setIsCustom(true)} />
      ))}
      {isCustom && (
        <Button
          variant="secondary"
          size="small"
          label="Use suggested package prices"
          onPress={() => fillPackagePrices(form.getValues('pricePerHourPence'))}
        />
      )}
    </Stack>
  );
}

interface PackagePriceFieldProps {
  form: DraftForm<HoursStepValues>;
  hours: PackageHours;
  onEdit: () => void;
}

function PackagePriceField({ form, hours, onEdit }: PackagePriceFieldProps): ReactNode {
  const name = `package${hours}` as const;
  const [hourlyText, packageText] = useWatch({
    control: form.control,
    name: ['pricePerHourPence', name],
  });
  const hourlyPence = parsePrice(hourlyText, 1);
  const packagePence = parsePrice(packageText, hours);
  const hasPrices = hourlyPence !== null && packagePence !== null;
  const savingPence = hasPrices ? getPackageSaving(hourlyPence, hours, packagePence) : 0;
  return (
    <FormTextField
      {...priceInputProps}
      form={form}
      name={name}
      label={formatPackageName({ hours })}
      hint={hasPrices ? describePackageRate(hourlyPence, hours, packagePence) : undefined}
      trailing={
        savingPence > 0 && (
          <Stack>
            <Pill tone="success" label={`Saves ${formatShortPrice(savingPence)}`} />
          </Stack>
        )
      }
      onChangeText={onEdit}
    />
  );
}
