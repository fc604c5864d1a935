import {
  createEventFormSchema,
  getEditedSeries,
  type EventFormValues,
  type EventTarget,
} from '@daykeep/domain/calendar';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { EditorScreen } from '../../common/EditorScreen';
import { useWriteAndClose } from '../../common/useWriteAndClose';
import { useDeleteEvent } from '../useDeleteEvent';
import { EventFields } from './EventFields';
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
  const form = useForm({
    defaultValues: initialValues,
    resolver: zodResolver(schema),
  });
  const writeAndClose = useWriteAndClose(form.formState.isDirty);
  const saveEvent = useSaveEvent(target, timeZone);
  const deleteEvent = useDeleteEvent();

  const submitForm = form.handleSubmit((values) => writeAndClose(() => saveEvent(values)));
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
      <EventFields form={form} target={target} timeZone={timeZone} />
    </EditorScreen>
  );
}
