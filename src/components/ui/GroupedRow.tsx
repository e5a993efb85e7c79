import type { ReactNode } from 'react';
import { radii } from '../../constants/layout';
import { useTheme } from '../../theme/ThemeContext';
import { Card } from './Card';
import { Divider } from './Divider';

interface Props {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualized list, drawn as its slice of a `ListGroup`. */
export function GroupedRow({ isFirst, isLast, children }: Props): ReactNode {
  const { borderWidth } = useTheme().outline;
  const topRadius = isFirst ? radii.md : 0;
  const bottomRadius = isLast ? radii.md : 0;
  const edges = {
    borderTopWidth: isFirst ? borderWidth : 0,
    borderTopLeftRadius: topRadius,
    borderTopRightRadius: topRadius,
    borderBottomWidth: isLast ? borderWidth : 0,
    borderBottomLeftRadius: bottomRadius,
    borderBottomRightRadius: bottomRadius,
  };
  return (
    <Card style={edges}>
      {!isFirst && <Divider />}
      {children}
    </Card>
  );
}
