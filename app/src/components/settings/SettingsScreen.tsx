import { router } from 'expo-router'
import type { ReactElement } from 'react'

import { DeleteDataRow } from '@/components/account/DeleteDataRow'
import { ChannelsGroup } from '@/components/channels/ChannelsGroup'
import { DownloadsRow } from '@/components/downloads/DownloadsRow'
import { PermissionBanner } from '@/components/notifications/PermissionBanner'
import { ReminderGroup } from '@/components/notifications/ReminderGroup'
import { ListGroup } from '@/components/ui/ListGroup'
import { ListRow } from '@/components/ui/ListRow'
import { NavigationHeader } from '@/components/ui/NavigationHeader'
import { Screen } from '@/components/ui/Screen'
import { ScreenScrollView } from '@/components/ui/ScreenScrollView'
import { SegmentedControl } from '@/components/ui/SegmentedControl'
import { SwitchRow } from '@/components/ui/SwitchRow'
import { strings } from '@/i18n'
import { SECTION_IDS } from '@/lib/editions/sections'
import { usePreferencesStore } from '@/lib/preferences/preferencesStore'
import { toggleSection } from '@/lib/preferences/toggleSection'
import { spacing } from '@/theme'

import { SECTION_ICONS } from './sectionIcons'

const labels = strings.settings

const THEME_OPTIONS = (['system', 'light', 'dark'] as const).map((value) => ({
  value,
  label: labels.theme[value],
}))

export function SettingsScreen(): ReactElement {
  const hiddenSections = usePreferencesStore((preferences) => preferences.hiddenSections)
  const theme = usePreferencesStore((preferences) => preferences.theme)
  return (
    <Screen>
      <NavigationHeader title={labels.title} />
      <ScreenScrollView>
        <PermissionBanner />
        <ListGroup title={labels.sections.title}>
          {SECTION_IDS.map((sectionId) => (
            <SwitchRow
              key={sectionId}
              icon={SECTION_ICONS[sectionId]}
              title={strings.common.sectionTitles[sectionId]}
              isOn={!hiddenSections.includes(sectionId)}
              onChange={() => toggleSection(sectionId)}
            />
          ))}
        </ListGroup>
        <ReminderGroup title={labels.notifications} />
        <ListGroup title={labels.theme.title}>
          <SegmentedControl
            label={labels.theme.title}
            options={THEME_OPTIONS}
            value={theme}
            onChange={(value) => usePreferencesStore.setState({ theme: value })}
            style={{ marginVertical: spacing.md }}
          />
        </ListGroup>
        <ListGroup title={labels.listening}>
          <DownloadsRow />
        </ListGroup>
        <ChannelsGroup />
        <ListGroup title={strings.common.appName}>
          <ListRow
            icon="information-circle-outline"
            title={labels.about.title}
            subtitle={labels.about.summary}
            onPress={() => router.navigate('/settings/about')}
          />
          <DeleteDataRow />
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  )
}
