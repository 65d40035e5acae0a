import path from 'node:path';

import {
  type Announcement,
  composeAnnouncementText,
  getNominalDurationS,
  replayFixes,
} from '@fernmile/guidance-engine';

import { exitWithError, OperatorError } from '../../apps/server/src/shared/OperatorError';
import { readFixesFile, readRouteFile } from './replay-input/inputFiles';

function serializeAnnouncement(announcement: Announcement): object {
  const cue = announcement.announcementType === 'instruction' ? announcement : undefined;
  return {
    announcementType: announcement.announcementType,
    instructionIndex: cue?.instruction.index,
    thenInstructionIndex: cue?.thenInstruction?.index,
    distanceM: 'distanceM' in announcement ? announcement.distanceM : undefined,
    text: composeAnnouncementText(announcement, { language: 'en', units: 'km' }),
  };
}

async function main(): Promise<void> {
  // npm runs scripts in the repository root, and passes the caller's directory in INIT_CWD.
  const filePaths = process.argv
    .slice(2)
    .map((argument) => path.resolve(process.env.INIT_CWD ?? '', argument));
  if (filePaths.length !== 2) {
    throw new OperatorError(
      'Usage: npm run replay -- ROUTE.json FIXES, where FIXES is a GPX or JSON file',
    );
  }
  const route = await readRouteFile(filePaths[0]);
  const nominalSpeedMps = route.lengthM / getNominalDurationS(route, 0, route.lengthM);
  const fixes = await readFixesFile(filePaths[1], nominalSpeedMps);

  const outputLines = replayFixes(route, fixes).map(({ fix, status, progressM, announcements }) =>
    JSON.stringify({
      timestampMs: fix.timestampMs,
      state: status,
      progressM,
      announcements: announcements.map(serializeAnnouncement),
    }),
  );
  if (outputLines.length > 0) console.log(outputLines.join('\n'));
}

main().catch(exitWithError);
