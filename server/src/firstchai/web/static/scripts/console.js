const RESUBMIT_DELAY_MS = 3000

function setUpCounter(counter) {
  const field = document.getElementById(counter.dataset.counterFor)
  const maxLength = Number(counter.dataset.maxLength)

  function updateCounter() {
    // The server also counts code points, after trimming, with a line break as one.
    const length = [...field.value.trim()].length
    const isTooLong = length > maxLength
    counter.textContent = `${length.toLocaleString('en-IN')} / ${maxLength.toLocaleString('en-IN')}`
    counter.classList.toggle('exceeded', isTooLong)
    field.setCustomValidity(isTooLong ? `This is ${length - maxLength} over the limit.` : '')
  }

  field.addEventListener('input', updateCounter)
  updateCounter()
}

function setUpPreview(preview) {
  const field = document.getElementById(preview.dataset.previewFor)

  function updatePreview() {
    preview.textContent = field.value.trim()
  }

  field.addEventListener('input', updatePreview)
  updatePreview()
}

function setUpDialogButton(button) {
  const dialog = document.getElementById(button.dataset.dialogId)
  button.addEventListener('click', () => dialog.showModal())
}

function setUpSavedValueButton(button) {
  const field = document.getElementById(button.dataset.savedValueFor)
  button.addEventListener('click', () => {
    field.value = button.value
    field.dispatchEvent(new Event('input'))
    field.focus()
    button.closest('.saved-value').remove()
  })
}

// The second request of a double tap would be refused as stale, and hide the first one's success.
function preventDoubleSubmit(form) {
  let submittedAt = -Infinity
  form.addEventListener('submit', (event) => {
    if (event.submitter?.formMethod === 'dialog') return
    if (event.timeStamp - submittedAt < RESUBMIT_DELAY_MS) event.preventDefault()
    else submittedAt = event.timeStamp
  })
}

function warnAboutUnsavedChanges(form) {
  let hasUnsavedChanges = form.dataset.unsaved === 'true'
  form.addEventListener('input', () => (hasUnsavedChanges = true))
  form.addEventListener('submit', () => (hasUnsavedChanges = false))
  window.addEventListener('beforeunload', (event) => {
    if (hasUnsavedChanges) event.preventDefault()
  })
}

function scrollToChip(chip) {
  const row = chip.parentElement
  row.scrollLeft = chip.offsetLeft - (row.clientWidth - chip.offsetWidth) / 2
}

// Otherwise a reload would announce the same action again.
function removeNoticeFromUrl() {
  const url = new URL(window.location.href)
  url.searchParams.delete('notice')
  window.history.replaceState(null, '', url)
}

document.querySelectorAll('[data-counter-for]').forEach(setUpCounter)
document.querySelectorAll('[data-preview-for]').forEach(setUpPreview)
document.querySelectorAll('[data-dialog-id]').forEach(setUpDialogButton)
document.querySelectorAll('[data-saved-value-for]').forEach(setUpSavedValueButton)
document.querySelectorAll('form').forEach(preventDoubleSubmit)
document.querySelectorAll('form[data-unsaved]').forEach(warnAboutUnsavedChanges)
document.querySelector('[aria-invalid="true"]')?.focus()
document.querySelectorAll('.chips [aria-current]').forEach(scrollToChip)
removeNoticeFromUrl()
