import { screen } from '@testing-library/react-native'

import { createLeague, createRanking, LEAGUE_URL, RANKING_URL } from '@test/factories/leagues'
import { advanceTime } from '@test/renderApp'
import { renderLeague } from '@test/renderLeague'
import { enterText, pressControl } from '@test/userActions'

const NOT_OWNER = { code: 'NOT_LEAGUE_OWNER', message: 'Only the league’s owner can do that' }

/** Later refetches fail, so what a test sees comes from the action's own response. */
async function selectOption(name, ranking = createRanking()) {
  const runtime = await renderLeague(ranking)
  runtime.server.onGet(RANKING_URL).networkError()
  await pressControl('League options')
  await pressControl(name)
  return runtime
}

test('a member gets none of the owner’s options', async () => {
  await renderLeague(createRanking({ userId: 'user-night_owl' }))

  await pressControl('League options')

  expect(screen.getByRole('button', { name: 'Leave league' })).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: /Rename|Remove|Reset|Delete/ })).toBeNull()
})

test('renaming shows the new name', async () => {
  const { server } = await selectOption('Rename league')
  const name = 'Design team'
  server.onPatch(LEAGUE_URL, { name }).reply(200, createLeague({ name }))

  await enterText('League name', name)
  await pressControl('Save name')

  expect(screen.getByRole('heading', { name })).toBeOnTheScreen()
})

test('resetting shows the new code', async () => {
  const { server } = await selectOption('Reset invite code')
  server.onPost(`${LEAGUE_URL}/code`).reply(200, createLeague({ code: 'W3RT9B' }))

  await pressControl('Reset code')

  expect(screen.getByText('W3RT9B')).toBeOnTheScreen()
})

describe('leaving', () => {
  test.each([
    ['a member', { userId: 'user-night_owl' }, /You can rejoin with the code/],
    ['the owner', {}, /night_owl has been here the longest, and will become the owner/],
    ['the only member', { successorId: null }, /the league will be deleted/],
  ])('tells %s what follows', async (_, changes, expected) => {
    await selectOption('Leave league', createRanking(changes))

    expect(screen.getByText(expected)).toBeOnTheScreen()
  })

  test('returns to the list', async () => {
    const { server, router } = await selectOption('Leave league')
    server.onDelete(`${LEAGUE_URL}/members/user-early_bird`).reply(204)

    await pressControl('Leave league')

    expect(router.getPathname()).toBe('/leagues')
  })
})

describe('deleting', () => {
  test('sends nothing when cancelled', async () => {
    const { server } = await selectOption('Delete league')

    await pressControl('Cancel')

    expect(server.history.delete).toEqual([])
  })

  test('returns to the list', async () => {
    const { server, router } = await selectOption('Delete league')
    server.onDelete(LEAGUE_URL).reply(204)

    await pressControl('Delete league')

    expect(router.getPathname()).toBe('/leagues')
  })

  test('shows a refusal in the sheet', async () => {
    const { server } = await selectOption('Delete league')
    server.onDelete(LEAGUE_URL).reply(403, NOT_OWNER)

    await pressControl('Delete league')

    expect(screen.getByText(NOT_OWNER.message)).toBeOnTheScreen()
  })

  test('shows a failure that arrives after the sheet was closed', async () => {
    const { server } = await selectOption('Delete league')
    server.onDelete(LEAGUE_URL).withDelayInMs(1_000).reply(403, NOT_OWNER)
    await pressControl('Delete league')

    await pressControl('Close')
    await advanceTime(1_000)

    expect(screen.getByText(NOT_OWNER.message)).toBeOnTheScreen()
  })
})

describe('the member list', () => {
  test('drops a removed member', async () => {
    const { server } = await selectOption('Remove a member')
    server.onDelete(`${LEAGUE_URL}/members/user-night_owl`).reply(204)

    await pressControl('Remove night_owl')
    await pressControl('Remove member')

    expect(screen.getAllByRole('listitem')).toHaveLength(2)
    expect(screen.queryByText('night_owl')).toBeNull()
  })

  test('finds a nickname whatever its case and separators', async () => {
    await selectOption('Remove a member')

    await enterText('Find a member', ' Filter K')

    expect(screen.getByRole('listitem')).toHaveTextContent(/^filter_kaapi/)
  })

  test('has no Remove button for a member', async () => {
    await selectOption('Members', createRanking({ userId: 'user-night_owl' }))

    expect(screen.getAllByRole('listitem')).toHaveLength(3)
    expect(screen.queryByRole('button', { name: /^Remove/ })).toBeNull()
  })
})
