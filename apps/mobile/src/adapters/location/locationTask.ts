import { type Activity, isWaterActivity } from '@fernmile/contracts';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { createSerialQueue } from '../../shared/createSerialQueue';
import { lightPalette } from '../../shared/design';
import { tryOperation } from '../tryOperation';

const TASK_NAME = 'fernmile-guidance-location';

/** Every lower accuracy implies a minimum distance on Android, which stops fixes at a standstill. */
export const UPDATE_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
};

type LocationListener = (locations: Location.LocationObject[]) => void;

const enqueueOperation = createSerialQueue();
let activeListener: LocationListener | null = null;

function getActivityType(activity: Activity): Location.ActivityType {
  if (isWaterActivity(activity)) return Location.ActivityType.OtherNavigation;
  const isMotorVehicle = activity === 'motorcycle' || activity === 'antique_car';
  return isMotorVehicle
    ? Location.ActivityType.AutomotiveNavigation
    : Location.ActivityType.Fitness;
}

function getTaskOptions(activity: Activity): Location.LocationTaskOptions {
  return {
    ...UPDATE_OPTIONS,
    activityType: getActivityType(activity),
    // The native default is true, and iOS never resumes paused updates.
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    deferredUpdatesInterval: 0,
    deferredUpdatesDistance: 0,
    foregroundService: {
      notificationTitle: 'Navigating with Fernmile',
      notificationBody: 'Your location stays on this phone.',
      notificationColor: lightPalette.action,
      // Android destroys the speech engine with the activity, so guidance would continue mute.
      killServiceOnDestroy: true,
    },
  };
}

/** Resolves to false when the system refuses background updates. */
export function startLocationTask(
  activity: Activity,
  listener: LocationListener,
): Promise<boolean> {
  activeListener = listener;
  return enqueueOperation(() =>
    tryOperation(() => Location.startLocationUpdatesAsync(TASK_NAME, getTaskOptions(activity))),
  );
}

export async function stopLocationTask(): Promise<void> {
  activeListener = null;
  // The call rejects when the task is not registered.
  await enqueueOperation(() => tryOperation(() => Location.stopLocationUpdatesAsync(TASK_NAME)));
}

// At module scope, because the system can start the bundle for this task with no React tree. The
// executor must return within milliseconds: Android counts its time against a daily job quota.
defineTask<{ locations?: Location.LocationObject[] } | null>(TASK_NAME, async ({ data }) => {
  // With no listener, the registration is left from an earlier process.
  if (!activeListener) await stopLocationTask();
  // iOS reports transient location errors as events without data.
  else if (data?.locations) activeListener(data.locations);
});
