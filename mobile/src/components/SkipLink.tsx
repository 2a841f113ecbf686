import type { FC } from 'react';

export interface SkipLinkProps {
  id: string;
  label: string;
  /** The id of what takes the focus. */
  to: string;
}

/** A phone's screen reader goes by headings, and needs none. */
export const SkipLink: FC<SkipLinkProps> = () => null;
