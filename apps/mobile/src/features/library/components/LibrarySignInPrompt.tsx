import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SignInPrompt } from '../../account';

export function LibrarySignInPrompt(): ReactNode {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <SignInPrompt
        icon="bookmark-multiple-outline"
        title="Sign in to see your library"
        hint="Your bookmarks, offline downloads and own routes are kept here."
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
