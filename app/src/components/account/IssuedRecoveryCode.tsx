import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Banner } from '@/components/ui/Banner'
import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'
import { strings } from '@/i18n'
import { useCopyText } from '@/lib/clipboard/useCopyText'
import { spacing } from '@/theme'

type Props = { code: string; onDone: () => void }

export function IssuedRecoveryCode({ code, onDone }: Props): ReactElement {
  const { shownOnce, keepPrivate, copy, copied, done } = strings.account.recoveryCode
  const copyText = useCopyText(copied)
  const groups = code.split('-')
  // Spaces make a screen reader spell each group instead of pronouncing it.
  const spelledCode = groups.map((group) => Array.from(group).join(' ')).join(', ')

  return (
    <>
      <Text color="textSecondary">{shownOnce}</Text>
      <Card style={styles.card}>
        <View accessible role="group" aria-label={spelledCode}>
          <Text variant="headline" isCentered isScaleCapped style={styles.code}>
            {`${groups.slice(0, 2).join('-')}\n${groups.slice(2).join('-')}`}
          </Text>
        </View>
        <Button variant="text" icon="copy-outline" label={copy} onPress={() => copyText(code)} />
      </Card>
      <Banner icon="lock-closed-outline" message={keepPrivate} />
      <Button label={done} onPress={onDone} />
    </>
  )
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xl, paddingBottom: spacing.xs, paddingHorizontal: spacing.xs },
  code: { lineHeight: 38, letterSpacing: 3 },
})
