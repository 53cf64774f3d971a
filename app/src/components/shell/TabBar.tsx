import type { BottomTabBarProps } from 'expo-router/js-tabs'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Icon, type IconName } from '@/components/ui/Icon'
import { PressableScale } from '@/components/ui/PressableScale'
import { Text } from '@/components/ui/Text'
import { strings } from '@/i18n'
import { spacing, useColors } from '@/theme'

type Tab = { routeName: string; label: string; icon: IconName; selectedIcon: IconName }

const { today, voices, quiz, leagues, profile } = strings.common.tabs

export const TABS: Tab[] = [
  { routeName: 'index', label: today, icon: 'today-outline', selectedIcon: 'today' },
  { routeName: 'voices', label: voices, icon: 'book-outline', selectedIcon: 'book' },
  { routeName: 'quiz', label: quiz, icon: 'flash-outline', selectedIcon: 'flash' },
  { routeName: 'leagues', label: leagues, icon: 'trophy-outline', selectedIcon: 'trophy' },
  {
    routeName: 'profile',
    label: profile,
    icon: 'person-circle-outline',
    selectedIcon: 'person-circle',
  },
]

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const colors = useColors()

  function selectTab(routeName: string): void {
    const target = state.routes.find((route) => route.name === routeName)?.key
    // useScrollToTop listens for this event.
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true })
    navigation.navigate(routeName)
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, backgroundColor: colors.card, borderColor: colors.divider },
      ]}
    >
      {TABS.map(({ routeName, label, icon, selectedIcon }) => {
        const isSelected = state.routes[state.index]?.name === routeName
        const color = isSelected ? 'brand' : 'textSecondary'
        return (
          <PressableScale
            key={routeName}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => selectTab(routeName)}
            style={styles.tab}
          >
            <Icon name={isSelected ? selectedIcon : icon} size={25} color={color} />
            <Text variant="tag" color={color} isScaleCapped style={styles.label}>
              {label}
            </Text>
          </PressableScale>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
  tab: { flex: 1, alignItems: 'center', gap: 1, paddingTop: spacing.sm, paddingBottom: 6 },
  label: { fontSize: 11 },
})
