import { addCare, currentCare, editCare, logCare, momentAt } from "@wagday/core";
import { actOn, aFile, after } from "./dogs";

export const SETTINGS = { quietHoursStart: "22:00", quietHoursEnd: "07:00" };
export const TRIM = {
  type: "nail_trim",
  title: "Nail trim",
  nextDue: "2027-03-10",
  intervalDays: 21,
  time: "09:00",
  remind: true,
};

export const at = (instant, zone = "UTC") => momentAt(Date.parse(instant), zone);
export const withCare = (details = {}, file = aFile()) =>
  after(file, addCare(file.dog.id, { ...TRIM, ...details }, actOn("2027-01-01")));
export const doneOn = (file, ...days) =>
  after(file, ...days.map((day) => logCare(file.careItem[0], day, actOn(day))));
export const dueDate = (file) => currentCare(file)[0].nextDue;

/** Edits the first item as its form does: untouched fields hold what the form showed. */
export function edited(file, details, today = "2027-03-15") {
  const [status] = currentCare(file);
  const { type, title, intervalDays, time, remind, nextDue } = status.item;
  return after(
    file,
    editCare(
      status,
      { type, title, intervalDays, time, remind, nextDue: status.nextDue ?? nextDue, ...details },
      today,
    ),
  );
}
