export * from "./accounts";
export * from "./billing";
export * from "./care";
export * from "./dog";
export * from "./health";
export * from "./routine";
export * from "./scans";
export * from "./sync";
