import { type ReactElement, type ReactNode, useCallback, useEffect, useRef } from 'react'
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import Animated, { FadeIn } from 'react-native-reanimated'

import { AppLogo } from '@/components/ui/AppLogo'
import { Button } from '@/components/ui/Button'
import { Text } from '@/components/ui/Text'
import { strings } from '@/i18n'
import { useAnnouncement } from '@/lib/accessibility/useAnnouncement'
import { useServices } from '@/lib/runtime/useRuntime'
import { spacing } from '@/theme'

const MIN_REGULAR_HEIGHT = 700

type Props = {
  title: string
  message: string
  /** Omitted on a short screen and with large text. */
  illustration?: ReactNode
  onContinue: () => void
  isBusy?: boolean
  children: ReactNode
}

export function StepLayout({
  title,
  message,
  illustration = <AppLogo size={72} />,
  onContinue,
  isBusy,
  children,
}: Props): ReactElement {
  const { accessibility } = useServices()
  const { height } = useWindowDimensions()
  const isCompact = height / accessibility.getFontScale() < MIN_REGULAR_HEIGHT
  const scrollViewRef = useRef<ScrollView>(null)
  useAnnouncement(title)

  const revealField = useCallback(() => {
    if (Keyboard.isVisible()) scrollViewRef.current?.scrollToEnd()
  }, [])

  // iOS resizes the scroll view before this event, and Android after it, which onLayout covers.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealField)
    return () => subscription.remove()
  }, [revealField])

  return (
    <Animated.View entering={FadeIn} style={styles.fill}>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        onLayout={revealField}
        contentContainerStyle={[styles.content, !isCompact && styles.regularContent]}
      >
        {!isCompact && illustration}
        <View style={styles.introduction}>
          <Text role="heading" variant={isCompact ? 'headline' : 'screenTitle'} isScaleCapped>
            {title}
          </Text>
          <Text variant={isCompact ? 'body' : 'reading'} color="textSecondary">
            {message}
          </Text>
        </View>
        {children}
      </ScrollView>
      <Button
        label={strings.account.onboarding.continue}
        onPress={onContinue}
        isBusy={isBusy}
        style={styles.button}
      />
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.gutter, paddingBottom: spacing.xs },
  regularContent: { paddingTop: spacing.xxl },
  introduction: { gap: spacing.sm, marginBottom: spacing.sm },
  button: { marginHorizontal: spacing.gutter, marginTop: spacing.sm, marginBottom: spacing.lg },
})
