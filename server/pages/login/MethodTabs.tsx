import type { ComponentChildren, VNode } from 'preact';
import { useTranslations } from '../i18n/translations';

const SIGN_IN_METHODS = ['password', 'phone'] as const;
const PANEL_ID = 'method-panel';

export type SignInMethod = (typeof SIGN_IN_METHODS)[number];

interface MethodTabsProps {
  selectedMethod: SignInMethod;
  onSelect: (method: SignInMethod) => void;
  /** The form of `selectedMethod`. */
  children: ComponentChildren;
}

function getTabId(method: SignInMethod): string {
  return `${method}-tab`;
}

export function MethodTabs({
  selectedMethod,
  onSelect,
  children,
}: MethodTabsProps): VNode {
  const labels = useTranslations().signIn;

  function handleKeyDown({ key }: KeyboardEvent): void {
    if (key === 'ArrowLeft' || key === 'ArrowRight') {
      const nextMethod = selectedMethod === 'password' ? 'phone' : 'password';
      onSelect(nextMethod);
      document.getElementById(getTabId(nextMethod))?.focus();
    }
  }

  return (
    <>
      <div class="tabs" role="tablist" aria-label={labels.methodList}>
        {SIGN_IN_METHODS.map(method => (
          <button
            key={method}
            id={getTabId(method)}
            type="button"
            class="button"
            role="tab"
            tabIndex={method === selectedMethod ? 0 : -1}
            aria-selected={method === selectedMethod}
            aria-controls={PANEL_ID}
            onClick={() => onSelect(method)}
            onKeyDown={handleKeyDown}
          >
            {labels.methods[method]}
          </button>
        ))}
      </div>
      <div
        id={PANEL_ID}
        class="stack"
        role="tabpanel"
        aria-label={labels.panels[selectedMethod]}
      >
        {children}
      </div>
    </>
  );
}
