import {
  createEventFormSchema,
  getEditedSeries,
  type EventFormValues,
  type EventTarget,
} from '@daykeep/domain/calendar';
import { Button, ColorPicker, FormBody, Screen } from '@daykeep/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import MapPin from 'lucide-react-native/icons/map-pin';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { FormTextField } from '../../common/FormTextField';
import { useDiscardGuard } from '../../common/useDiscardGuard';
import { useAppNavigation } from '../../navigation/hooks';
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
  const navigation = useAppNavigation();
  const [schema] = useState(() =>
    createEventFormSchema(Boolean(target && getEditedSeries(target))),
  );
  const { control, handleSubmit, trigger, formState } = useForm({
    defaultValues: initialValues,
    resolver: zodResolver(schema),
  });
  const closeEditor = useDiscardGuard(formState.isDirty);
  const saveEvent = useSaveEvent(target, timeZone);
  const deleteEvent = useDeleteEvent();
  const isWriting = useRef(false);

  /** Ignores a second tap while the first is pending, and after it has succeeded. */
  async function writeAndClose(write: () => Promise<boolean>): Promise<void> {
    if (isWriting.current) return;
    isWriting.current = true;
    if (await write()) closeEditor();
    else isWriting.current = false;
  }

  const submitForm = handleSubmit((values) => writeAndClose(() => saveEvent(values)));
  return (
    <Screen
      header={{ title: target ? 'Edit event' : 'New event', onCancel: () => navigation.goBack() }}
      footer={<Button label="Save event" onPress={submitForm} />}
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
        {target && (
          <Button
            label="Delete event"
            icon={Trash}
            variant="text"
            color="danger"
            onPress={() => writeAndClose(() => deleteEvent(target))}
          />
        )}
      </FormBody>
    </Screen>
  );
}
