import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppLogo } from '@/components/ui/AppLogo'
import { Card } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'
import { strings } from '@/i18n'
import { formatClockTime } from '@/lib/notifications/reminderTime'
import { usePreferencesStore } from '@/lib/preferences/preferencesStore'
import { floatingShadow, radii, spacing } from '@/theme'

/** An illustration of the morning reminder, at the chosen time. */
export function NotificationPreview(): ReactElement {
  const reminderTime = usePreferencesStore((preferences) => preferences.reminderTime)
  return (
    <Card aria-hidden style={styles.card}>
      <AppLogo size={40} />
      <View style={styles.fill}>
        <View style={styles.titleLine}>
          <Text variant="bodyStrong" isScaleCapped style={styles.fill}>
            {strings.notifications.morning.readyTitle}
          </Text>
          <Text variant="caption" color="textSecondary" isScaleCapped>
            {formatClockTime(reminderTime)}
          </Text>
        </View>
        <Text variant="caption" color="textSecondary" isScaleCapped>
          {strings.account.onboarding.previewBody}
        </Text>
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.md,
    borderRadius: radii.floating,
    boxShadow: floatingShadow,
  },
  fill: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
})
