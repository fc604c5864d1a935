import type { GoalDraft, GoalFormValues } from '@daykeep/domain/goals';
import { useFormatter } from '@daykeep/state/app';
import { Field, Inline, SegmentedControl, Stack } from '@daykeep/ui';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { FormTextField } from '../common/FormTextField';
import { GoalSourceField } from './GoalSourceField';

const TRACKING_OPTIONS = [
  { value: 'entries', label: 'My log' },
  { value: 'account', label: 'An account' },
  { value: 'project', label: 'A project' },
] as const;

interface GoalTrackingFieldsProps {
  control: Control<GoalFormValues, unknown, GoalDraft>;
}

export function GoalTrackingFields({ control }: GoalTrackingFieldsProps): ReactNode {
  const { currencySymbol } = useFormatter();
  const trackingType = useController({ control, name: 'trackingType' }).field;
  const sourceId = useController({ control, name: 'sourceId' });
  const type = trackingType.value;

  function changeTrackingType(nextType: GoalFormValues['trackingType']): void {
    if (nextType === type) return;
    trackingType.onChange(nextType);
    sourceId.field.onChange(null);
  }

  return (
    <>
      <Field label="Progress comes from">
        <SegmentedControl
          label="Progress comes from"
          options={TRACKING_OPTIONS}
          value={type}
          onChange={changeTrackingType}
        />
      </Field>
      {type !== 'entries' && (
        <GoalSourceField
          type={type}
          value={sourceId.field.value}
          error={sourceId.fieldState.error?.message}
          onChange={sourceId.field.onChange}
        />
      )}
      {type === 'account' && (
        <FormTextField control={control} name="target" label="Target balance" inputMode="decimal" />
      )}
      {type === 'entries' && (
        <>
          <Inline gap="md" align="flex-start">
            <Stack flex={1}>
              <FormTextField control={control} name="target" label="Target" inputMode="decimal" />
            </Stack>
            <Stack flex={1}>
              <FormTextField
                control={control}
                name="unit"
                label="Unit"
                placeholder={`books, km, ${currencySymbol}`}
                autoCapitalize="none"
              />
            </Stack>
          </Inline>
          <FormTextField
            control={control}
            name="current"
            label="Starting from"
            placeholder="0"
            inputMode="decimal"
          />
        </>
      )}
    </>
  );
}
