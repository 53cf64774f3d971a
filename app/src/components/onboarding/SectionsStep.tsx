import type { ReactElement } from 'react'

import { strings } from '@/i18n'
import { SECTION_IDS } from '@/lib/editions/sections'

import { SectionChoice } from './SectionChoice'
import { StepLayout } from './StepLayout'

export function SectionsStep({ onDone }: { onDone: () => void }): ReactElement {
  return (
    <StepLayout {...strings.account.onboarding.sections} onContinue={onDone}>
      {SECTION_IDS.map((sectionId) => (
        <SectionChoice key={sectionId} sectionId={sectionId} />
      ))}
    </StepLayout>
  )
}
