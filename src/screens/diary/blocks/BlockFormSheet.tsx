import {
  blockFormSchema,
  toBlockPeriod,
  type Block,
  type SavedBlock,
  type TimeRange,
} from '@kerbside/core';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { useIsOffline } from '@/api/reachability';
import { useApiMutation } from '@/api/use-api-mutation';
import { useFormSubmit } from '@/api/use-form-submit';
import { DateField } from '@/components/DateField';
import { FormCheckbox } from '@/ui/form/FormCheckbox';
import { FormTextField } from '@/ui/form/FormTextField';
import { useFormField } from '@/ui/form/use-form-field';
import { useZodForm } from '@/ui/form/use-zod-form';
import { IconButton } from '@/ui/IconButton';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { Stack } from '@/ui/Stack';

import { BlockPeriodFields } from './BlockPeriodFields';

interface BlockFormSheetProps {
  range: TimeRange;
  /** The block to edit. Without it, the sheet creates one. */
  block?: Block;
  onSaved: (block: SavedBlock) => void;
  onClose: () => void;
}

export function BlockFormSheet({ range, block, onSaved, onClose }: BlockFormSheetProps): ReactNode {
  const isOffline = useIsOffline();
  const createBlock = useApiMutation('createBlock');
  const updateBlock = useApiMutation('updateBlock');
  const form = useZodForm(blockFormSchema, {
    period: toBlockPeriod(range),
    note: block?.note ?? '',
    repeatsWeekly: block?.repeatsWeekly ?? false,
    repeatUntil: block?.repeatUntil ?? null,
  });
  const period = useFormField({ form, name: 'period' });
  const repeatUntil = useFormField({ form, name: 'repeatUntil' });
  const values = useWatch({ control: form.control, compute: (formValues) => formValues });

  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(form, async (body) => {
    const request = block
      ? updateBlock.mutateAsync({ params: { id: block.id }, body })
      : createBlock.mutateAsync({ body });
    onSaved(await request);
  });

  return (
    <Sheet
      title={block ? 'Edit block' : 'Block time'}
      subtitle={
        block?.repeatsWeekly
          ? 'This is its first week. Changes apply to every week.'
          : 'Learners can’t book this time.'
      }
      isDirty={form.formState.isDirty}
      error={errorMessage}
      action={{
        label: 'Save block',
        loading: isSubmitting,
        disabled: isOffline,
        onPress: submitForm,
      }}
      onClose={onClose}
    >
      <BlockPeriodFields value={values.period} error={period.error} onChange={period.onChange} />
      <FormCheckbox form={form} name="repeatsWeekly" label="Repeat every week" />
      {values.repeatsWeekly && (
        <Row align="flex-end">
          <Stack flex>
            <DateField
              label="Repeat until"
              placeholder="No end date"
              value={values.repeatUntil}
              minDate={values.period.startDate}
              error={repeatUntil.error}
              onChange={repeatUntil.onChange}
            />
          </Stack>
          {values.repeatUntil !== null && (
            <IconButton
              variant="plain"
              icon="close-circle-outline"
              label="Clear end date"
              onPress={() => repeatUntil.onChange(null)}
            />
          )}
        </Row>
      )}
      <FormTextField
        form={form}
        name="note"
        label="Note (optional)"
        placeholder="MOT, holiday or a regular pupil"
        hint="Only you can see this."
        returnKeyType="done"
      />
    </Sheet>
  );
}
