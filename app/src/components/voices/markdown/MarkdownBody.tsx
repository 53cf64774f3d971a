import type { ReactElement } from 'react'
import Markdown, { MarkdownIt } from 'react-native-markdown-display'

import { markdownRules } from './rules'

// Syntax that is not listed, such as HTML, stays literal text. The "replacements" rule is left out
// because it turns "Section 80(c)" into "Section 80©".
const parser = MarkdownIt('zero', { typographer: true })
  .enable(['heading', 'lheading', 'blockquote', 'list', 'hr'])
  .enable(['emphasis', 'link', 'image', 'newline', 'escape', 'entity', 'smartquotes'])

/** The library remounts every node when a prop changes, so the parser and rules are constants. */
export function MarkdownBody({ markdown }: { markdown: string }): ReactElement {
  return (
    <Markdown markdownit={parser} rules={markdownRules}>
      {markdown}
    </Markdown>
  )
}
