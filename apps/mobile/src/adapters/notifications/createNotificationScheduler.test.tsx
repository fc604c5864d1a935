import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { MemoryKeyValueStore } from '../../../../../dev/fakes/MemoryKeyValueStore';
import { createNotificationScheduler } from './createNotificationScheduler';
import { toNotifeeNotification } from './notifeeFormat';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const reminder = {
  id: 'task-1',
  title: 'Pay rent',
  body: 'Due at 9:00',
  fireAt: 900_000,
  data: { sourceId: '1' },
  actions: ['done', 'snooze'],
};

const expectedNotification = { id: 'task-1', fireAt: 900_000, data: { sourceId: '1' } };

function createScheduler(store = new MemoryKeyValueStore()) {
  return createNotificationScheduler(store, { now: () => 1_000_000 });
}

function createDetail(actionId, notification = reminder) {
  return { notification: toNotifeeNotification(notification), pressAction: { id: actionId } };
}

async function pressInBackground(actionId, notification = reminder) {
  const [handleEvent] = jest.mocked(notifee.onBackgroundEvent).mock.lastCall;
  const type = actionId === 'default' ? EventType.PRESS : EventType.ACTION_PRESS;
  await handleEvent({ type, detail: createDetail(actionId, notification) });
}

function collectResponses(scheduler) {
  const responses = [];
  scheduler.subscribe((response) => responses.push(response));
  return responses;
}

function stubSettings({
  authorizationStatus = AuthorizationStatus.AUTHORIZED,
  alarm = AndroidNotificationSetting.ENABLED,
} = {}) {
  jest
    .mocked(notifee.getNotificationSettings)
    .mockResolvedValue({ authorizationStatus, android: { alarm } });
}

const getLastTrigger = () => jest.mocked(notifee.createTriggerNotification).mock.lastCall;

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(null);
  jest.mocked(notifee.isChannelBlocked).mockResolvedValue(false);
  stubSettings();
});

test.each([
  ['exact', AndroidNotificationSetting.ENABLED, AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE],
  ['inexact', AndroidNotificationSetting.DISABLED, AlarmType.SET_AND_ALLOW_WHILE_IDLE],
])('the alarm is %s when the permission setting is %d', async (_name, alarm, expectedType) => {
  stubSettings({ alarm });

  await createScheduler().schedule(reminder);

  expect(getLastTrigger()[1].alarmManager).toEqual({ type: expectedType });
});

test('the iOS category has the actions, and they do not open the app', async () => {
  await createScheduler().schedule({ ...reminder, actions: ['snooze', 'done'] });

  const [categories] = jest.mocked(notifee.setNotificationCategories).mock.lastCall;
  const category = categories.find(({ id }) => id === getLastTrigger()[0].ios.categoryId);
  expect(category.actions).toMatchObject([
    { id: 'done', foreground: false },
    { id: 'snooze', foreground: false },
  ]);
});

test('a subscriber receives a response at once', async () => {
  const responses = collectResponses(createScheduler());

  await pressInBackground('default');

  expect(responses).toEqual([{ action: 'open', notification: expectedNotification }]);
});

test('a response without a subscriber is delivered after a restart', async () => {
  const store = new MemoryKeyValueStore();
  createScheduler(store);
  await pressInBackground('done');

  const responses = collectResponses(createScheduler(store));

  expect(responses).toEqual([{ action: 'done', notification: expectedNotification }]);
});

test('a queued response holds neither the title nor the body', async () => {
  const store = new MemoryKeyValueStore();
  createScheduler(store);

  await pressInBackground('done');

  const storedText = store
    .getAllKeys()
    .map((key) => store.getString(key))
    .join();
  expect(storedText).not.toMatch(/Pay rent|Due at/);
});

test('a delivered response is not delivered again', async () => {
  const scheduler = createScheduler();
  await pressInBackground('done');
  collectResponses(scheduler);

  expect(collectResponses(scheduler)).toEqual([]);
});

test('the press that launched the app is delivered', async () => {
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(createDetail('default'));

  const response = await new Promise((resolve) => createScheduler().subscribe(resolve));

  expect(response).toEqual({ action: 'open', notification: expectedNotification });
});

test('a press reported twice is delivered once', async () => {
  const responses = collectResponses(createScheduler());

  await pressInBackground('default');
  await pressInBackground('default');

  expect(responses).toHaveLength(1);
});

test.each(['task-1', 'snooze:task-1'])(
  'snoozing %s schedules snooze:task-1 ten minutes later',
  async (id) => {
    createScheduler();

    await pressInBackground('snooze', { ...reminder, id });

    expect(getLastTrigger()).toMatchObject([
      { id: 'snooze:task-1', title: 'Pay rent' },
      { timestamp: 1_600_000 },
    ]);
  },
);

test('a denied status before the first request is undetermined on Android only', async () => {
  stubSettings({ authorizationStatus: AuthorizationStatus.DENIED });

  const permission = await createScheduler().getPermission();

  expect(permission).toBe(Platform.select({ android: 'undetermined', ios: 'denied' }));
});

test('a refused request is denied', async () => {
  stubSettings({ authorizationStatus: AuthorizationStatus.DENIED });

  expect(await createScheduler().requestPermission()).toBe('denied');
});

test('a blocked channel is denied', async () => {
  jest.mocked(notifee.isChannelBlocked).mockResolvedValue(true);

  expect(await createScheduler().getPermission()).toBe('denied');
});
