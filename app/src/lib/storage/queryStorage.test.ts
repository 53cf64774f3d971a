import { createQueryClient } from '@/lib/network/createQueryClient'

import { createQueryStorage } from './queryStorage'

const PERSISTED_QUERY = { queryKey: ['key'], meta: { isPersisted: true }, retry: false }

async function restoreInNewClient(queryClient) {
  await createQueryStorage(queryClient).save()
  const restoredClient = createQueryClient()
  await createQueryStorage(restoredClient).restore()
  return restoredClient
}

test('a query without isPersisted is not stored', async () => {
  const queryClient = createQueryClient()
  await queryClient.prefetchQuery({ queryKey: ['key'], queryFn: async () => 'data' })

  const restoredClient = await restoreInNewClient(queryClient)

  expect(restoredClient.getQueryData(['key'])).toBeUndefined()
})

test('a stored query survives launches in which nothing reads it', async () => {
  const queryClient = createQueryClient()
  await queryClient.prefetchQuery({ ...PERSISTED_QUERY, queryFn: async () => 'data' })

  const restoredClient = await restoreInNewClient(await restoreInNewClient(queryClient))

  expect(restoredClient.getQueryData(['key'])).toBe('data')
})

test('data whose refresh failed is restored without the error', async () => {
  const queryClient = createQueryClient()
  await queryClient.prefetchQuery({ ...PERSISTED_QUERY, queryFn: async () => 'data' })
  await queryClient.prefetchQuery({
    ...PERSISTED_QUERY,
    staleTime: 0,
    queryFn: () => Promise.reject(new Error('timeout')),
  })

  const restoredClient = await restoreInNewClient(queryClient)

  expect(restoredClient.getQueryState(['key'])).toMatchObject({ data: 'data', status: 'success' })
})
