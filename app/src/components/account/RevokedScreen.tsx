import type { ReactElement } from 'react'

import { Button } from '@/components/ui/Button'
import { EmptyState } from '@/components/ui/EmptyState'
import { Screen } from '@/components/ui/Screen'
import { ScreenScrollView } from '@/components/ui/ScreenScrollView'
import { Text } from '@/components/ui/Text'
import { strings } from '@/i18n'
import { useFreshStartMutation } from '@/lib/account/reset'

export function RevokedScreen(): ReactElement {
  const mutation = useFreshStartMutation()
  const { title, message, startAfresh, note } = strings.account.revoked
  return (
    <Screen hasGlow>
      <ScreenScrollView>
        <EmptyState icon="phone-portrait-outline" title={title} message={message} />
        <Text variant="caption" color="textSecondary" isCentered>
          {note}
        </Text>
        <Button label={startAfresh} onPress={mutation.mutate} isBusy={mutation.isPending} />
      </ScreenScrollView>
    </Screen>
  )
}
