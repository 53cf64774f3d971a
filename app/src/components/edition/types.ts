import type { ReactNode } from 'react'

import type { Edition } from '@/api/types'

/** What the list and the swipe reader both take. */
export type ReaderProps = {
  edition: Edition
  /** True above the tabs, where a back button replaces the Archive button. */
  isPushed: boolean
  /** Banners for the space under the header. */
  notices: ReactNode
  /** A banner that stays on screen however far the reader has scrolled. */
  offer?: ReactNode
  onRefresh: () => Promise<unknown>
}
