export * from "./accounts";
export * from "./care";
export * from "./dog";
export * from "./routine";
export * from "./scans";
export * from "./sync";
