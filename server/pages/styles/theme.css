/* The colours of LOOK.md. scripts/buildPages.ts defines --operator-*. */

:root {
  color-scheme: light;
  --page: #f8f9fa;
  --bar: #ffffff;
  --card: #ffffff;
  --track: #f0f0f0;
  --text: #333333;
  --muted: #666666;
  --primary: var(--operator-primary-light);
  --on-primary: #ffffff;
  --error: #c62828;
  --error-tint: #c6282814;
  --border: #e1e5e9;
  --input-border: #8a9199;
}

:root[data-theme='dark'] {
  color-scheme: dark;
  --page: #121212;
  --bar: #1e1e1e;
  --card: #2d2d2d;
  --track: #1e1e1e;
  --text: #ffffff;
  --muted: #b0b0b0;
  --primary: var(--operator-primary-dark);
  --on-primary: #121212;
  --error: #ef9a9a;
  --error-tint: #ef9a9a14;
  --border: #404040;
  --input-border: #8a8a8a;
}
