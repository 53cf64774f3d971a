import { router } from 'expo-router'
import type { ReactElement } from 'react'

import { Button } from '@/components/ui/Button'
import { EmptyState } from '@/components/ui/EmptyState'
import { NavigationHeader } from '@/components/ui/NavigationHeader'
import { Screen } from '@/components/ui/Screen'
import { ScreenScrollView } from '@/components/ui/ScreenScrollView'
import { strings } from '@/i18n'

type Props = { title?: string; message?: string }

export function NotFoundScreen({
  title = strings.common.notFound.title,
  message = strings.common.notFound.message,
}: Props): ReactElement {
  return (
    <Screen hasGlow>
      <NavigationHeader />
      <ScreenScrollView>
        <EmptyState icon="compass-outline" title={title} message={message}>
          <Button label={strings.common.goToToday} onPress={() => router.dismissTo('/')} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  )
}
