:root {
  color-scheme: light;
  --brand: #15803d;
  --brand-tint: #ebf7ef;
  --on-brand: #fff;
  --total-card: #15803d;
  --debt: #c4384b;
  --debt-tint: #fdeff1;
  --cheque: #2e5fbf;
  --cheque-tint: #e9effc;
  --page: #f5f7fb;
  --page-top: #e6f1ec;
  --card: #fff;
  --text: #101c36;
  --text-secondary: #4a5a78;
  --input-fill: #101c360d;
  --divider: #101c3614;
}

@media screen and (prefers-color-scheme: dark) {
  :root {
    color-scheme: dark;
    --brand: #4ade80;
    --brand-tint: #14532d;
    --on-brand: #06240f;
    --total-card: #14532d;
    --debt: #f87171;
    --debt-tint: #5a1d24;
    --cheque: #7fa9f0;
    --cheque-tint: #1c2c4a;
    --page: #0b1120;
    --page-top: #0e1f24;
    --card: #162032;
    --text: #e6ecf6;
    --text-secondary: #93a3bc;
    --input-fill: #94aac81a;
    --divider: #2a3a52;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

html {
  background: linear-gradient(var(--page-top), var(--page) 16rem) no-repeat var(--page);
  color: var(--text);
  font: 100%/1.5 system-ui, "Segoe UI", Roboto, "Noto Sans Arabic", "Noto Sans Hebrew", sans-serif;
  -webkit-text-size-adjust: 100%;
}

body {
  max-width: 46rem;
  margin-inline: auto;
  padding: 1.5rem 1rem;
  overflow-wrap: anywhere;
}

main > * + * {
  margin-top: 1rem;
}

h1 {
  font-size: 1.375rem;
  line-height: 1.3;
}

h2 {
  font-size: 1.0625rem;
}

a {
  color: var(--brand);
}

:focus-visible {
  outline: 2px solid var(--brand);
  outline-offset: 2px;
}

footer {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 0.375rem;
  margin-top: 2rem;
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 600;
}

.leaf {
  width: 1rem;
  fill: var(--brand);
}

.secondary {
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 400;
}

.card {
  padding: 1rem;
  border-radius: 1.5rem;
  background: var(--card);
  box-shadow: 0 6px 24px #101c3614;
}

.card > * + * {
  margin-top: 0.5rem;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 2.75rem;
  padding: 0.5rem 1.25rem;
  border: 0;
  border-radius: 0.75rem;
  background: var(--brand);
  color: var(--on-brand);
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button.tinted {
  background: var(--brand-tint);
  color: var(--brand);
}

.button:active {
  opacity: 0.8;
}

.banner {
  padding: 0.75rem;
  border-radius: 0.75rem;
  background: var(--debt-tint);
  font-size: 0.875rem;
}

@page {
  margin: 15mm;
}

@media print {
  html {
    background: none;
    font-size: 10pt;
  }

  body {
    max-width: none;
    padding: 0;
  }

  h2 {
    break-after: avoid;
  }

  footer {
    break-before: avoid;
  }

  .card {
    padding: 0;
    border-radius: 0;
    box-shadow: none;
  }
}
