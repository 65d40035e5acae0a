import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, IconTile, Touchable } from '../../../shared/components';
import { createThemedStyles, radii, spacing } from '../../../shared/design';
import { formatBytes } from '../../../shared/format';
import type { ExternalFile } from '../../../shared/ports';
import { getTitleFromFileName } from '../services/fileNames';

interface FileCardProps {
  file: ExternalFile | null;
  onPress: () => void;
}

export function FileCard({ file, onPress }: FileCardProps): ReactNode {
  const styles = useStyles();
  const title = file ? getTitleFromFileName(file.fileName) || 'Your file' : 'Choose a file';
  return (
    <Touchable
      aria-label={file ? `Change file: ${title}` : title}
      onPress={() => onPress()}
      style={[styles.card, !file && styles.emptyCard]}
    >
      <IconTile icon={file ? 'file-marker-outline' : 'file-plus-outline'} size={48} />
      <View style={styles.text}>
        <AppText variant="subtitle" color={file ? 'text' : 'action'} numberOfLines={2}>
          {title}
        </AppText>
        <AppText color="textMuted">
          {file ? formatBytes(file.byteCount) : 'GPX, TCX, KML or KMZ'}
        </AppText>
      </View>
      {file && (
        <AppText variant="label" color="action" maxFontSizeMultiplier={1.3}>
          Change
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: palette.outline,
  },
  emptyCard: { borderStyle: 'dashed', borderColor: palette.action },
  text: { flex: 1 },
}));
