import { ACTIVITIES, type Activity } from '@fernmile/contracts';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActivityGrid, AppButton, AppText, FormScreen, Notice } from '../../../shared/components';
import { spacing } from '../../../shared/design';
import type { RootScreenProps } from '../../../shared/navigator';
import { useMemberAction } from '../../account';
import { FileCard } from '../components/FileCard';
import { useRouteFile } from '../hooks/useRouteFile';
import { useRouteImport } from '../hooks/useRouteImport';
import { getImportErrorMessage } from '../services/importErrors';

export function ImportRouteScreen({
  navigation,
  route,
}: RootScreenProps<'ImportRoute'>): ReactNode {
  const { file, errorMessage: fileErrorMessage, pickFile } = useRouteFile(route.params?.fileUrl);
  // No default: the activity decides which ways the track is matched to.
  const [activity, setActivity] = useState<Activity | null>(null);
  const { mutate: importFile, isPending, error, variables } = useRouteImport();
  const runAsMember = useMemberAction();

  function startImport(): void {
    if (!file || !activity) return;
    runAsMember('Sign in to import this route', () =>
      importFile(
        { file, activity },
        { onSuccess: (draft) => navigation.replace('RouteEditor', { draft }) },
      ),
    );
  }

  const hasImportFailed = error !== null && variables.file === file;
  const errorMessage = hasImportFailed ? getImportErrorMessage(error) : fileErrorMessage;
  const footer = (
    <>
      {errorMessage && <Notice tone="error" message={errorMessage} />}
      <AppButton
        label="Import"
        isLarge
        isPending={isPending}
        isDisabled={!file || !activity || fileErrorMessage !== null}
        onPress={startImport}
      />
    </>
  );

  return (
    <FormScreen title="Import a route" footer={footer}>
      <FileCard file={file} onPress={pickFile} />
      <View style={styles.section}>
        <View>
          <AppText variant="subtitle" role="heading">
            Choose its activity
          </AppText>
          <AppText color="textMuted">
            Fernmile matches the track to suitable paths, and adds spoken turns and places along the
            way.
          </AppText>
        </View>
        <ActivityGrid activities={ACTIVITIES} selectedActivity={activity} onSelect={setActivity} />
      </View>
      <Notice
        tone="neutral"
        icon="lock-outline"
        message="The route starts private. Times and sensor data in the file are not kept."
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.md } });
