:root {
  --page-width: 70rem;
}

.site-navigation {
  display: flex;
  flex-wrap: wrap;
}

.site-navigation .chip {
  padding-inline: 12px;
  background: none;
  color: var(--text-primary);
}

.site-navigation .chip[aria-current] {
  background: var(--card);
}

.title-bar {
  display: flex;
  align-items: center;
  gap: 12px;
}

.title-bar:only-child {
  margin-bottom: 12px;
}

.columns {
  display: grid;
  align-items: start;
  gap: 12px;
}

.inset {
  padding: 12px;
  border-radius: var(--radius-inner);
  background: var(--card-muted);
}

.card .icon-button {
  background: var(--card-muted);
}

summary {
  display: flex;
  align-items: center;
  gap: 4px;
  min-height: var(--target-size);
  color: var(--brand);
  font-size: 0.875rem;
  font-weight: 600;
  cursor: pointer;
}

summary::-webkit-details-marker {
  display: none;
}

details {
  margin-top: -4px;
}

details:not([open]) {
  margin-bottom: -8px;
}

details[open] > summary .icon-chevron {
  rotate: 90deg;
}

mark {
  padding: 1px 3px;
  border-radius: 5px;
  background: color-mix(in srgb, var(--tone) 16%, transparent);
  color: var(--tone);
  font-weight: 600;
  -webkit-box-decoration-break: clone;
  box-decoration-break: clone;
}

mark.warning {
  background: var(--tone-subtle);
  text-decoration: underline wavy;
  text-underline-offset: 3px;
}

.source {
  font-size: 0.875rem;
}

.figure-row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px 12px;
}

.figure-row > :first-child {
  flex: 1 1 5rem;
}

.figure-row .close-value {
  font-size: 1.0625rem;
}

.figure-values {
  text-align: end;
}

.story-heading {
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: center;
  gap: 12px;
}

.prose :is(h1, h2) {
  font: var(--font-card-title);
}

.prose :is(ul, ol) {
  padding-left: 24px;
  list-style: revert;
}

.prose blockquote {
  padding-left: 12px;
  border-left: 3px solid var(--brand);
}

.scrollable {
  max-height: 20rem;
  overflow-y: auto;
}

.review-bar {
  position: sticky;
  bottom: 12px;
  width: 100%;
  max-width: 26rem;
  margin-inline: auto;
  padding: 8px 12px 8px 16px;
  border-radius: var(--radius-floating);
  background: var(--card);
  line-height: 1.25;
  box-shadow: var(--floating-shadow);
}

.review-bar .button {
  flex: none;
  padding-inline: 24px;
}

.queue-row {
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: center;
  gap: 8px 16px;
}

.queue-row > .cluster {
  grid-area: 2 / 1 / auto / -1;
}

.queue-row:is(:hover, :active) .card-title {
  color: var(--brand);
}

.stage-name {
  display: flex;
  align-items: center;
  gap: 8px;
  font-weight: 500;
}

.stage-name .icon {
  color: var(--tone);
}

.stage-failure {
  margin: 4px 0 0 1.7rem;
}

.counts {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(4.75rem, 1fr));
  gap: 4px;
}

.counts dd {
  font: var(--font-card-title);
  font-variant-numeric: tabular-nums;
}

@media (max-width: 23.75rem) {
  .counts {
    grid-template-columns: 1fr 1fr;
  }
}

@media (max-width: 26rem) {
  .site-header:has(.site-navigation) .brand span {
    display: none;
  }

  .site-navigation .chip {
    padding-inline: 11px;
  }

  .title-bar h1 {
    font: var(--font-section);
  }
}

@media (min-width: 56rem) {
  .columns {
    grid-template-columns: 1fr 1fr;
    gap: 16px;
  }

  .card.columns,
  .card .columns {
    gap: 32px;
  }

  .inset {
    padding: 16px;
  }

  .queue-row {
    grid-template-columns: 1fr auto auto;
  }

  .queue-row > .cluster {
    grid-area: 1 / 2;
  }
}
