import type { ComponentChildren, VNode } from 'preact';

interface TextButtonProps {
  onClick: () => void;
  children: ComponentChildren;
}

export function TextButton({ onClick, children }: TextButtonProps): VNode {
  return (
    <button type="button" class="button button-text" onClick={onClick}>
      {children}
    </button>
  );
}
