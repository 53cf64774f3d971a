.icon {
  flex: none;
  width: 1.25em;
  height: 1.25em;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.9;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.icon-tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 56px;
  height: 56px;
  border-radius: var(--radius-card);
  background: var(--brand-subtle);
  color: var(--brand);
  font-size: 22px;
}

.brand {
  display: inline-flex;
  align-items: center;
  gap: 8px;
  min-width: var(--target-size);
  min-height: var(--target-size);
  font-size: 1.125rem;
  font-weight: 800;
}

.card {
  padding: var(--gutter);
  border-radius: var(--radius-card);
  background: var(--card);
}

.message-card {
  width: 100%;
  max-width: 27rem;
  margin: 6vh auto 0;
  padding: 24px;
  gap: 16px;
  text-wrap: pretty;
}

.message-card > .link {
  align-self: center;
  margin-block: -8px;
}

.list > * + * {
  margin-top: 12px;
  padding-top: 12px;
  border-top: 1px solid var(--divider);
}

.button,
.chip,
.icon-button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: var(--target-size);
  padding: 4px 16px;
  border: 1px solid transparent;
  border-radius: var(--radius-pill);
  background: var(--card);
  color: var(--text-primary);
  font: 600 0.875rem/1.25 var(--font-family);
  text-align: center;
  cursor: pointer;
  transition: scale 150ms;
}

:is(.button, .chip, .icon-button, .link):active {
  scale: 0.97;
}

.button {
  background: var(--primary);
  color: var(--on-primary);
}

.button:not(.small) {
  min-height: 52px;
  padding-inline: 24px;
  font-size: 1rem;
}

.button.outlined {
  border-color: var(--primary);
  background: none;
  color: var(--text-primary);
}

.icon-button {
  flex: none;
  width: var(--target-size);
  padding: 0;
  font-size: 16px;
}

.chips {
  display: flex;
  gap: 8px;
  margin: -4px calc(-1 * var(--gutter));
  padding: 4px var(--gutter);
  overflow-x: auto;
  scrollbar-width: none;
}

.chip {
  flex: none;
}

.chip[aria-current] {
  background: var(--brand);
  color: var(--card);
}

.link {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  min-height: var(--target-size);
  color: var(--brand);
  font: 600 0.875rem/1.3 var(--font-family);
}

/* Keeps the 44-point target without making its line taller. */
.credit .link {
  margin-block: -14px;
  padding-block: 14px;
  font-size: inherit;
}

.link .icon {
  width: 1.1em;
  height: 1.1em;
}

.tag {
  display: inline-flex;
  flex: none;
  align-items: center;
  gap: 4px;
  max-width: 100%;
  padding: 4px 10px;
  border-radius: var(--radius-pill);
  background: var(--tone-subtle);
  color: var(--tone);
  font: var(--font-label);
}

.neutral,
.flat {
  --tone: var(--text-secondary);
  --tone-subtle: var(--card-muted);
}

.accent {
  --tone: var(--brand);
  --tone-subtle: var(--brand-subtle);
}

.warning {
  --tone: var(--warning);
  --tone-subtle: var(--warning-subtle);
}

.up {
  --tone: var(--positive);
  --tone-subtle: var(--positive-subtle);
}

.down,
.error {
  --tone: var(--negative);
  --tone-subtle: var(--negative-subtle);
}

@media (hover: hover) {
  :is(.button, .chip, .icon-button):hover {
    opacity: 0.85;
  }

  .link:hover {
    text-decoration: underline;
  }
}
