import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs'
import { type ReactElement, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { MINI_PLAYER_HEIGHT, MiniPlayer } from '@/components/player/MiniPlayer'
import { TabBar, TABS } from '@/components/shell/TabBar'
import { TabOverlayHeightContext } from '@/components/ui/contentInsets'
import { usePlayerStore } from '@/lib/player/playerStore'

export default function TabsLayout(): ReactElement {
  const episode = usePlayerStore((state) => (state.isMiniPlayerVisible ? state.episode : null))
  const [miniPlayerHeight, setMiniPlayerHeight] = useState(MINI_PLAYER_HEIGHT)

  function renderTabBar(props: BottomTabBarProps): ReactElement {
    return (
      <>
        {episode && (
          // The negative margin lays the mini player over the bottom of the screen above it.
          <View
            onLayout={(event) => setMiniPlayerHeight(Math.round(event.nativeEvent.layout.height))}
            style={[styles.overlay, { marginTop: -miniPlayerHeight }]}
          >
            <MiniPlayer episode={episode} />
          </View>
        )}
        <TabBar {...props} />
      </>
    )
  }

  return (
    <TabOverlayHeightContext value={episode ? miniPlayerHeight : 0}>
      <Tabs screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
        {TABS.map(({ routeName }) => (
          <Tabs.Screen key={routeName} name={routeName} />
        ))}
      </Tabs>
    </TabOverlayHeightContext>
  )
}

const styles = StyleSheet.create({ overlay: { pointerEvents: 'box-none' } })
