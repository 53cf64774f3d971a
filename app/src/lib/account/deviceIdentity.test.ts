import { createFakeSecureStorage } from '@test/fakeServices'

import { createDeviceIdentity } from './deviceIdentity'

test('concurrent first reads get the same id', async () => {
  const identity = createDeviceIdentity(createFakeSecureStorage())
  const [firstId, secondId] = await Promise.all([identity.getId(), identity.getId()])
  expect(secondId).toBe(firstId)
})

test('a failed keychain read does not replace the stored id', async () => {
  const storage = createFakeSecureStorage()
  const expectedId = await createDeviceIdentity(storage).getId()
  const identity = createDeviceIdentity(storage)
  storage.getItem.mockRejectedValueOnce(new Error('Keychain is locked'))

  await expect(identity.getId()).rejects.toThrow('Keychain is locked')
  expect(await identity.getId()).toBe(expectedId)
})

test('a replaced id is the one that the next launch reads', async () => {
  const storage = createFakeSecureStorage()
  const identity = createDeviceIdentity(storage)
  await identity.getId()
  await identity.replaceId()
  expect(await createDeviceIdentity(storage).getId()).toBe(await identity.getId())
})
