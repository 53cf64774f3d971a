import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'

import { InviteScreen } from '@/components/leagues/InviteScreen'

export default function InviteRoute(): ReactElement {
  const { code } = useLocalSearchParams<{ code: string }>()
  return <InviteScreen key={code} code={code} />
}
