import type { VNode } from 'preact';
import { Icon } from './Icon';
import { PageTitle } from './PageTitle';

export interface StatusMessageProps {
  iconPath: string;
  title: string;
  text: string;
}

export function StatusMessage({
  iconPath,
  title,
  text,
}: StatusMessageProps): VNode {
  return (
    <div class="status">
      <div class="status-icon">
        <Icon path={iconPath} />
      </div>
      <PageTitle text={title} />
      <p class="description">{text}</p>
    </div>
  );
}
