import type { VNode } from 'preact';

interface IconProps {
  /** SVG path data from `@mdi/js`. */
  path: string;
}

export function Icon({ path }: IconProps): VNode {
  return (
    <svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
      <path d={path} />
    </svg>
  );
}
