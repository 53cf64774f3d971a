import { Tabs } from 'expo-router/js-tabs'
import type { ReactElement } from 'react'

import { TabBar, TABS } from '@/components/shell/TabBar'
import { TabOverlayHeightContext } from '@/components/ui/contentInsets'

export default function TabsLayout(): ReactElement {
  return (
    <TabOverlayHeightContext value={0}>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        {TABS.map(({ routeName }) => (
          <Tabs.Screen key={routeName} name={routeName} />
        ))}
      </Tabs>
    </TabOverlayHeightContext>
  )
}
