import type { ReactElement } from 'react'

import { AccountGate } from '@/components/account/AccountGate'
import { AppShell } from '@/components/shell/AppShell'
import { RootStack } from '@/components/shell/RootStack'

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen'

/** Puts the tabs beneath a screen that a link opens. */
export const unstable_settings = { anchor: '(tabs)' }

export default function RootLayout(): ReactElement {
  return (
    <AppShell>
      <AccountGate>
        <RootStack />
      </AccountGate>
    </AppShell>
  )
}
