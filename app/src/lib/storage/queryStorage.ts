import AsyncStorage from '@react-native-async-storage/async-storage'
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import type { Query, QueryClient } from '@tanstack/react-query'
import {
  type PersistedClient,
  persistQueryClientRestore,
  persistQueryClientSave,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client'

import type { Unsubscribe } from '@/services/types'

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { isPersisted?: boolean }
  }
}

const FORMAT_VERSION = '1'

/** Unlike the library's default, this keeps data whose latest refresh failed. */
function shouldDehydrateQuery(query: Query): boolean {
  return query.meta?.isPersisted === true && query.state.data !== undefined
}

/** A failed refresh says nothing about the next launch, so its error is not stored. */
function serializeWithoutErrors(client: PersistedClient): string {
  const queries = client.clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  }))
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } })
}

/** Keeps the queries marked `meta.isPersisted` in AsyncStorage. */
export type QueryStorage = {
  restore: () => Promise<void>
  save: () => Promise<void>
  saveOnChange: () => Unsubscribe
  clear: () => Promise<void>
}

export function createQueryStorage(queryClient: QueryClient): QueryStorage {
  const persister = createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'firstchai.queries',
    serialize: serializeWithoutErrors,
  })
  const options = {
    queryClient,
    persister,
    buster: FORMAT_VERSION,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery },
  }
  return {
    restore: () => persistQueryClientRestore(options),
    save: () => persistQueryClientSave(options),
    saveOnChange: () => persistQueryClientSubscribe(options),
    async clear() {
      queryClient.clear()
      await persister.removeClient()
    },
  }
}
