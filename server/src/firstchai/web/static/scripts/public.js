function setUpPlayer(player) {
  const audio = player.querySelector('audio')
  const playButton = player.querySelector('.play-button')

  function showPlaybackState() {
    player.dataset.player = audio.paused ? 'paused' : 'playing'
    playButton.setAttribute('aria-label', audio.paused ? 'Play' : 'Pause')
  }

  playButton.addEventListener('click', (event) => {
    event.preventDefault()
    if (audio.paused) audio.play()
    else audio.pause()
  })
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
