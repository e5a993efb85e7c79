import type { CSSProperties, ReactNode } from 'react';
import type { SkeletonProps } from '../../src/platform/types';

export function BrowserSkeleton({
  backgroundColor,
  children,
}: SkeletonProps): ReactNode {
  const style = { '--bar-color': backgroundColor } as CSSProperties;
  return (
    <div className="skeleton" style={style}>
      {children}
    </div>
  );
}
