import { LIMITS, type Town } from '@kerbside/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTownSearch } from '@/api/places';
import { QueryState } from '@/components/QueryState';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';
import { Sheet } from '@/ui/Sheet';
import { Spinner } from '@/ui/Spinner';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';

interface TownSheetProps {
  onSelect: (town: Town) => void;
  onClose: () => void;
}

export function TownSheet({ onSelect, onClose }: TownSheetProps): ReactNode {
  const [text, setText] = useState('');
  const search = useTownSearch(text);

  return (
    <Sheet title="Nearest town" subtitle="We measure distances from its centre." onClose={onClose}>
      <TextField
        label="Town"
        hideLabel
        icon="search"
        placeholder="Start typing a town"
        autoFocus
        autoCorrect={false}
        maxLength={LIMITS.nameLength}
        value={text}
        onChangeText={setText}
      />
      <View style={styles.results}>
        {text.trim() !== '' && (
          <QueryState query={search} skeleton={<Spinner label="Searching" />}>
            {(towns) =>
              towns.length === 0 ? (
                <Text tone="muted">No town by that name. Try a bigger one nearby.</Text>
              ) : (
                <RowGroup>
                  {towns.map((town) => (
                    <ListRow
                      key={town.townId}
                      label={town.name}
                      description={town.region}
                      onPress={() => onSelect(town)}
                    />
                  ))}
                </RowGroup>
              )
            }
          </QueryState>
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Fits a full page of results, so that the input does not move while it is typed in.
  results: { minHeight: 604 },
});
