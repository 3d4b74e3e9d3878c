import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TabParams } from '@/constants/navigation';
import {
  MapHeader,
  PlacesMap,
  SelectionSheet,
  useMapSearch,
  useMapSelection,
} from '@/features/map';

export function MapScreen({ route }: BottomTabScreenProps<TabParams, 'Map'>): ReactElement {
  const search = useMapSearch();
  const selectionControl = useMapSelection(route.params);
  const { selection, clearSelection } = selectionControl;
  const [headerHeight, setHeaderHeight] = useState(0);
  const [sheetHeight, setSheetHeight] = useState(0);
  // The sheet loses its snap point if it is laid out while hidden, so it opens anew on each focus.
  const isFocused = useIsFocused();
  return (
    <View style={styles.screen}>
      <PlacesMap
        places={search.places}
        query={search.query}
        padding={{ top: headerHeight, bottom: selection ? sheetHeight : 0 }}
        selectionControl={selectionControl}
        onInteraction={search.endTyping}
      />
      <MapHeader
        search={search}
        selectionControl={selectionControl}
        onChangeHeight={setHeaderHeight}
      />
      {isFocused && (
        <SelectionSheet
          selection={selection}
          onChangeHeight={setSheetHeight}
          onClose={clearSelection}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, overflow: 'hidden' } });
