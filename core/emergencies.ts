import emergencies from "./data/emergencies.json";

export interface Emergency {
  key: string;
  title: string;
  signs: string[];
  onTheWay: string[];
}

/** Signs that mean "call a vet now". They ship with the app, so they need no connection or plan. */
export const EMERGENCIES: Emergency[] = emergencies;

export const US_POISON_LINE = { name: "ASPCA", phone: "888-426-4435" };
