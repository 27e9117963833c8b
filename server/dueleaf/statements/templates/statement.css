header p {
  color: var(--text-secondary);
}

header p bdi {
  color: var(--text);
  font-weight: 600;
}

.icon {
  flex: none;
  width: 1.125rem;
}

.total {
  position: relative;
  overflow: hidden;
  padding: 1.25rem;
  border-radius: 1.5rem;
  background: var(--total-card);
  color: #fff;
  font-size: 0.8125rem;
}

.total h2 {
  font-size: 0.9375rem;
  font-weight: 600;
}

.total strong {
  font-size: clamp(1.25rem, 9.5vw - 0.5rem, 2.25rem);
  font-weight: 800;
}

.total strong.long {
  font-size: min(5.5vw, 2.25rem);
}

.total ul {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  column-gap: 1rem;
  margin-top: 0.75rem;
  padding: 0.75rem 0 0;
  border-top: 1px solid #ffffff40;
  font-size: 0.9375rem;
  font-weight: 600;
  list-style: none;
}

.total .leaf {
  position: absolute;
  inset-block-start: -0.5rem;
  inset-inline-end: -0.75rem;
  width: 9.5rem;
  fill: #ffffff1a;
}

section {
  position: relative;
  scroll-margin-top: 1rem;
}

.card > .subtitle,
.card > details {
  margin-top: 0;
}

summary {
  position: absolute;
  inset-block-start: 0.4rem;
  inset-inline-end: 0.5rem;
  display: flex;
  align-items: center;
  gap: 0.375rem;
  min-height: 2.75rem;
  padding-inline: 0.5rem;
  border-radius: 0.75rem;
  color: var(--brand);
  font-size: 0.875rem;
  font-weight: 600;
  cursor: pointer;
}

summary::-webkit-details-marker {
  display: none;
}

form,
.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem;
}

form {
  padding-block: 0.5rem;
}

form > * {
  flex: 1 1 100%;
}

form > label {
  flex-basis: 9rem;
}

.actions > * {
  flex: auto;
}

.presets > * {
  min-width: 40%;
  padding-inline: 0.5rem;
}

.button.raised {
  gap: 0.375rem;
  padding-inline: 0.75rem;
  background: var(--card);
  color: var(--brand);
  font-size: 0.9375rem;
}

input {
  display: block;
  width: 100%;
  min-height: 2.75rem;
  padding: 0.5rem 0.75rem;
  border: 0;
  border-radius: 0.75rem;
  appearance: none;
  background: var(--input-fill);
  color: inherit;
  font: inherit;
}

@media print {
  details,
  nav,
  .download,
  .total .leaf {
    display: none;
  }

  main > * + * {
    margin-top: 1.5rem;
  }

  .total {
    padding: 0.75rem 1rem;
    border: 1.5px solid var(--brand);
    border-radius: 0.75rem;
    background: none;
    color: inherit;
  }
}
