import Constants from 'expo-constants'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppLogo } from '@/components/ui/AppLogo'
import { Card } from '@/components/ui/Card'
import { LinkRow } from '@/components/ui/LinkRow'
import { ListGroup } from '@/components/ui/ListGroup'
import { ListRow } from '@/components/ui/ListRow'
import { NavigationHeader } from '@/components/ui/NavigationHeader'
import { Screen } from '@/components/ui/Screen'
import { ScreenScrollView } from '@/components/ui/ScreenScrollView'
import { Text } from '@/components/ui/Text'
import { strings } from '@/i18n'
import { spacing } from '@/theme'

export function AboutScreen(): ReactElement {
  const { title, tagline, version, method, advice, data, credits } = strings.settings.about
  const appVersion = Constants.expoConfig?.version
  return (
    <Screen hasGlow>
      <NavigationHeader title={title} />
      <ScreenScrollView>
        <View style={styles.identity}>
          <AppLogo size={72} />
          <Text variant="headline" isScaleCapped style={styles.name}>
            {strings.common.appName}
          </Text>
          <Text color="textSecondary" isCentered>
            {tagline}
          </Text>
          {appVersion !== undefined && (
            <Text variant="caption" color="textSecondary">
              {version(appVersion)}
            </Text>
          )}
        </View>
        <ListGroup title={method.title}>
          <ListRow icon="sparkles-outline" {...method.writing} />
          <ListRow icon="link-outline" {...method.sources} />
          <ListRow icon="glasses-outline" {...method.review} />
          <ListRow icon="headset-outline" {...method.voice} />
        </ListGroup>
        <Card fill="warningSubtle" style={styles.advice}>
          <Text role="heading" variant="control" color="warning">
            {advice.title}
          </Text>
          <Text>{advice.message}</Text>
        </Card>
        <ListGroup title={data.title}>
          <ListRow icon="server-outline" {...data.server} />
          <ListRow icon="trophy-outline" {...data.leagues} />
          <ListRow icon="notifications-outline" {...data.delivery} />
          <ListRow icon="phone-portrait-outline" {...data.phone} />
          <ListRow icon="shield-checkmark-outline" {...data.deletion} />
        </ListGroup>
        <ListGroup title={credits.title}>
          {credits.links.map((link) => (
            <LinkRow key={link.url} target="inAppBrowser" {...link} />
          ))}
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  )
}

const styles = StyleSheet.create({
  identity: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.sm,
  },
  name: { marginTop: spacing.sm },
  advice: { gap: spacing.xs },
})
