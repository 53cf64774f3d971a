import { TODAY } from '../support/DevServer'
import { openConsole, submitCorrection } from '../support/editorConsole'
import { expect, test } from '../support/fixtures'

const STOCK_STORY_ROUTE = `/editions/${TODAY}/stories/${TODAY}-12`
const PAST_STORY_ROUTE = '/editions/2027-01-05/stories/2027-01-05-02'
const NOTE = 'We first gave the <b>wrong</b> figure.'

test('check 10: a correction to a stock story appears when the app reopens', async ({
  context,
  device,
  page,
  server,
}) => {
  await device.launch(STOCK_STORY_ROUTE)
  await expect(page.getByText('Read the original')).toBeVisible()

  await server.setClock(`${TODAY}T08:42:00+05:30`)
  const editorPage = await context.newPage()
  await openConsole(editorPage, server, `/editions/${TODAY}`)
  await editorPage
    .getByRole('article')
    .last()
    .getByRole('link', { name: /^Correct / })
    .click()
  await submitCorrection(editorPage, NOTE)
  await expect(editorPage.getByRole('status')).toHaveText('Correction published')

  await device.launch()
  await expect(page.getByText('Corrected', { exact: true }).last()).toBeVisible()
  await device.launch(STOCK_STORY_ROUTE)
  await expect(page.getByText('Correction, 8:42 am IST')).toBeVisible()
  await expect(page.getByText(NOTE)).toBeVisible()
})

test('a review in the console shows in the app with its time', async ({
  context,
  device,
  page,
  server,
}) => {
  await device.launch()
  await expect(page.getByText('Awaiting review')).toBeVisible()

  await server.setClock(`${TODAY}T07:40:00+05:30`)
  const editorPage = await context.newPage()
  await openConsole(editorPage, server)
  await editorPage.getByRole('link', { name: 'Review Stock Market' }).click()
  await editorPage.getByLabel('Stock Market reviewed').check()
  await editorPage.getByRole('button', { name: 'Save' }).click()
  await expect(editorPage.getByRole('status')).toHaveText('Marked as reviewed')

  await device.launch()
  await expect(page.getByText('Reviewed 7:40 am')).toBeVisible()
})

test('the note counter counts an emoji or a line break as one', async ({ page, server }) => {
  await openConsole(page, server, STOCK_STORY_ROUTE)

  await page.getByLabel('Note to readers').fill('a\n😀')

  await expect(page.getByText('3 / 400')).toBeVisible()
})

test('the preview shows markup in a note as text', async ({ page, server }) => {
  await openConsole(page, server, STOCK_STORY_ROUTE)

  await page.getByLabel('Note to readers').fill(NOTE)

  await expect(page.getByRole('region', { name: 'Preview' }).getByText(NOTE)).toBeVisible()
})

test('leaving a correction asks before it discards the note', async ({ page, server }) => {
  await openConsole(page, server, STOCK_STORY_ROUTE)
  await page.getByLabel('Note to readers').fill(NOTE)
  const dialogTypes: string[] = []
  page.on('dialog', async (dialog) => {
    dialogTypes.push(dialog.type())
    await dialog.accept()
  })

  await page.getByRole('link', { name: 'Cancel' }).click()

  await expect.poll(() => dialogTypes).toEqual(['beforeunload'])
})

test('a stale page can take the latest version of a field', async ({ context, page, server }) => {
  const takeaway = 'Another editor wrote this takeaway.'
  await openConsole(page, server, PAST_STORY_ROUTE)
  const otherPage = await context.newPage()
  await otherPage.goto(page.url())
  await otherPage.getByLabel('Takeaway').fill(takeaway)
  await submitCorrection(otherPage, NOTE)
  await expect(otherPage.getByRole('status')).toBeVisible()
  await submitCorrection(page, NOTE)

  await page.getByRole('button', { name: 'Use this version' }).click()

  await expect(page.getByLabel('Takeaway')).toHaveValue(takeaway)
})

test('a cancelled confirmation returns the focus to its button', async ({ page, server }) => {
  await openConsole(page, server, '/voices')
  const button = page.getByRole('button', { name: 'Unpublish' }).first()
  await button.press('Enter')
  await expect(page.getByRole('button', { name: 'Cancel' })).toBeFocused()

  await page.keyboard.press('Enter')

  await expect(button).toBeFocused()
})
