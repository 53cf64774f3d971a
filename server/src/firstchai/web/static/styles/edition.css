article:target {
  outline: 2px solid var(--brand);
}

.takeaway {
  padding: 12px;
  border-radius: var(--radius-inner);
  background: var(--card-muted);
  font-weight: 500;
}

.correction {
  padding: 12px 16px;
  border-radius: var(--radius-inner);
  background: var(--warning-subtle);
}

.correction-title {
  margin-bottom: 2px;
  color: var(--warning);
  font-size: 0.875rem;
  font-weight: 600;
}

.change {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  color: var(--tone);
  font-weight: 600;
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

.change svg {
  width: 0.8em;
  fill: currentColor;
}

.change.down svg {
  rotate: 180deg;
}

.close-name {
  color: var(--text-secondary);
  font-size: 0.875rem;
  font-weight: 600;
}

.close-value {
  font: var(--font-section);
  font-variant-numeric: tabular-nums;
}

.close-missing {
  color: var(--text-secondary);
  font: var(--font-card-title);
}
