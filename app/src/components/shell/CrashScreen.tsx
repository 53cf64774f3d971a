import type { ErrorBoundaryProps } from 'expo-router'
import type { ReactElement } from 'react'

import { Button } from '@/components/ui/Button'
import { EmptyState } from '@/components/ui/EmptyState'
import { Screen } from '@/components/ui/Screen'
import { ScreenScrollView } from '@/components/ui/ScreenScrollView'
import { strings } from '@/i18n'
import { useRuntime } from '@/lib/runtime/useRuntime'

import { AppTheme } from './AppTheme'

/** Replaces the root layout after a render error, so it supplies its own theme. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { queryStorage, services } = useRuntime()

  /** A stored response may be the cause. Offline, the stored editions cannot be fetched again. */
  async function clearCacheIfOnline(): Promise<void> {
    if ((await services.network.getState()).isConnected) await queryStorage.clear()
  }

  return (
    <AppTheme>
      <Screen hasGlow>
        <ScreenScrollView>
          <EmptyState icon="cafe-outline" {...strings.common.crash}>
            <Button
              label={strings.common.retry}
              onPress={() => void clearCacheIfOnline().finally(retry)}
            />
          </EmptyState>
        </ScreenScrollView>
      </Screen>
    </AppTheme>
  )
}
