import type { KeyValueStore, NotificationResponse } from '@daykeep/core/platform';

const PENDING_RESPONSES_KEY = 'pendingResponses';
const RECENT_RESPONSE_IDS_KEY = 'recentResponseIds';
const RECENT_RESPONSE_COUNT = 20;

type Listener = (response: NotificationResponse) => void;

export interface ResponseQueue {
  /** Returns false for a duplicate: a cold start reports a press as an event and on request. */
  enqueue(response: NotificationResponse): boolean;
  subscribe(listener: Listener): () => void;
}

/** Persists responses until there is a subscriber, which may be in a later process. */
export function createResponseQueue(store: KeyValueStore): ResponseQueue {
  const listeners = new Set<Listener>();

  function readList<Item>(key: string): Item[] {
    return JSON.parse(store.getString(key) ?? '[]') as Item[];
  }

  function deliverPendingResponses(): void {
    while (listeners.size > 0) {
      const [response, ...laterResponses] = readList<NotificationResponse>(PENDING_RESPONSES_KEY);
      if (!response) return;
      store.set(PENDING_RESPONSES_KEY, JSON.stringify(laterResponses));
      listeners.forEach((listener) => listener(response));
    }
  }

  return {
    enqueue(response) {
      const { action, notification } = response;
      const responseId = `${action}/${notification.id}/${notification.fireAt}`;
      const recentIds = readList<string>(RECENT_RESPONSE_IDS_KEY);
      if (recentIds.includes(responseId)) return false;

      const pendingResponses = readList<NotificationResponse>(PENDING_RESPONSES_KEY);
      store.set(PENDING_RESPONSES_KEY, JSON.stringify([...pendingResponses, response]));
      store.set(
        RECENT_RESPONSE_IDS_KEY,
        JSON.stringify([...recentIds, responseId].slice(-RECENT_RESPONSE_COUNT)),
      );
      deliverPendingResponses();
      return true;
    },
    subscribe(listener) {
      listeners.add(listener);
      deliverPendingResponses();
      return () => listeners.delete(listener);
    },
  };
}
