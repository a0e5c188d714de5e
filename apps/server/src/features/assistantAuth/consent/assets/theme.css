/* The app's typeface and colours. theme.test.ts keeps the colours equal to the app's. */
@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url('inter.woff2');
}

:root {
  --background: #f3f4f6;
  --surface: #ffffff;
  --control: #e7e9ed;
  --separator: #e1e3e8;
  --outline: #848a96;
  --text-primary: #111318;
  --text-secondary: #505663;
  --action-primary: #111318;
  --on-action-primary: #ffffff;
  --danger: #bb241b;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0a0b0d;
    --surface: #17181c;
    --control: #272a30;
    --separator: #2a2c32;
    --outline: #70757f;
    --text-primary: #f6f7f8;
    --text-secondary: #abafb9;
    --action-primary: #f6f7f8;
    --on-action-primary: #0a0b0d;
    --danger: #ff7d73;
  }
}
