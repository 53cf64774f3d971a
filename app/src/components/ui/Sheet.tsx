import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet'
import { useNavigation } from 'expo-router'
import { createContext, type ReactElement, type ReactNode, useEffect, useRef } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { strings } from '@/i18n'
import { useAndroidBack } from '@/lib/navigation/useAndroidBack'
import { spacing } from '@/theme'

import { IconButton } from './IconButton'
import { trackOpenSheet } from './openSheetStore'
import { SheetBackdrop, SheetBackground, SheetHandle } from './sheetParts'
import { Text } from './Text'

export const IsInSheetContext = createContext(false)

type ModalProps = {
  /** Called when the reader closes the sheet or leaves its screen. It must set isOpen to false. */
  onClose: () => void
  title: string
  /** Rendered in a portal above the navigator, so route hooks do not work inside. */
  children: ReactNode
}

/** After this unmounts, the library keeps its last render on screen until it has slid away. */
function SheetModal({ onClose, title, children }: ModalProps): ReactElement {
  const insets = useSafeAreaInsets()
  const navigation = useNavigation()
  const modalRef = useRef<BottomSheetModal>(null)
  useAndroidBack(true, onClose)
  useEffect(() => trackOpenSheet(), [])

  // A notification or a link can open another screen beneath the sheet.
  useEffect(() => navigation.addListener('blur', () => onClose()), [navigation, onClose])

  useEffect(() => {
    const modal = modalRef.current
    // A sheet does not move above a keyboard that a field outside it opened.
    Keyboard.dismiss()
    modal?.present()
    return () => {
      Keyboard.dismiss()
      modal?.dismiss()
    }
  }, [])

  function handleDismiss(): void {
    // After unmounting, onClose could close a sheet that has opened since.
    const isMounted = modalRef.current !== null
    if (isMounted) onClose()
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
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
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

/** Each opening mounts a new modal, because one that is still closing ignores `present`. */
export function Sheet({
  isOpen,
  ...modalProps
}: ModalProps & { isOpen: boolean }): ReactElement | null {
  return isOpen ? <SheetModal {...modalProps} /> : null
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
})
