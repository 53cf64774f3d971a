import type { TextStyle } from 'react-native'
import { type ASTNode, hasParents } from 'react-native-markdown-display'

import { fontFamilies, typography } from '@/theme'

const { regular, medium, semibold, extrabold } = fontFamilies

const FAMILIES_BY_WEIGHT: TextStyle['fontFamily'][] = [regular, medium, semibold, extrabold]
const QUOTE_STYLE = { fontFamily: medium, fontSize: 20, lineHeight: 29, letterSpacing: -0.3 }

export function isInHeading(parents: ASTNode[]): boolean {
  return parents.some(({ type }) => type.startsWith('heading'))
}

export function getBlockTextStyle(parents: ASTNode[]): TextStyle {
  if (hasParents(parents, 'heading1') || hasParents(parents, 'heading2')) {
    return typography.sectionTitle
  }
  if (isInHeading(parents)) return typography.tileTitle
  return hasParents(parents, 'blockquote') ? QUOTE_STYLE : typography.reading
}

/**
 * Emphasis is one face heavier than its block, and strong emphasis is two. The app has no italic
 * face, and with fontStyle or fontWeight Android would synthesise one or use the system font.
 */
export function getEmphasisStyle(nodes: ASTNode[]): TextStyle {
  const blockIndex = FAMILIES_BY_WEIGHT.indexOf(getBlockTextStyle(nodes).fontFamily)
  const stepCount = (hasParents(nodes, 'em') ? 1 : 0) + (hasParents(nodes, 'strong') ? 2 : 0)
  return { fontFamily: FAMILIES_BY_WEIGHT[blockIndex + stepCount] ?? extrabold }
}
