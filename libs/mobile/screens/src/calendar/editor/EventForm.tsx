import {
  createEventFormSchema,
  getEditedSeries,
  type EventFormValues,
  type EventTarget,
} from '@daykeep/domain/calendar';
import { ColorPicker, FormBody } from '@daykeep/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { EditorScreen } from '../../common/EditorScreen';
import { FormTextField } from '../../common/FormTextField';
import { useWriteAndClose } from '../../common/useWriteAndClose';
import { useDeleteEvent } from '../useDeleteEvent';
import { EventRepeatFields } from './EventRepeatFields';
import { EventTimeFields } from './EventTimeFields';
import { useSaveEvent } from './useSaveEvent';

export interface EventFormProps {
  /** Null for a new event. */
  target: EventTarget | null;
  timeZone: string;
  initialValues: EventFormValues;
}

export function EventForm({ target, timeZone, initialValues }: EventFormProps): ReactNode {
  const [schema] = useState(() =>
    createEventFormSchema(Boolean(target && getEditedSeries(target))),
  );
  const { control, handleSubmit, trigger, formState } = useForm({
    defaultValues: initialValues,
    resolver: zodResolver(schema),
  });
  const writeAndClose = useWriteAndClose(formState.isDirty);
  const saveEvent = useSaveEvent(target, timeZone);
  const deleteEvent = useDeleteEvent();

  const submitForm = handleSubmit((values) => writeAndClose(() => saveEvent(values)));
  const deleteAction = target && {
    label: 'Delete event',
    onPress: () => writeAndClose(() => deleteEvent(target)),
  };
  return (
    <EditorScreen
      title={target ? 'Edit event' : 'New event'}
      saveAction={{ label: 'Save event', onPress: submitForm }}
      deleteAction={deleteAction}
    >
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
    </EditorScreen>
  );
}
