import { Platform } from "react-native";

/** expo-notifications as the two systems are documented to behave, awkward parts included. */
const fresh = () => ({
  pending: new Map(),
  channels: new Set(),
  categories: new Map(),
  listeners: new Set(),
  handler: null,
  lastResponse: null,
  status: "undetermined",
  answer: "granted",
});
const state = fresh();
const permission = () => ({
  status: Platform.OS === "android" ? state.status.replace("undetermined", "denied") : state.status,
  granted: state.status === "granted",
  canAskAgain: state.status !== "denied",
});

export const system = {
  state,
  reset: () => Object.assign(state, fresh()),
  showsInForeground: async () => !!(await state.handler?.handleNotification())?.shouldShowBanner,
  /** The owner taps a notification, or one of its buttons. */
  respond(identifier, actionIdentifier = "default") {
    const request = state.pending.get(identifier);
    const button = state.categories
      .get(request.content.categoryIdentifier)
      ?.find((action) => action.identifier === actionIdentifier);
    const isKilled = state.listeners.size === 0;
    if (
      actionIdentifier !== "default" &&
      (!button || (isKilled && button.options?.opensAppToForeground === false))
    )
      return;
    state.lastResponse = {
      actionIdentifier,
      notification: { request, date: Number(request.trigger.date) },
    };
    const response = state.lastResponse;
    state.listeners.forEach((listener) => listener(response));
  },
};

export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: "date" };

export async function scheduleNotificationAsync(request) {
  if (request.trigger.date <= Date.now()) {
    if (Platform.OS === "ios") throw new Error("time interval must be greater than 0");
    return request.identifier;
  }
  state.pending.delete(request.identifier);
  state.pending.set(request.identifier, request);
  if (Platform.OS === "ios" && state.pending.size > 64)
    state.pending.delete(state.pending.keys().next().value);
  return request.identifier;
}

export const getAllScheduledNotificationsAsync = async () =>
  [...state.pending.values()].map(({ trigger, ...request }) => ({
    ...request,
    trigger:
      Platform.OS === "ios"
        ? { type: "timeInterval", seconds: (trigger.date - Date.now()) / 1000 }
        : { type: "date", value: Number(trigger.date) },
  }));

export async function requestPermissionsAsync() {
  if (state.status === "undetermined" && (Platform.OS === "ios" || state.channels.size > 0))
    state.status = state.answer;
  return permission();
}

export async function setNotificationCategoryAsync(id, actions) {
  if (!/[:-]/.test(id)) state.categories.set(id, actions);
}

export async function setNotificationChannelAsync(id) {
  await new Promise((resolve) => setTimeout(resolve, 5));
  state.channels.add(id);
}

export function addNotificationResponseReceivedListener(listener) {
  state.listeners.add(listener);
  return { remove: () => state.listeners.delete(listener) };
}

export const getPermissionsAsync = async () => permission();
export const setNotificationHandler = (handler) => void (state.handler = handler);
export const cancelScheduledNotificationAsync = async (id) => void state.pending.delete(id);
export const cancelAllScheduledNotificationsAsync = async () => state.pending.clear();
export const getLastNotificationResponse = () => state.lastResponse;
export const clearLastNotificationResponse = () => void (state.lastResponse = null);
export const dismissNotificationAsync = async () => {};
export const dismissAllNotificationsAsync = async () => {};
