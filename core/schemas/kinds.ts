import { careItem, careLog, careRevision } from "./care";
import { dog, dogRevision, owner } from "./dog";
import { dose, medicine, medicineRevision, note, vaccine } from "./health";
import { recap } from "./recap";
import { badge, completion, measurement, routineTask, skip, taskRevision } from "./routine";
import { scan } from "./scan";

/** Every kind of record that belongs to a dog. A new kind costs a line here and a table. */
export const RECORD_SCHEMAS = {
  dog,
  dogRevision,
  owner,
  routineTask,
  taskRevision,
  completion,
  skip,
  badge,
  measurement,
  careItem,
  careRevision,
  careLog,
  recap,
  scan,
  medicine,
  medicineRevision,
  dose,
  vaccine,
  note,
};
