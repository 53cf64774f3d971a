import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import type { SectionId } from '@/api/types'
import { SECTION_ICONS } from '@/components/settings/sectionIcons'
import { Icon } from '@/components/ui/Icon'
import { PressableScale } from '@/components/ui/PressableScale'
import { Text } from '@/components/ui/Text'
import { strings } from '@/i18n'
import { usePreferencesStore } from '@/lib/preferences/preferencesStore'
import { toggleSection } from '@/lib/preferences/toggleSection'
import { radii, spacing, useColors } from '@/theme'

export function SectionChoice({ sectionId }: { sectionId: SectionId }): ReactElement {
  const colors = useColors()
  const isChecked = usePreferencesStore(({ hiddenSections }) => !hiddenSections.includes(sectionId))
  return (
    <PressableScale
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => toggleSection(sectionId)}
      style={[
        styles.card,
        { backgroundColor: colors.card, borderColor: isChecked ? colors.brand : colors.card },
      ]}
    >
      <View
        style={[
          styles.iconTile,
          { backgroundColor: isChecked ? colors.brandSubtle : colors.cardMuted },
        ]}
      >
        <Icon name={SECTION_ICONS[sectionId]} color={isChecked ? 'brand' : 'textSecondary'} />
      </View>
      <View style={styles.texts}>
        <Text variant="cardTitle">{strings.common.sectionTitles[sectionId]}</Text>
        <Text variant="caption" color="textSecondary">
          {strings.account.onboarding.sectionDescriptions[sectionId]}
        </Text>
      </View>
      <Icon
        name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
        size={26}
        color={isChecked ? 'brand' : 'textSecondary'}
      />
    </PressableScale>
  )
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 84,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderWidth: 1.5,
    borderRadius: radii.card,
  },
  iconTile: { padding: 11, borderRadius: radii.inner },
  texts: { flex: 1, gap: 2 },
})
