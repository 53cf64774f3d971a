function setUpPlayer(player) {
  const audio = player.querySelector('audio')
  const playButton = player.querySelector('.play-button')
  const status = player.querySelector('[role="status"]')
  const description = status.textContent

  function showPlaybackState() {
    player.dataset.player = audio.paused ? 'paused' : 'playing'
    playButton.setAttribute('aria-label', audio.paused ? 'Play' : 'Pause')
  }

  function showLoadError() {
    audio.pause()
    status.textContent = 'The audio didn’t load. Check your connection and tap play.'
  }

  function startPlayback() {
    if (audio.error) {
      const { currentTime } = audio
      audio.load()
      audio.currentTime = currentTime
      status.textContent = description
    }
    audio.play().catch(showPlaybackState)
  }

  playButton.addEventListener('click', (event) => {
    event.preventDefault()
    if (audio.paused) startPlayback()
    else audio.pause()
  })
  audio.addEventListener('error', showLoadError)
  audio.addEventListener('play', showPlaybackState)
  audio.addEventListener('pause', showPlaybackState)
}

function setUpCopyButton(button) {
  button.hidden = !navigator.clipboard
  button.addEventListener('click', async () => {
    await navigator.clipboard.writeText(button.dataset.copy)
    document.querySelector('[data-copy-status]').textContent = 'Code copied'
  })
}

document.querySelectorAll('[data-player]').forEach(setUpPlayer)
document.querySelectorAll('[data-copy]').forEach(setUpCopyButton)
