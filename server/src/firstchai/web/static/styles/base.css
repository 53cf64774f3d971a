*,
::before {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
}

[hidden] {
  display: none !important;
}

html {
  scroll-padding-block: 16px 112px;
  -webkit-text-size-adjust: 100%;
}

body {
  background: var(--background);
  color: var(--text-primary);
  font: var(--font-body);
  overflow-wrap: anywhere;
}

body::before {
  content: '';
  position: absolute;
  inset: 0 0 auto;
  z-index: -1;
  height: 340px;
  opacity: var(--gradient-opacity);
  background:
    radial-gradient(55% 85% at 0 0, var(--gradient-start), transparent),
    radial-gradient(55% 75% at 100% 0, var(--gradient-end), transparent),
    radial-gradient(50% 60% at 50% 35%, var(--gradient-middle), transparent);
}

:focus-visible {
  outline: 2px solid var(--brand);
  outline-offset: 2px;
}

a {
  color: inherit;
  text-decoration: none;
}

ul,
ol {
  padding: 0;
  list-style: none;
}

audio {
  display: block;
  width: 100%;
}

h1 {
  font: var(--font-screen-title);
  letter-spacing: -0.025em;
  text-wrap: balance;
}

.headline {
  font: var(--font-headline);
}

h2,
.lead {
  font: var(--font-section);
}

h3,
.card-title {
  font: var(--font-card-title);
}

h2,
h3,
.card-title {
  letter-spacing: -0.015em;
  text-wrap: pretty;
}

.reading {
  font: var(--font-reading);
}

.caption {
  color: var(--text-secondary);
  font: var(--font-caption);
}

.label {
  color: var(--text-secondary);
  font: var(--font-label);
  letter-spacing: 0.05em;
  text-transform: uppercase;
}

.secondary {
  color: var(--text-secondary);
}

.strong {
  font-weight: 600;
}

.multiline {
  white-space: pre-line;
}

.page {
  max-width: var(--page-width);
  margin-inline: auto;
  padding: 0 var(--gutter) 32px;
}

.site-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  padding-block: 12px var(--gutter);
}

.page-title {
  display: grid;
  gap: 2px;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

.stack.tight {
  gap: 8px;
}

.stack.loose {
  gap: 24px;
}

.row,
.cluster {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.row {
  justify-content: space-between;
  column-gap: 12px;
}

.unwrapped {
  flex-wrap: nowrap;
}

.centred {
  align-items: center;
  text-align: center;
}

.skip-link {
  position: fixed;
  top: 8px;
  left: 8px;
  z-index: 3;
}

.skip-link:not(:focus) {
  clip-path: inset(50%);
}

@media (prefers-reduced-motion: reduce) {
  * {
    transition: none !important;
  }
}
