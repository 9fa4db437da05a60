/* scripts/buildPages.ts declares the colours from src/theme/colors.ts. */
@import './layout.css';
@import './buttons.css';
@import './forms.css';
