import type { PushGateway } from '@/services/pushGateway'

export function createPushFake(): PushGateway {
  return {}
}
