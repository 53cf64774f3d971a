.form {
  gap: 16px;
}

.field {
  display: grid;
  align-content: start;
  gap: 4px;
}

.field-pair {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(9rem, 100%), 1fr));
  gap: 16px 12px;
}

.control {
  width: 100%;
  min-height: 48px;
  padding: 11px 12px;
  border: 1px solid var(--field-border);
  border-radius: var(--radius-inner);
  background: var(--card);
  color: inherit;
  /* iOS zooms into a field whose text is under 16px. */
  font: 400 1rem/1.5 var(--font-family);
}

.control:focus-visible {
  outline-offset: -1px;
}

.control[aria-invalid='true'] {
  border-color: var(--negative);
  outline-color: var(--negative);
}

select.control {
  padding-right: 28px;
  appearance: none;
  background:
    linear-gradient(45deg, transparent 50%, currentColor 50%) right 17px center / 5px 5px no-repeat,
    linear-gradient(135deg, currentColor 50%, transparent 50%) right 12px center / 5px 5px no-repeat
      var(--card);
}

textarea.control {
  min-height: 4.5rem;
  max-height: 60vh;
  resize: vertical;
  field-sizing: content;
}

textarea.control[readonly] {
  min-height: 0;
  border-color: transparent;
  resize: none;
}

textarea.control.tall {
  min-height: 14rem;
}

.control[type='file'] {
  padding: 8px;
  border-style: dashed;
  font-size: 0.875rem;
}

.control::file-selector-button {
  min-height: var(--target-size);
  margin-right: 12px;
  padding-inline: 16px;
  border: 0;
  border-radius: var(--radius-pill);
  background: var(--brand-subtle);
  color: var(--brand);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

.counter {
  flex: none;
  font-variant-numeric: tabular-nums;
}

.counter.exceeded,
.field-error {
  color: var(--negative);
  font-size: 0.8125rem;
  font-weight: 600;
}

.saved-value {
  padding: 12px;
  border-radius: var(--radius-inner);
  background: var(--warning-subtle);
  font-size: 0.875rem;
}

.saved-value .button {
  margin-top: 8px;
}

.checkbox {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: var(--target-size);
  font-weight: 600;
  cursor: pointer;
}

.checkbox input {
  flex: none;
  width: 24px;
  height: 24px;
  accent-color: var(--brand);
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.alert {
  display: flex;
  gap: 8px;
  padding: 12px;
  border-radius: var(--radius-inner);
  background: var(--tone-subtle);
}

.alert > .icon {
  margin-top: 1px;
  color: var(--tone);
}

.dialog {
  width: min(100%, 27rem);
  max-width: none;
  margin: auto;
  padding: 24px;
  border: 0;
  border-radius: var(--radius-floating);
  background: var(--card);
  color: inherit;
  box-shadow: var(--floating-shadow);
}

.dialog::backdrop {
  background: var(--backdrop);
}

.toast {
  position: fixed;
  inset: auto 16px 16px;
  z-index: 2;
  display: flex;
  align-items: center;
  gap: 8px;
  width: fit-content;
  margin-inline: auto;
  padding: 12px 16px;
  border-radius: var(--radius-floating);
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 600;
  box-shadow: var(--floating-shadow);
  pointer-events: none;
  animation: fade-out 300ms 5s forwards;
}

body:has(.review-bar) .toast {
  bottom: 88px;
}

@keyframes fade-out {
  to {
    opacity: 0;
  }
}

[data-preview-for]:empty::before {
  content: attr(data-placeholder);
  color: var(--text-secondary);
}

@media (max-width: 30rem) {
  .actions > .button {
    flex: 1 1 auto;
  }

  .dialog {
    width: 100%;
    margin-bottom: 0;
    border-radius: var(--radius-floating) var(--radius-floating) 0 0;
  }
}
