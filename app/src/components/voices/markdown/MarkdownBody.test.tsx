import { fireEvent, render, screen } from '@testing-library/react-native'
import { Image, StyleSheet } from 'react-native'

import { MAX_FONT_SCALE } from '@/components/ui/Text'
import { RuntimeContext } from '@/lib/runtime/useRuntime'
import { fontFamilies, ThemeProvider } from '@/theme'
import { createTestRuntime } from '@test/createTestRuntime'

import { MarkdownBody } from './MarkdownBody'

function renderMarkdown(markdown) {
  const runtime = createTestRuntime()
  render(
    <RuntimeContext value={runtime}>
      <ThemeProvider colorMode="light">
        <MarkdownBody markdown={markdown} />
      </ThemeProvider>
    </RuntimeContext>,
  )
  return runtime.services
}

test('gives a heading its role', () => {
  renderMarkdown('## The red notebook\n\nA paragraph.')

  expect(screen.getByRole('heading')).toHaveTextContent('The red notebook')
})

test.each([
  ['Plain *word*', fontFamilies.medium],
  ['Plain **word**', fontFamilies.semibold],
  ['> Quoted *word*', fontFamilies.semibold],
  ['## Heading **word**', fontFamilies.extrabold],
])('sets only the font family for the emphasis in %j', (markdown, fontFamily) => {
  renderMarkdown(markdown)

  expect(StyleSheet.flatten(screen.getByText('word').props.style)).toEqual({ fontFamily })
})

test('numbers an ordered list from its start', () => {
  renderMarkdown('3. Tea\n1. Milk')

  expect(screen.getAllByText(/^\d\.$/).map(({ props }) => props.children)).toEqual(['3.', '4.'])
})

test('numbers an ordered list inside a bullet list', () => {
  renderMarkdown('- Chai\n  1. Tea')

  expect(screen.getByText('1.')).toBeOnTheScreen()
})

test.each([
  ['joins a soft break with a space', 'One\ntwo', 'One two'],
  ['curls quotation marks', '"It\'s fine"', '“It’s fine”'],
  ['keeps a clause letter', 'Section 80(c)', 'Section 80(c)'],
  ['shows HTML as text', '<img src=x> <b>Bold</b>', '<img src=x> <b>Bold</b>'],
])('%s', (_name, markdown, expected) => {
  renderMarkdown(markdown)

  expect(screen.getByText(expected, { normalizer: (text) => text })).toBeOnTheScreen()
})

test('renders no image', () => {
  renderMarkdown('![Chart](https://example.com/chart.png)')

  expect(screen.UNSAFE_queryAllByType(Image)).toEqual([])
})

test('opens an https link in the in-app browser', () => {
  const { links } = renderMarkdown('See [the talk](https://example.com/talk).')

  fireEvent.press(screen.getByRole('link', { name: 'the talk' }))

  expect(links.openInAppBrowser.mock.calls).toEqual([['https://example.com/talk']])
})

test.each(['tel:100', 'firstchai://settings', '/settings'])('does not open %s', (url) => {
  const { links } = renderMarkdown(`See [this](${url}).`)

  fireEvent.press(screen.getByRole('link'))

  expect(links.openInAppBrowser).not.toHaveBeenCalled()
})

test.each(['Heading', 'Paragraph', 'Quote', '•', 'Item'])('limits the scale of %j', (text) => {
  renderMarkdown('## Heading\n\nParagraph\n\n> Quote\n\n- Item')

  expect(screen.getByText(text)).toHaveProp('maxFontSizeMultiplier', MAX_FONT_SCALE)
})
