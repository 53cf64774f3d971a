import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { IconButton } from '@/components/ui/IconButton'
import { SegmentedProgress } from '@/components/ui/SegmentedProgress'
import { strings } from '@/i18n'

type Props = { index: number; count: number; onIndexChange: (index: number) => void }

/** The progress bar, between the buttons that stand in for a swipe. */
export function SwipeProgress({ index, count, onIndexChange }: Props): ReactElement {
  const segmentColors = Array.from({ length: count }, (_, segmentIndex) =>
    segmentIndex <= index ? 'brand' : 'divider',
  )
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-back"
        label={strings.reading.swipe.previous}
        fill={null}
        isDisabled={index === 0}
        onPress={() => onIndexChange(index - 1)}
      />
      <View style={styles.progress}>
        <SegmentedProgress segmentColors={segmentColors} />
      </View>
      <IconButton
        icon="chevron-forward"
        label={strings.reading.swipe.next}
        fill={null}
        isDisabled={index === count - 1}
        onPress={() => onIndexChange(index + 1)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 2 },
  progress: { flex: 1 },
})
