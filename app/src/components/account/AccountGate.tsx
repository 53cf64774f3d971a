import { type ReactElement, type ReactNode, useLayoutEffect } from 'react'

import { Onboarding } from '@/components/onboarding/Onboarding'
import { trackAccountErrors } from '@/lib/account/accountErrors'
import { useAccountStore } from '@/lib/account/accountStore'
import { trackRequests } from '@/lib/account/requestSuspension'
import { useDeferredLink } from '@/lib/navigation/useDeferredLink'
import { combineUnsubscribes } from '@/lib/runtime/combineUnsubscribes'
import { useRuntime } from '@/lib/runtime/useRuntime'

import { RefusedNicknameSheet } from './RefusedNicknameSheet'
import { RevokedScreen } from './RevokedScreen'

/** Replaces the navigator instead of redirecting, so a link that opened the app stays the route. */
export function AccountGate({ children }: { children: ReactNode }): ReactElement {
  const { api } = useRuntime()
  const isOnboarded = useAccountStore((account) => account.isOnboarded)
  const isRevoked = useAccountStore((account) => account.isRevoked)
  useDeferredLink(isOnboarded && !isRevoked)

  // A layout effect runs before the effects in which children send their first requests.
  useLayoutEffect(() => combineUnsubscribes([trackAccountErrors(api), trackRequests(api)]), [api])

  if (isRevoked) return <RevokedScreen />
  if (!isOnboarded) return <Onboarding />
  return (
    <>
      {children}
      <RefusedNicknameSheet />
    </>
  )
}
