import type { SectionId } from '@/api/types'
import { createPersistedStore } from '@/lib/storage/createPersistedStore'
import type { ThemePreference } from '@/services/types'

type Preferences = {
  hiddenSections: SectionId[]
  readerMode: 'list' | 'swipe'
  /** HH:mm in IST. */
  reminderTime: string
  eveningTeaser: boolean
  theme: ThemePreference
}

export const usePreferencesStore = createPersistedStore<Preferences>({
  name: 'preferences',
  version: 1,
  initialState: {
    hiddenSections: [],
    readerMode: 'list',
    reminderTime: '07:00',
    eveningTeaser: true,
    theme: 'system',
  },
})
