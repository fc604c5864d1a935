import { createMMKV, deleteMMKV } from 'react-native-mmkv';
import { createKeyValueStoreProvider } from './createKeyValueStoreProvider';

const mockFiles = new Map<string, Map<string, unknown>>();

jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(({ id }) => {
    const values = mockFiles.get(id) ?? new Map();
    mockFiles.set(id, values);
    return {
      set: (key, value) => values.set(key, value),
      remove: (key) => values.delete(key),
      contains: (key) => values.has(key),
      getAllKeys: () => [...values.keys()],
      clearAll: () => values.clear(),
      encrypt: jest.fn(),
      decrypt: jest.fn(),
    };
  }),
  existsMMKV: (id) => mockFiles.has(id),
  deleteMMKV: jest.fn((id) => mockFiles.delete(id)),
}));

const firstKey = 'a'.repeat(32);
const secondKey = 'b'.repeat(32);

function createProviderWithDeletedInstance() {
  const provider = createKeyValueStoreProvider();
  provider.open('records', firstKey).set('title', 'Rent');
  provider.delete('records');
  return provider;
}

beforeEach(() => {
  mockFiles.clear();
  jest.clearAllMocks();
});

test('an encrypted instance uses AES-256 and recovers from a checksum error', () => {
  createKeyValueStoreProvider().open('records', firstKey);

  expect(createMMKV).toHaveBeenLastCalledWith({
    id: 'records',
    encryptionKey: firstKey,
    encryptionType: 'AES-256',
    recoveryStrategy: 'recover-on-error',
  });
});

test('deleting an open instance empties it without freeing it', () => {
  createProviderWithDeletedInstance();

  expect(mockFiles.get('records').size).toBe(0);
  expect(deleteMMKV).not.toHaveBeenCalled();
});

test('a deleted instance does not exist', () => {
  expect(createProviderWithDeletedInstance().exists('records')).toBe(false);
});

test('the next start removes the file of a deleted instance', () => {
  createProviderWithDeletedInstance();

  createKeyValueStoreProvider();

  expect(mockFiles.has('records')).toBe(false);
});

test('reopening a deleted instance applies the new key', () => {
  createProviderWithDeletedInstance().open('records', secondKey);

  const instance = jest.mocked(createMMKV).mock.results.at(-1).value;
  expect(instance.encrypt).toHaveBeenCalledWith(secondKey, 'AES-256');
});

test('a reopened instance survives the next start', () => {
  createProviderWithDeletedInstance().open('records', secondKey).set('title', 'Food');

  const restartedProvider = createKeyValueStoreProvider();

  expect(restartedProvider.open('records', secondKey).getAllKeys()).toEqual(['title']);
});

test('a removal that MMKV cannot write throws', () => {
  const store = createKeyValueStoreProvider().open('records', firstKey);
  store.set('title', 'Rent');
  mockFiles.get('records').delete = () => false;

  expect(() => store.remove('title')).toThrow('MMKV removal failed');
});

test('removing an absent key does not throw', () => {
  const store = createKeyValueStoreProvider().open('records', firstKey);

  expect(() => store.remove('title')).not.toThrow();
});
