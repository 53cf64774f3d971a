import type { IconName } from '@/components/ui/Icon'
import type { Tone } from '@/components/ui/Tag'
import type { Outcome } from '@/lib/quiz/rules'

export const OUTCOME_STYLES: Record<Outcome, { tone: Tone; icon: IconName }> = {
  correct: { tone: 'positive', icon: 'checkmark-circle' },
  wrong: { tone: 'negative', icon: 'close-circle' },
  void: { tone: 'brand', icon: 'add-circle' },
}
