import type { SectionId } from '@/api/types'
import { strings } from '@/i18n'
import { SECTION_IDS } from '@/lib/editions/sections'
import { showToast } from '@/lib/toast/toastStore'

import { usePreferencesStore } from './preferencesStore'

/** Shows or hides a section. Hiding the last visible one is refused, with the reason. */
export function toggleSection(sectionId: SectionId): void {
  const previous = usePreferencesStore.getState().hiddenSections
  const hiddenSections = previous.includes(sectionId)
    ? previous.filter((id) => id !== sectionId)
    : [...previous, sectionId]
  if (hiddenSections.length === SECTION_IDS.length) showToast(strings.settings.sections.lastVisible)
  else usePreferencesStore.setState({ hiddenSections })
}
