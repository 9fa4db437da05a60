import type { VNode } from 'preact';
import { useLayoutEffect, useRef } from 'preact/hooks';

interface PageTitleProps {
  text: string;
}

/** Takes the focus on mount, so that a screen reader announces the new view. */
export function PageTitle({ text }: PageTitleProps): VNode {
  const headingRef = useRef<HTMLHeadingElement>(null);

  useLayoutEffect(() => headingRef.current?.focus(), []);
  useLayoutEffect(() => {
    document.title = `${text} · ${OPERATOR_NAME}`;
  }, [text]);

  return (
    <h1 ref={headingRef} class="title" tabIndex={-1}>
      {text}
    </h1>
  );
}
