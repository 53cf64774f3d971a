import { fireEvent, screen } from '@testing-library/react-native'

import { usePreferencesStore } from '@/lib/preferences/preferencesStore'
import { createEdition, TODAY } from '@test/factories/editions'
import { createCorrection, createEditionWithFirstStory } from '@test/factories/reading'
import { renderEdition } from '@test/renderEdition'

function renderStory(number, edition = createEdition()) {
  return renderEdition(edition, `/editions/${TODAY}/stories/${TODAY}-0${number}`)
}

test('shows each correction with its IST time', async () => {
  const corrections = [
    createCorrection(),
    createCorrection({ id: '2', createdAt: '2027-01-08T19:00:00Z' }),
  ]

  await renderStory(1, createEditionWithFirstStory({ corrections }))

  expect(screen.getByText('Correction, 8:42 am IST')).toBeOnTheScreen()
  expect(screen.getByText('Correction, 9 Jan, 12:30 am IST')).toBeOnTheScreen()
})

test('opens the original in the in-app browser', async () => {
  const { services } = await renderStory(1)

  fireEvent.press(screen.getByRole('link', { name: /Read the original/ }))

  expect(services.links.openInAppBrowser).toHaveBeenCalledWith('https://example.com/1')
})

test('does not open a source that is not http or https', async () => {
  const { services } = await renderStory(
    1,
    createEditionWithFirstStory({ sourceUrl: 'ftp://example.com/1' }),
  )

  fireEvent.press(screen.getByRole('link', { name: /Read the original/ }))

  expect(services.links.openInAppBrowser).not.toHaveBeenCalled()
})

test('opens another outlet that covered the event', async () => {
  const otherSources = [{ name: 'Bazaar Wire', url: 'https://example.com/wire' }]
  const { services } = await renderStory(1, createEditionWithFirstStory({ otherSources }))

  fireEvent.press(screen.getByRole('link', { name: 'Bazaar Wire' }))

  expect(services.links.openInAppBrowser).toHaveBeenCalledWith('https://example.com/wire')
})

test('shares the headline, the takeaway and the link to its anchor', async () => {
  const { services } = await renderStory(2)

  fireEvent.press(screen.getByRole('button', { name: 'Share story' }))

  expect(services.sharing.shareText).toHaveBeenCalledWith(
    'Headline 2\n\nTakeaway 2.\n\nhttps://firstchai.example.com/brief/2027-01-08#2027-01-08-02',
  )
})

test('reports a failure to share', async () => {
  const { services } = await renderStory(2)
  services.sharing.shareText.mockRejectedValue(new Error('No activity found'))

  fireEvent.press(screen.getByRole('button', { name: 'Share story' }))

  expect(await screen.findByText('Couldn’t share this story')).toBeOnTheScreen()
})

test('the next story skips a hidden section', async () => {
  usePreferencesStore.setState({ hiddenSections: ['product_business'] })
  await renderStory(2)

  fireEvent.press(screen.getByRole('button', { name: /Headline 5/ }))

  expect(await screen.findByRole('heading', { name: 'Headline 5' })).toBeOnTheScreen()
})

test('Back returns to Today after moving to the next story', async () => {
  const { router } = await renderStory(1)
  fireEvent.press(screen.getByRole('button', { name: /Headline 2/ }))

  fireEvent.press(screen.getByRole('button', { name: 'Back' }))

  expect(router.getPathname()).toBe('/')
})

test('the last story offers the quiz', async () => {
  await renderStory(6)

  expect(screen.getByRole('button', { name: 'Take the quiz' })).toBeOnTheScreen()
})

test('an unknown story is not found', async () => {
  await renderStory(9)

  expect(screen.getByRole('heading', { name: 'Story not found' })).toBeOnTheScreen()
})
