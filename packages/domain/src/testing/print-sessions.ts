// Works out the schedules given as JSON, in a process of its own so that a test can choose its TZ.
import { dayShift, formatInZone, instantOf, toIso, upcomingSessions } from "..";

function sessionsOf({ gmTimezone, firstSession, recurrence, viewerTimezone, sessions }) {
  const [year, month, day, hour, minute] = firstSession.split(/\D/).map(Number);
  const firstSessionAt = toIso(instantOf({ year, month, day, hour, minute }, gmTimezone));
  const schedule = { firstSessionAt, gmTimezone, recurrence, durationMin: 180 };
  return upcomingSessions(schedule, 0, sessions.length).map((start) => ({
    at: toIso(start),
    viewerSees: formatInZone(start, viewerTimezone, "EEE yyyy-MM-dd HH:mm"),
    dayShift: dayShift(start, gmTimezone, viewerTimezone),
  }));
}

console.log(JSON.stringify(JSON.parse(process.argv[2]).map(sessionsOf)));
