import type { SectionId } from '@/api/types'
import type { IconName } from '@/components/ui/Icon'

export const SECTION_ICONS: Record<SectionId, IconName> = {
  ai_tech: 'hardware-chip-outline',
  product_business: 'briefcase-outline',
  stock_market: 'trending-up-outline',
}
