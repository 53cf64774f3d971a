import type { ReactElement } from 'react'

import { Tag } from '@/components/ui/Tag'
import { strings } from '@/i18n'

export function PracticeTag(): ReactElement {
  return <Tag tone="warning" icon="barbell" label={strings.quiz.practice.label} />
}
