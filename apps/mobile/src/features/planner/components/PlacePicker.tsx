import type { Place } from '@fernmile/contracts';
import type { LatLon } from '@fernmile/geometry';
import { type ReactNode, useState } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppButton } from '../../../shared/components';
import { createThemedStyles, spacing } from '../../../shared/design';
import { PlaceResults, SearchField } from '../../discovery';

interface PlacePickerProps {
  origin: LatLon | null;
  onSelect: (place: Place) => void;
  onDismiss: () => void;
}

/** Covers the whole screen while it is mounted. */
export function PlacePicker({ origin, onSelect, onDismiss }: PlacePickerProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [searchText, setSearchText] = useState('');
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel="Dismiss"
        style={styles.modal}
        contentContainerStyle={styles.fill}
      >
        <KeyboardAvoidingView behavior="padding" style={styles.page}>
          <View style={[styles.header, { marginTop: insets.top }]}>
            <View style={styles.fill}>
              <SearchField
                value={searchText}
                placeholder="Add a town, peak or address"
                accessibilityLabel="Place to add"
                onChangeText={setSearchText}
              />
            </View>
            <AppButton label="Cancel" variant="text" onPress={onDismiss} />
          </View>
          <PlaceResults searchText={searchText} origin={origin} onSelect={onSelect} />
        </KeyboardAvoidingView>
      </Modal>
    </Portal>
  );
}

const useStyles = createThemedStyles((palette) => ({
  modal: { marginTop: 0, marginBottom: 0 },
  fill: { flex: 1 },
  page: { flex: 1, backgroundColor: palette.surface },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.gutter,
    paddingVertical: spacing.sm,
  },
}));
