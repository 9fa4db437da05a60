import { render, type VNode } from 'preact';
import { PageLayout } from './PageLayout';
import { applyTheme, getInitialTheme } from './preferences';

/** Applies the theme at once, and renders `content` when the body is parsed. */
export function renderPage(content: VNode): void {
  applyTheme(getInitialTheme());
  document.addEventListener('DOMContentLoaded', () => {
    const rootElement = document.getElementById('root');
    if (!rootElement) {
      throw new Error('the document has no element with id=root');
    }
    render(<PageLayout>{content}</PageLayout>, rootElement);
  });
}
