import { viewerZone, zoneLabel } from "@tabletop/domain";

import type { TopicAnswer } from "../answer";
import { askerSettings } from "../asker";
import { open } from "../buttons";
import { say, sentences, timeName } from "../words";

export const timezone: TopicAnswer = async (context, { askerId }) => {
  const settings = await askerSettings(context, askerId);
  const zone = viewerZone(settings);
  const now = context.now();
  const inUse = say(settings.timezoneOverride ? "timezone.override" : "timezone.device", {
    zone: zoneLabel(zone),
    now: timeName(now, zone, now),
  });
  return {
    body: sentences(inUse, say("timezone.how")),
    buttons: [open("settings")],
    choices: ["next-session"],
  };
};

function toggle(isOn: boolean): string {
  return say(isOn ? "notifications.on" : "notifications.off");
}

export const notifications: TopicAnswer = async (context, { askerId }) => {
  const { notifyMessages, notifyApplications } = await askerSettings(context, askerId);
  const state = say("notifications.state", {
    messages: toggle(notifyMessages),
    applications: toggle(notifyApplications),
  });
  return { body: sentences(state, say("notifications.how")), buttons: [open("settings")] };
};
