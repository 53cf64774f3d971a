import type { ErrorBoundaryProps } from 'expo-router'
import type { ReactElement } from 'react'

import { Button } from '@/components/ui/Button'
import { EmptyState } from '@/components/ui/EmptyState'
import { Screen } from '@/components/ui/Screen'
import { ScreenScrollView } from '@/components/ui/ScreenScrollView'
import { strings } from '@/i18n'

import { AppTheme } from './AppTheme'

/** Replaces the root layout after a render error, so it supplies its own theme. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <AppTheme>
      <Screen hasGlow>
        <ScreenScrollView>
          <EmptyState icon="cafe-outline" {...strings.common.crash}>
            <Button label={strings.common.retry} onPress={retry} />
          </EmptyState>
        </ScreenScrollView>
      </Screen>
    </AppTheme>
  )
}
