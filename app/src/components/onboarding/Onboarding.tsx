import { type ReactElement, useCallback, useState } from 'react'
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { IconButton } from '@/components/ui/IconButton'
import { Screen } from '@/components/ui/Screen'
import { SegmentedProgress } from '@/components/ui/SegmentedProgress'
import { Text } from '@/components/ui/Text'
import { strings } from '@/i18n'
import { useAccountStore } from '@/lib/account/accountStore'
import { useAndroidBack } from '@/lib/navigation/useAndroidBack'
import { sizes, spacing } from '@/theme'

import { NicknameStep } from './NicknameStep'
import { ReminderStep } from './ReminderStep'
import { SectionsStep } from './SectionsStep'

const STEP_NUMBERS = [1, 2, 3]

export function Onboarding(): ReactElement {
  const insets = useSafeAreaInsets()
  const [stepNumber, setStepNumber] = useState(1)
  const goToPreviousStep = useCallback(() => setStepNumber(stepNumber - 1), [stepNumber])
  useAndroidBack(stepNumber > 1, goToPreviousStep)

  return (
    <Screen hasGlow>
      <View style={styles.header}>
        <View style={styles.navigation}>
          {stepNumber > 1 && (
            <IconButton icon="arrow-back" label={strings.common.back} onPress={goToPreviousStep} />
          )}
          <Text variant="caption" color="textSecondary" isScaleCapped style={styles.stepLabel}>
            {strings.account.onboarding.step(stepNumber, STEP_NUMBERS.length)}
          </Text>
        </View>
        <SegmentedProgress
          segmentColors={STEP_NUMBERS.map((number) => (number <= stepNumber ? 'brand' : 'divider'))}
        />
      </View>
      {/* Edge-to-edge Android does not resize the window for the keyboard, so both platforms pad. */}
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1, marginBottom: insets.bottom }}>
        {stepNumber === 1 && <NicknameStep onDone={() => setStepNumber(2)} />}
        {stepNumber === 2 && <SectionsStep onDone={() => setStepNumber(3)} />}
        {stepNumber === 3 && (
          <ReminderStep onDone={() => useAccountStore.setState({ isOnboarded: true })} />
        )}
      </KeyboardAvoidingView>
    </Screen>
  )
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.sm, paddingHorizontal: spacing.gutter },
  navigation: { flexDirection: 'row', alignItems: 'center', minHeight: sizes.touchTarget },
  stepLabel: { marginLeft: 'auto' },
})
