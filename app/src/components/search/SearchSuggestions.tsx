import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/ui/Button'
import { SectionHeading } from '@/components/ui/SectionHeading'
import { Text } from '@/components/ui/Text'
import { strings } from '@/i18n'
import { sizes, spacing } from '@/theme'

type Props = { onSelect: (topic: string) => void }

/** Compact and top-aligned, because the keyboard covers the lower half of the screen. */
export function SearchSuggestions({ onSelect }: Props): ReactElement {
  const { title, message, topics, topicLabel } = strings.archive.search.idle
  return (
    <View style={styles.container}>
      <SectionHeading title={title} />
      <Text color="textSecondary">{message}</Text>
      <View style={styles.topics}>
        {topics.map((topic) => (
          <Button
            key={topic}
            variant="card"
            label={topic}
            accessibilityLabel={topicLabel(topic)}
            onPress={() => onSelect(topic)}
            style={styles.topic}
          />
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  topics: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.md },
  topic: { minHeight: sizes.touchTarget },
})
