import { registerRootComponent } from 'expo'
import { ExpoRoot } from 'expo-router'
import { preventAutoHideAsync } from 'expo-splash-screen'
import type { ReactElement } from 'react'

import { createRuntime } from '@/lib/runtime/createRuntime'
import type { Runtime } from '@/lib/runtime/types'
import { RuntimeContext } from '@/lib/runtime/useRuntime'
import type { Services } from '@/services'

/** Starts the app with the device services that an entry point hands in. */
export function registerApp(services: Services): Runtime {
  const runtime = createRuntime(services)

  function App(): ReactElement {
    return (
      <RuntimeContext value={runtime}>
        <ExpoRoot context={require.context('./app')} />
      </RuntimeContext>
    )
  }

  void preventAutoHideAsync()
  registerRootComponent(App)
  return runtime
}
