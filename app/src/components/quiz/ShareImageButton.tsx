import { useMutation } from '@tanstack/react-query'
import { type ReactElement, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/ui/Button'
import { IconButton } from '@/components/ui/IconButton'
import { Sheet } from '@/components/ui/Sheet'
import { strings } from '@/i18n'
import type { Scorecard } from '@/lib/quiz/scorecard'
import { useServices } from '@/lib/runtime/useRuntime'
import { showToast } from '@/lib/toast/toastStore'
import { radii } from '@/theme'

import { ScoreImage } from './ScoreImage'

/** Opens a preview of the score image, from which the reader shares it. */
export function ShareImageButton({ scorecard }: { scorecard: Scorecard }): ReactElement {
  const { sharing } = useServices()
  const imageRef = useRef<View>(null)
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const labels = strings.quiz.share
  const share = useMutation({
    async mutationFn() {
      if (imageRef.current) await sharing.shareViewAsImage(imageRef.current)
    },
    onError: () => showToast(labels.failed),
  })
  return (
    <>
      <IconButton icon="image-outline" label={labels.image} onPress={() => setIsSheetOpen(true)} />
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title={labels.image}>
        <View style={styles.preview}>
          <ScoreImage ref={imageRef} scorecard={scorecard} />
        </View>
        <Button
          icon="share-outline"
          label={labels.sendImage}
          onPress={share.mutate}
          isBusy={share.isPending}
        />
      </Sheet>
    </>
  )
}

const styles = StyleSheet.create({ preview: { borderRadius: radii.card, overflow: 'hidden' } })
