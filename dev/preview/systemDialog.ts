import './systemDialog.css';

/**
 * Shows a prompt instead of one that the phone's system would show. Resolves
 * to the pressed label, or to "" after Escape.
 */
export function showSystemDialog<Label extends string>(
  title: string,
  message: string,
  labels: Label[],
): Promise<Label | ''> {
  const createTextElement = (
    tagName: string,
    textContent: string,
  ): HTMLElement =>
    Object.assign(document.createElement(tagName), { textContent });

  const dialog = document.createElement('dialog');
  dialog.className = 'system-dialog';
  dialog.ariaLabel = title;
  dialog.append(
    createTextElement('h2', title),
    createTextElement('p', message),
  );
  for (const label of labels) {
    const button = createTextElement('button', label);
    button.addEventListener('click', () => dialog.close(label));
    dialog.append(button);
  }
  document.body.append(dialog);
  dialog.showModal();

  return new Promise(resolve => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue as Label | '');
    });
  });
}
