import { Platform } from 'react-native';

import { appState } from './appStateDouble';

const isAndroid = Platform.OS === 'android';
let notificationHandler = null;
let widgetTaskHandler = null;

function createState() {
  return {
    allowsNotifications: true,
    allowsLiveActivities: true,
    /** Time between the return of a posting call and the notification's arrival. */
    postDelayMs: 0,
    channels: new Map(),
    /** Content by identifier. */
    notifications: new Map(),
    /** Requests with a time trigger, by identifier. They survive the process. */
    pendingRequests: new Map(),
    postCount: 0,
    /** Posts that played a sound or vibrated. */
    alertCount: 0,
    /** `{ props, staleDate, updateCount }` of each running activity. */
    liveActivities: [],
    widgetText: null,
    widgetRenderCount: 0,
  };
}

/** The phone's notifications, Live Activities and home screen widget. */
export const lockScreen = {
  ...createState(),
  resetState: () => Object.assign(lockScreen, createState()),
  /** Source text of the Live Activity's layout function. */
  activityLayoutSource: '',

  /** One string for each notification and Live Activity. */
  listTexts: () => [
    ...[...lockScreen.notifications.values()].map(({ title }) => title),
    ...lockScreen.liveActivities.map(({ props }) =>
      [props.distanceText, props.instructionText].filter(Boolean).join(' · '),
    ),
  ],

  /** Lets time pass for the system's scheduler, which posts the requests that become due. */
  advanceScheduler(durationS) {
    for (const request of lockScreen.pendingRequests.values()) {
      request.trigger.seconds -= durationS;
      if (request.trigger.seconds > 0) continue;
      lockScreen.pendingRequests.delete(request.identifier);
      showNotification(request);
    }
  },

  /** The launcher asks for the widget's content, as it does when the user adds the widget. */
  addWidget: () => widgetTaskHandler({ widgetAction: 'WIDGET_ADDED', renderWidget: drawWidget }),
};

function drawWidget({ type: renderComponent, props }) {
  lockScreen.widgetText = renderComponent(props).props.accessibilityLabel;
  lockScreen.widgetRenderCount++;
}

function isAlerting({ content, trigger }) {
  const channel = lockScreen.channels.get(trigger?.channelId);
  const isSilentChannel = channel?.sound === null && channel.enableVibrate === false;
  return content.sound !== false || (isAndroid && !isSilentChannel);
}

function showNotification(request) {
  lockScreen.notifications.set(request.identifier, request.content);
  lockScreen.postCount++;
  if (isAlerting(request)) lockScreen.alertCount++;
}

export const expoNotifications = {
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
  AndroidNotificationVisibility: { PUBLIC: 1 },
  setNotificationHandler: (handler) => (notificationHandler = handler),
  setNotificationChannelAsync: async (id, channel) => lockScreen.channels.set(id, channel),
  requestPermissionsAsync: async () => ({
    granted: lockScreen.allowsNotifications && (!isAndroid || lockScreen.channels.size > 0),
  }),

  async scheduleNotificationAsync(request) {
    if (!lockScreen.allowsNotifications) return;
    if (request.trigger.seconds)
      return void lockScreen.pendingRequests.set(request.identifier, request);
    if (!isAndroid) lockScreen.pendingRequests.delete(request.identifier);
    const behavior = await notificationHandler?.handleNotification();
    if (appState.isActive() && !behavior?.shouldShowList) return;
    if (lockScreen.postDelayMs > 0) setTimeout(showNotification, lockScreen.postDelayMs, request);
    else showNotification(request);
  },
  cancelScheduledNotificationAsync: async (identifier) =>
    lockScreen.pendingRequests.delete(identifier),
  dismissAllNotificationsAsync: async () => lockScreen.notifications.clear(),
};

function startLiveActivity(props, _url, staleDate) {
  if (!lockScreen.allowsLiveActivities || !appState.isActive()) {
    throw new Error('A Live Activity may not start');
  }
  const activity = {
    props,
    staleDate,
    updateCount: 0,
    async update(nextProps, nextStaleDate) {
      if (!lockScreen.liveActivities.includes(activity)) throw new Error('The activity has ended');
      Object.assign(activity, { props: nextProps, staleDate: nextStaleDate });
      activity.updateCount++;
    },
    async end(dismissalPolicy) {
      if (dismissalPolicy !== 'immediate') return;
      lockScreen.liveActivities = lockScreen.liveActivities.filter((other) => other !== activity);
    },
  };
  lockScreen.liveActivities.push(activity);
  return activity;
}

export const expoWidgets = {
  createLiveActivity(_name, layoutSource) {
    lockScreen.activityLayoutSource = layoutSource;
    return { start: startLiveActivity, getInstances: () => lockScreen.liveActivities };
  },
};

export const androidWidget = {
  FlexWidget: 'FlexWidget',
  SvgWidget: 'SvgWidget',
  TextWidget: 'TextWidget',
  registerWidgetTaskHandler: (handler) => (widgetTaskHandler = handler),
  requestWidgetUpdate: async ({ renderWidget }) => drawWidget(renderWidget()),
};
