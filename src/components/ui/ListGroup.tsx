import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { Divider } from './Divider';
import { SectionCaption } from './SectionCaption';

interface Props {
  caption?: string;
  children: ReactNode;
}

/** A card of rows with a divider between them. A virtualized list uses `GroupedRow`. */
export function ListGroup({ caption, children }: Props): ReactNode {
  return (
    <View>
      {caption !== undefined && <SectionCaption>{caption}</SectionCaption>}
      <Card>
        {Children.map(Children.toArray(children), (row, index) => (
          <>
            {index > 0 && <Divider />}
            {row}
          </>
        ))}
      </Card>
    </View>
  );
}
