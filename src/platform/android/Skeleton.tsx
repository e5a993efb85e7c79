import type { ReactElement } from 'react';
import SkeletonPlaceholder from 'react-native-skeleton-placeholder';
import type { SkeletonProps } from '../types';

const SHIMMER_DURATION_MS = 1200;

export function Skeleton({
  backgroundColor,
  highlightColor,
  isAnimated,
  children,
}: SkeletonProps): ReactElement {
  return (
    <SkeletonPlaceholder
      backgroundColor={backgroundColor}
      highlightColor={highlightColor}
      speed={isAnimated ? SHIMMER_DURATION_MS : 0}
    >
      {children}
    </SkeletonPlaceholder>
  );
}
