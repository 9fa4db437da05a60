import { CALLBACK_PATH } from './paths';

export const CALLBACK_URI = window.location.origin + CALLBACK_PATH;

/**
 * Shows `url` over the app, as an in-app browser does. Resolves to the query
 * with which the page opened CALLBACK_URI, or to null when the user closes it.
 */
export function openBrowserSheet(
  url: string,
  title: string,
): Promise<URLSearchParams | null> {
  const closeButton = document.createElement('button');
  closeButton.textContent = 'Close';
  const header = document.createElement('header');
  header.append(closeButton, new URL(url).host);

  const frame = document.createElement('iframe');
  frame.title = title;
  frame.src = url;

  const sheet = document.createElement('div');
  sheet.className = 'browser-sheet';
  sheet.role = 'dialog';
  sheet.ariaLabel = title;
  sheet.append(header, frame);
  document.body.append(sheet);
  frame.focus();

  return new Promise<URLSearchParams | null>(resolve => {
    closeButton.addEventListener('click', () => resolve(null));
    frame.addEventListener('load', () => {
      // contentDocument is null while the frame shows another origin.
      const location = frame.contentDocument?.location;
      if (location?.pathname === CALLBACK_PATH) {
        resolve(new URLSearchParams(location.search));
      }
    });
  }).finally(() => sheet.remove());
}
