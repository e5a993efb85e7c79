import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import acknowledgements from '../assets/acknowledgements.generated.json';
import { AppBar } from '../components/layout/AppBar';
import { ScreenLayout } from '../components/layout/ScreenLayout';
import { ScrollContent } from '../components/layout/ScrollContent';
import { Sheet } from '../components/sheets/Sheet';
import { AppText } from '../components/ui/AppText';
import { ListGroup } from '../components/ui/ListGroup';
import { ListItem } from '../components/ui/ListItem';
import { spacing } from '../constants/layout';

interface Acknowledgement {
  name: string;
  license: string;
  notice: string;
}

const GROUPS: { caption: string; entries: Acknowledgement[] }[] = [
  { caption: 'Font and data', entries: acknowledgements.assets },
  { caption: 'Libraries', entries: acknowledgements.libraries },
];

interface Props {
  onBack: () => void;
}

export function AcknowledgementsScreen({ onBack }: Props): ReactNode {
  const [openEntry, setOpenEntry] = useState<Acknowledgement | null>(null);
  return (
    <ScreenLayout
      header={<AppBar title="Open-source licenses" onBack={onBack} />}
      sheet={
        openEntry && (
          <Sheet
            title={openEntry.name}
            closeLabel="Done"
            onClose={() => setOpenEntry(null)}
          >
            <AppText size="small" style={styles.notice}>
              {openEntry.notice}
            </AppText>
          </Sheet>
        )
      }
    >
      <ScrollContent>
        {GROUPS.map(({ caption, entries }) => (
          <ListGroup key={caption} caption={caption}>
            {entries.map(entry => (
              <ListItem
                key={entry.name}
                label={entry.name}
                description={entry.license}
                onPress={() => setOpenEntry(entry)}
              />
            ))}
          </ListGroup>
        ))}
      </ScrollContent>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.lg },
});
