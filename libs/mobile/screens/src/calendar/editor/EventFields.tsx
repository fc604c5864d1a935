import type { EventFormValues, EventTarget } from '@daykeep/domain/calendar';
import { ColorPicker, FormBody } from '@daykeep/ui';
import MapPin from 'lucide-react-native/icons/map-pin';
import { memo, type ReactNode } from 'react';
import { Controller, type UseFormReturn } from 'react-hook-form';
import { FormTextField } from '../../common/FormTextField';
import { EventRepeatFields } from './EventRepeatFields';
import { EventTimeFields } from './EventTimeFields';

interface EventFieldsProps {
  form: UseFormReturn<EventFormValues>;
  target: EventTarget | null;
  timeZone: string;
}

export const EventFields = memo(function EventFields({
  form: { control, trigger },
  target,
  timeZone,
}: EventFieldsProps): ReactNode {
  return (
    <FormBody>
      <FormTextField
        control={control}
        name="title"
        label="Title"
        autoFocus={!target}
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="times"
        render={({ field, fieldState }) => (
          <EventTimeFields
            value={field.value}
            timeZone={timeZone}
            error={fieldState.error?.message}
            onChange={(times) => {
              field.onChange(times);
              void trigger(['times', 'repeatRule']);
            }}
          />
        )}
      />
      <EventRepeatFields
        control={control}
        target={target}
        onRuleChange={() => trigger('repeatRule')}
      />
      <FormTextField
        control={control}
        name="location"
        label="Location"
        icon={MapPin}
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="color"
        render={({ field }) => (
          <ColorPicker label="Colour" value={field.value} onChange={field.onChange} />
        )}
      />
      <FormTextField control={control} name="notes" label="Notes" multiline />
    </FormBody>
  );
});
