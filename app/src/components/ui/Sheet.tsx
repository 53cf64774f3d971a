import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet'
import { createContext, type ReactElement, type ReactNode, useEffect, useRef } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { strings } from '@/i18n'
import { useAndroidBack } from '@/lib/navigation/useAndroidBack'
import { radii, spacing, useColors } from '@/theme'

import { IconButton } from './IconButton'
import { trackOpenSheet } from './openSheetStore'
import { Text } from './Text'

export const IsInSheetContext = createContext(false)

type Props = {
  isOpen: boolean
  /** Called when the reader closes the sheet. It must set isOpen to false. */
  onClose: () => void
  title: string
  /** Rendered in a portal above the navigator, so route hooks do not work inside. */
  children: ReactNode
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop {...props} accessible={false} appearsOnIndex={0} disappearsOnIndex={-1} />
  )
}

export function Sheet({ isOpen, onClose, title, children }: Props): ReactElement {
  const colors = useColors()
  const insets = useSafeAreaInsets()
  const modalRef = useRef<BottomSheetModal>(null)
  const isPresentedRef = useRef(false)
  useAndroidBack(isOpen, onClose)

  useEffect(() => {
    if (!isOpen) return
    isPresentedRef.current = true
    modalRef.current?.present()
    return trackOpenSheet()
  }, [isOpen])

  useEffect(() => {
    if (isOpen || !isPresentedRef.current) return
    isPresentedRef.current = false
    Keyboard.dismiss()
    modalRef.current?.dismiss()
  }, [isOpen])

  function handleDismiss(): void {
    // A dismissal that isOpen caused must not call onClose: another sheet may be open by now.
    if (!isPresentedRef.current) return
    isPresentedRef.current = false
    onClose()
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      // By default the sheet is one accessibility element, which hides its controls on iOS.
      accessible={false}
      topInset={insets.top}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundStyle={{ backgroundColor: colors.background, borderRadius: radii.floating }}
      handleIndicatorStyle={{ backgroundColor: colors.textSecondary }}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <View style={styles.header}>
            <Text role="heading" variant="sectionTitle" isScaleCapped style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={strings.common.close} onPress={onClose} />
          </View>
          <IsInSheetContext value>{children}</IsInSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
})
