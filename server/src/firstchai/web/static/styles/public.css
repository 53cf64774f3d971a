:root {
  --page-width: 44rem;
}

.listen {
  display: grid;
  grid-template-columns: auto 1fr;
  align-items: center;
  gap: 12px;
  padding: 12px;
}

.listen audio {
  grid-column: 1 / -1;
}

.play-button {
  display: grid;
  place-items: center;
  width: 52px;
  height: 52px;
  border-radius: var(--radius-pill);
  background: var(--primary);
  color: var(--on-primary);
  font-size: 20px;
}

.play-button .icon {
  fill: currentColor;
}

[data-player=''] audio,
[data-player='playing'] .icon-play,
[data-player]:not([data-player='playing']) .icon-pause {
  display: none;
}

.sources {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  column-gap: 12px;
  min-height: var(--target-size);
  margin-block: -8px -12px;
}

.closes {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(9.5rem, 100%), 1fr));
  gap: 12px;
}

.close {
  display: flex;
  flex-direction: column;
  gap: 4px;
}

.sparkline {
  width: 100%;
  height: 24px;
  margin-block: 4px;
  overflow: visible;
}

.sparkline polyline {
  fill: none;
  stroke: var(--tone);
  stroke-width: 1.75;
  stroke-linejoin: round;
  vector-effect: non-scaling-stroke;
}

.invite {
  padding: 16px;
  border-radius: var(--radius-inner);
  background: var(--card-muted);
}

.invite-code {
  font: var(--font-section);
  letter-spacing: 0.2em;
  user-select: all;
}

/* Three tiles do not fit side by side, so they become the rows of one card. */
@media (max-width: 33rem) {
  .closes:has(> :nth-child(3)) {
    grid-template-columns: 1fr;
    padding: var(--gutter);
    border-radius: var(--radius-card);
    background: var(--card);
  }

  .closes:has(> :nth-child(3)) .close {
    display: grid;
    grid-template-columns: 1fr auto;
    align-items: baseline;
    gap: 0 12px;
    padding: 0;
  }

  .closes:has(> :nth-child(3)) :is(.close-name, .close-value) {
    color: var(--text-primary);
    font-size: 1rem;
    font-weight: 600;
  }

  .closes:has(> :nth-child(3)) .close-value {
    text-align: end;
  }

  .closes:has(> :nth-child(3)) .change {
    grid-area: 2 / 2;
    justify-self: end;
  }

  .closes:has(> :nth-child(3)) .sparkline {
    display: none;
  }
}

@media (min-width: 48rem) {
  .story {
    font: var(--font-reading);
  }

  .story h3:not(.lead) {
    font-size: 1.1875rem;
  }
}
