import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'

import { EditionScreen } from '@/components/edition/EditionScreen'
import { NotFoundScreen } from '@/components/shell/NotFoundScreen'
import { isIsoDate } from '@/lib/time/ist'

export default function EditionRoute(): ReactElement {
  const { date } = useLocalSearchParams<{ date: string }>()
  return isIsoDate(date) ? <EditionScreen key={date} date={date} /> : <NotFoundScreen />
}
