@font-face {
  font-family: Inter;
  font-weight: 400 800;
  font-display: swap;
  src: url('/fonts/inter-latin.ttf') format('truetype');
}

:root {
  --background: #ebe8ef;
  --card: #ffffff;
  --card-muted: #f4f2f7;
  --divider: #dad7e3;
  --text-primary: #1b2230;
  --text-secondary: #525b6e;
  --brand: #7a3a98;
  --brand-subtle: #efe3f5;
  --primary: #34405f;
  --on-primary: #ffffff;
  --positive: #0a6b4b;
  --positive-subtle: #e0f3eb;
  --negative: #b3202d;
  --negative-subtle: #fbe7e9;
  --warning: #8a5200;
  --warning-subtle: #fcefd6;
  --field-border: #8b8a9e;
  --gradient-start: #a594f0;
  --gradient-middle: #f09cc4;
  --gradient-end: #ffb877;
  --gradient-opacity: 0.42;
  --backdrop: rgb(19 18 26 / 55%);
  --floating-shadow: 0 8px 28px rgb(19 18 26 / 24%);

  --font-family: Inter, system-ui, sans-serif;
  --font-screen-title: 800 2rem/1.19 var(--font-family);
  --font-headline: 800 1.75rem/1.18 var(--font-family);
  --font-section: 800 1.375rem/1.23 var(--font-family);
  --font-card-title: 600 1.0625rem/1.35 var(--font-family);
  --font-reading: 400 1.0625rem/1.59 var(--font-family);
  --font-body: 400 0.9375rem/1.47 var(--font-family);
  --font-caption: 400 0.8125rem/1.38 var(--font-family);
  --font-label: 600 0.75rem/1.33 var(--font-family);

  --radius-inner: 12px;
  --radius-card: 18px;
  --radius-floating: 22px;
  --radius-pill: 999px;
  --gutter: 16px;
  --target-size: 44px;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #13121a;
    --card: #1f1d29;
    --card-muted: #2a2736;
    --divider: #363345;
    --text-primary: #f2f0f7;
    --text-secondary: #aba8bd;
    --brand: #d2a3ec;
    --brand-subtle: #382a47;
    --primary: #dcd9f2;
    --on-primary: #1b2230;
    --positive: #5ad6a4;
    --positive-subtle: #16352c;
    --negative: #ff8f98;
    --negative-subtle: #40202a;
    --warning: #f2bc62;
    --warning-subtle: #3a2e17;
    --field-border: #716e87;
    --gradient-opacity: 0.2;
    --backdrop: rgb(0 0 0 / 65%);
    --floating-shadow: 0 0 0 1px var(--divider), 0 8px 28px rgb(0 0 0 / 55%);
  }
}

@media (min-width: 48rem) {
  :root {
    --gutter: 24px;
  }
}
