import type { LocalDatabase } from '@daykeep/core/database';
import { enrollBiometrics, openDevice } from '@daykeep/core/device';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { addSampleRecords } from '../../../../../dev/sampleData/loadSampleData';
import { TEST_KEYS } from '../../../../../dev/testLogins';
import { openRoute, returnToTabs } from '../../../../../dev/testing/openRoute';
import { renderApp } from '../../../../../dev/testing/renderApp';
import type { RouteName } from './routeParams';
import { routes } from './routes';

const TIMEOUT_MS = 600_000;
const ID_PARAM_TYPES = [
  'account',
  'bill',
  'category',
  'document',
  'event',
  'goal',
  'habit',
  'note',
  'project',
  'task',
  'transaction',
];

/** One object serves every route, because a screen ignores the parameters of the others. */
function createParams({ store }: LocalDatabase, routeName: RouteName): object {
  const entries = store.listLoadedEntries();
  const findId = (recordType: string): string | undefined =>
    entries.find(({ type }) => type === recordType)?.record.id;
  return {
    ...Object.fromEntries(ID_PARAM_TYPES.map((type) => [`${type}Id`, findId(type)])),
    entryId: findId(routeName.startsWith('Goal') ? 'goalEntry' : 'passwordEntry'),
    copyId: entries.find(({ type, record }) => type === 'note' && record.conflictOfId)?.record.id,
    month: '2027-01',
    title: 'Transactions',
    filter: {},
  };
}

/** Jest lays nothing out, and a chart draws only once it has a width. */
async function reportChartLayouts(): Promise<void> {
  const layout = { x: 0, y: 0, width: 320, height: 120 };
  for (const image of screen.queryAllByRole('img')) {
    // An event on the image itself bubbles to the nearest ancestor with a handler.
    const [view = image] = image.findAll(({ type, props }) => type === 'View' && props.onLayout);
    await act(async () => fireEvent(view, 'layout', { nativeEvent: { layout } }));
  }
}

// The test setup fails on any warning, such as a missing key or text outside a Text.
test(
  'every route renders the sample data',
  async () => {
    let sampleDatabase!: LocalDatabase;
    const { biometrics } = await renderApp({
      async seed(database, seededServices) {
        sampleDatabase = database;
        await addSampleRecords(database, seededServices);
        database.records.create('assistantMessage', { role: 'user', intent: 'free', text: 'Hi' });
        const noteId = database.records.create('note', { title: 'Plan', body: 'One' }).id;
        database.records.create('note', { title: 'Plan', body: 'Two', conflictOfId: noteId });
        const device = await openDevice(seededServices);
        await enrollBiometrics(seededServices, device, TEST_KEYS.vaultKey);
        seededServices.biometrics.outcome = 'cancelled';
      },
    });
    biometrics.outcome = 'succeeded';
    const failedRouteNames: RouteName[] = [];

    for (const routeName of Object.keys(routes) as RouteName[]) {
      await openRoute(routeName, createParams(sampleDatabase, routeName));
      await reportChartLayouts();
      if (
        screen.queryByText(
          /^(Something went wrong|Passwords are locked|This item no longer exists)$/,
        )
      ) {
        failedRouteNames.push(routeName);
      }
      await returnToTabs();
    }

    expect(failedRouteNames).toEqual([]);
  },
  TIMEOUT_MS,
);
