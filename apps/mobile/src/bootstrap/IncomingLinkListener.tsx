import { useEffect } from 'react';

import { useRootNavigation } from '../shared/navigator';
import { useDependencies } from '../shared/ports';

const FILE_URL_PATTERN = /^(file|content):/i;
/** Matches `https://HOST/s/TOKEN` and `fernmile://s/TOKEN`. */
const SHARE_URL_PATTERN = /\/s\/([\w-]+)/;

/** Opens share links and "Open with" files above the current screen, on cold and warm start. */
export function IncomingLinkListener(): null {
  const { linkSource } = useDependencies();
  const navigation = useRootNavigation();

  useEffect(() => {
    function openUrl(url: string): void {
      const shareToken = SHARE_URL_PATTERN.exec(url)?.[1];
      if (FILE_URL_PATTERN.test(url)) navigation.navigate('ImportRoute', { fileUrl: url });
      else if (shareToken) navigation.navigate('SharedRoute', { shareToken });
    }

    const initialUrl = linkSource.getInitialUrl();
    if (initialUrl !== null) openUrl(initialUrl);
    return linkSource.subscribe(openUrl);
  }, [linkSource, navigation]);

  return null;
}
